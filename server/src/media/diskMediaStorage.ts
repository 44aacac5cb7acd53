import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve, sep } from 'node:path';
import type { MediaStorage } from './mediaStorage.ts';

async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

export function createDiskMediaStorage(rootDirectory: string): MediaStorage {
  function resolvePath(path: string): string {
    const absolutePath = resolve(rootDirectory, path);
    if (!absolutePath.startsWith(resolve(rootDirectory) + sep)) {
      throw new RangeError(`path "${path}" is not inside the media directory`);
    }
    return absolutePath;
  }

  return {
    async put(path, data) {
      const filePath = resolvePath(path);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(dirname(filePath), { recursive: true });
      try {
        // The phone deletes its copy after the upload, so the file must survive a power failure.
        await writeFile(temporaryPath, data, { flush: true });
        await rename(temporaryPath, filePath);
        await flushDirectory(dirname(filePath));
      } catch (error) {
        await rm(temporaryPath, { force: true });
        throw error;
      }
    },

    async get(path) {
      try {
        return await readFile(resolvePath(path));
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
        throw error;
      }
    },

    async delete(path) {
      await rm(resolvePath(path), { force: true });
    },

    async deleteDirectory(directory) {
      await rm(resolvePath(directory), { recursive: true, force: true });
    },
  };
}
