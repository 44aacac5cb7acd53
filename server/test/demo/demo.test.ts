import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { composeGarmentPhoto } from '../../dev/demo/artwork/photos.ts';
import { importPhoto, listPhotoPaths } from '../../dev/demo/importPhotos.ts';
import { createDemoRouter } from '../../dev/demo/routes.ts';
import { createDemoSeeder, DEMO_EMAIL } from '../../dev/demo/seedDemoAccount.ts';
import { listRecords } from '../../src/sync/recordRepository.ts';
import { createTestServer, createTestUser } from '../support/testServer.ts';

async function writeTemporaryFile(fileName: string, content: Buffer): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'hemline-demo-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

describe('demo account', () => {
  it('signs in with the token from POST /dev/demo-sign-in', async () => {
    const server = await createTestServer();
    const devClient = supertest(express().use(createDemoRouter(server.dependencies)));
    const { token } = (await devClient.post('/dev/demo-sign-in')).body;

    const response = await server.anonymousClient.post('/auth/verify').send({ token, timeZone: 'UTC' });

    expect(response.body.user.email).toBe(DEMO_EMAIL);
  });

  it('holds one wardrobe after two concurrent seeds', async () => {
    const { dependencies, pool } = await createTestServer();
    const seedDemoAccount = createDemoSeeder(dependencies);

    const [userId] = await Promise.all([seedDemoAccount(DEMO_EMAIL), seedDemoAccount(DEMO_EMAIL)]);

    expect(await listRecords(pool, userId, 'item')).toHaveLength(45);
  });
});

describe('photo import', () => {
  it('processes a photo into an item to review', async () => {
    const { id, server } = await createTestUser();
    const photoPath = await writeTemporaryFile('shirt.jpg', await composeGarmentPhoto('blue-shirt'));

    await importPhoto(server.dependencies, id, photoPath);

    expect(await listRecords(server.pool, id, 'item')).toMatchObject([{ status: 'review' }]);
  });

  it('skips a file that is not an image', async () => {
    const { id, server } = await createTestUser();
    const photoPath = await writeTemporaryFile('notes.jpg', Buffer.from('not an image'));

    expect(await importPhoto(server.dependencies, id, photoPath)).toMatch(/^skipped/);
  });

  it('refuses a directory without photos', async () => {
    const directory = path.dirname(await writeTemporaryFile('notes.txt', Buffer.from('')));

    await expect(listPhotoPaths(directory)).rejects.toThrow(`${directory} has no JPEG`);
  });
});
