import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createDiskMediaStorage } from '../../src/media/diskMediaStorage.ts';
import type { MediaStorage } from '../../src/media/mediaStorage.ts';
import { createS3MediaStorage } from '../../src/media/s3MediaStorage.ts';
import { startFakeS3Server } from './fakeS3Server.ts';

async function createDiskStorage(): Promise<MediaStorage> {
  const directory = await mkdtemp(join(tmpdir(), 'hemline-storage-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return createDiskMediaStorage(directory);
}

async function getFakeS3Url(): Promise<string> {
  const server = await startFakeS3Server();
  onTestFinished(() => server.stop());
  return `http://key:secret@127.0.0.1:${server.port}/bucket`;
}

/** TEST_S3_URL, in the form http://key:secret@host:port/bucket, selects a real server. */
async function createS3Storage(): Promise<MediaStorage> {
  const url = new URL(process.env.TEST_S3_URL ?? (await getFakeS3Url()));
  return createS3MediaStorage({
    endpoint: url.origin,
    bucket: url.pathname.slice(1),
    region: 'us-east-1',
    accessKeyId: decodeURIComponent(url.username),
    secretAccessKey: decodeURIComponent(url.password),
  });
}

describe.each([
  ['disk storage', createDiskStorage],
  ['S3 storage', createS3Storage],
])('%s', (_name, createStorage) => {
  let storage: MediaStorage;
  let directory: string;

  beforeEach(async () => {
    storage = await createStorage();
    directory = randomUUID();
    onTestFinished(() => storage.deleteDirectory(directory));
  });

  it('returns the bytes that were put', async () => {
    const data = randomBytes(3_000_000);

    await storage.put(`${directory}/a`, data);

    expect((await storage.get(`${directory}/a`))?.equals(data)).toBe(true);
  });

  it('returns null for a missing file', async () => {
    expect(await storage.get(`${directory}/a`)).toBeNull();
  });

  it('holds one whole version after simultaneous writes', async () => {
    const versions = [randomBytes(500_000), randomBytes(100)];

    await Promise.all(versions.map((data) => storage.put(`${directory}/a`, data)));

    const storedData = await storage.get(`${directory}/a`);
    expect(versions.some((data) => storedData?.equals(data))).toBe(true);
  });

  it('deletes a file', async () => {
    await storage.put(`${directory}/a`, Buffer.from('a'));

    await storage.delete(`${directory}/a`);

    expect(await storage.get(`${directory}/a`)).toBeNull();
  });

  it('accepts the deletion of a missing file', async () => {
    await expect(storage.delete(`${directory}/a`)).resolves.toBeUndefined();
  });

  it('deletes a directory of more files than one listing returns', async () => {
    const paths = Array.from({ length: 60 }, (_, index) => `${directory}/${index}`);
    await Promise.all(paths.map((path) => storage.put(path, Buffer.from('a'))));

    await storage.deleteDirectory(directory);

    expect(await Promise.all(paths.map((path) => storage.get(path)))).toEqual(paths.map(() => null));
  });

  it('keeps a directory whose name starts with the deleted one’s', async () => {
    await storage.put(`${directory}/a`, Buffer.from('a'));

    await storage.deleteDirectory(directory.slice(0, -1));

    expect(await storage.get(`${directory}/a`)).toEqual(Buffer.from('a'));
  });
});

it('refuses a disk path outside the media directory', async () => {
  const storage = await createDiskStorage();

  await expect(storage.get('../a')).rejects.toThrow('not inside the media directory');
});
