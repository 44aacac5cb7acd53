import { randomUUID } from 'node:crypto';
import type { Response } from 'supertest';
import type { Edit } from '../../src/sync/applyEdit.ts';
import type { Change, ChangePage } from '../../src/sync/pullService.ts';
import type { EditResult } from '../../src/sync/pushService.ts';
import type { Entity, EntityRecord } from '../../src/sync/recordSchemas.ts';
import { createPhoto } from './photos.ts';
import type { TestUser } from './testServer.ts';

type Caller = Pick<TestUser, 'client'>;

export function createUpsert(
  entity: Entity,
  id: string,
  fields: Record<string, unknown>,
  updatedAt: Date | string = new Date(),
): Edit {
  return { entity, id, operation: 'upsert', fields, updatedAt: new Date(updatedAt).toISOString() };
}

export function createDeletion(entity: Entity, id: string): Edit {
  return { entity, id, operation: 'delete', updatedAt: new Date().toISOString() };
}

export async function pushEdits({ client }: Caller, ...edits: Edit[]): Promise<EditResult[]> {
  return (await client.post('/sync').send({ edits }).expect(200)).body.results;
}

/** Resolves to "applied", or to the code of the rejection. */
export async function pushEdit(user: Caller, edit: Edit): Promise<string> {
  const [result] = await pushEdits(user, edit);
  return result!.error?.code ?? result!.status;
}

/** Follows `hasMore` to the last page. */
export async function pullChanges(
  { client }: Caller,
  since = 0,
): Promise<{ cursor: number; changes: Change[] }> {
  const page: ChangePage = (await client.get('/sync').query({ since }).expect(200)).body;
  if (!page.hasMore) return page;
  const rest = await pullChanges({ client }, page.cursor);
  return { cursor: rest.cursor, changes: [...page.changes, ...rest.changes] };
}

/** The entity's records as a new device receives them, oldest first. */
export async function pullRecords<E extends Entity>(user: Caller, entity: E): Promise<EntityRecord<E>[]> {
  const { changes } = await pullChanges(user);
  const records = changes.flatMap((change) => (change.entity === entity && change.record) || []);
  // The filter on `entity` selects the record type.
  return records.sort((left, right) => left.createdAt.localeCompare(right.createdAt)) as EntityRecord<E>[];
}

export async function pullRecord<E extends Entity>(
  user: Caller,
  entity: E,
  id: string,
): Promise<EntityRecord<E> | undefined> {
  return (await pullRecords(user, entity)).find((record) => record.id === id);
}

export async function postMedia(
  { client }: Caller,
  file: Buffer,
  { mediaType = 'garment', id = randomUUID() }: { mediaType?: string; id?: string } = {},
): Promise<Response> {
  return client
    .post('/media')
    .field({ id, mediaType })
    .attach('file', file, { filename: 'photo.jpg', contentType: 'image/jpeg' });
}

/** Resolves to the key. */
export async function uploadPhoto(user: Caller, file?: Buffer, mediaType?: string): Promise<string> {
  const response = await postMedia(user, file ?? (await createPhoto()), { mediaType });
  if (response.status !== 200) throw new Error(`POST /media answered ${response.status}: ${response.text}`);
  return response.body.key;
}

export async function downloadImage({ client }: Caller, key: string, size = 'full'): Promise<Buffer> {
  return (await client.get(`/media/${key}`).query({ size }).expect(200)).body;
}

export async function postProcess(
  { client, closetId }: Pick<TestUser, 'client' | 'closetId'>,
  itemId: string,
  body: { originalImageKey: string } & Record<string, unknown>,
): Promise<Response> {
  return client
    .post(`/items/${itemId}/process`)
    .send({ requestId: randomUUID(), closetId, processingMode: 'single', ...body });
}

/** Uploads a photo and requests its processing, without running the job. */
export async function addPhoto(
  user: Pick<TestUser, 'client' | 'closetId'>,
  { photo, ...body }: { photo?: Buffer } & Record<string, unknown> = {},
): Promise<{ itemId: string; originalImageKey: string }> {
  const itemId = randomUUID();
  const originalImageKey = await uploadPhoto(user, photo);
  const response = await postProcess(user, itemId, { originalImageKey, ...body });
  if (response.status !== 202) throw new Error(`POST /process answered ${response.status}: ${response.text}`);
  return { itemId, originalImageKey };
}
