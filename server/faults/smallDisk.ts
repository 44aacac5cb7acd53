import { execFile } from 'node:child_process';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

const DISK_BYTES = 32 * 1024 * 1024;

const runFile = promisify(execFile);

export type SmallDisk = { fill(): Promise<void>; free(): Promise<void>; unmount(): Promise<void> };

export async function mountSmallDisk(directory: string): Promise<SmallDisk> {
  await mkdir(directory);
  await runFile('mount', ['-t', 'tmpfs', '-o', `size=${DISK_BYTES}`, 'tmpfs', directory]);
  const fillerPath = join(directory, 'filler');

  return {
    async fill() {
      await writeFile(fillerPath, Buffer.alloc(DISK_BYTES)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOSPC') throw error;
      });
    },
    free: () => rm(fillerPath),
    async unmount() {
      await runFile('umount', [directory]);
    },
  };
}
