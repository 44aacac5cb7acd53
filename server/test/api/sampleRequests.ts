import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Response } from 'supertest';
import { listRecords } from '../../src/sync/recordRepository.ts';
import { createImage, createItem, createOutfit, createRecord, createWearLog } from '../support/factories.ts';
import { createPhoto } from '../support/photos.ts';
import type { TestClient, TestUser } from '../support/testServer.ts';

type Method = 'get' | 'post' | 'put' | 'delete';
type Fields = Record<string, unknown>;
type OpenApiDocument = { paths: Record<string, Record<Method, { security?: unknown[] }>> };

export type Operation = { name: string; method: Method; path: string; isPublic: boolean };
export type SampleRequest = { params?: Fields; query?: Fields; body?: Fields; form?: Fields };
export type Resources = Awaited<ReturnType<typeof createResources>>;

const document: OpenApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

export const OPERATIONS: Operation[] = Object.entries(document.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { security }]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method: method as Method,
    path,
    isPublic: security?.length === 0,
  })),
);

/** One of every id and key that a request can name. */
export async function createResources(user: TestUser) {
  const [item, secondItem] = [await createItem(user), await createItem(user)];
  const itemIds = [item.id, secondItem.id];
  const outfit = await createOutfit(user, { itemIds });
  const personImageKey = await createImage(user, 'person');
  const shareToken = randomBytes(16).toString('base64url');
  const url = `https://hemline.test/s/${shareToken}`;
  const [notificationPref] = await listRecords(user.server.pool, user.id, 'notificationPref');
  const entry = { date: '2027-01-01', itemIds, outfitId: null, outfitName: null, note: '' };
  const tryOnJob = { personImageKey, itemIds, status: 'done', resultImageKey: null, error: null } as const;
  const getId = async (record: Promise<{ id: string }>) => (await record).id;

  return {
    userId: user.id,
    closetId: user.closetId,
    itemId: item.id,
    secondItemId: secondItem.id,
    outfitId: outfit.id,
    notificationPrefId: notificationPref!.id,
    labelId: await getId(createRecord(user, 'label', { name: 'Work' })),
    wearLogId: await getId(createWearLog(user, entry)),
    outfitPlanId: await getId(createRecord(user, 'outfitPlan', entry)),
    personPhotoId: await getId(createRecord(user, 'personPhoto', { imageKey: personImageKey })),
    shareLinkId: await getId(
      createRecord(user, 'shareLink', { token: shareToken, url, outfitId: outfit.id, revokedAt: null }),
    ),
    chatMessageId: await getId(
      createRecord(user, 'chatMessage', { role: 'user', text: 'Hello', outfitSuggestion: null }),
    ),
    tryOnJobId: await getId(createRecord(user, 'tryOnJob', tryOnJob)),
    shareToken,
    garmentImageKey: item.originalImageKey,
    personImageKey,
    collageImageKey: await createImage(user, 'collage'),
  };
}

/** A well-formed request for every operation, with every optional field. */
export const SAMPLE_REQUESTS: Record<string, (resources: Resources) => SampleRequest> = {
  'GET /health': () => ({}),
  'POST /auth/email': () => ({ body: { email: 'ada@example.com' } }),
  'GET /auth/open': () => ({ query: { token: 'token' } }),
  'POST /auth/verify': () => ({ body: { token: 'token', timeZone: 'UTC', currency: 'EUR', units: 'C' } }),
  'POST /auth/sign-out': () => ({}),
  'GET /sync': () => ({ query: { since: 0 } }),
  'POST /sync': () => ({ body: { edits: [] } }),
  'POST /media': () => ({ form: { id: randomUUID(), mediaType: 'garment' } }),
  'GET /media/{key}': ({ personImageKey }) => ({
    params: { key: personImageKey },
    query: { size: 'thumbnail' },
  }),
  'POST /items/{id}/process': ({ itemId, closetId, garmentImageKey, personImageKey }) => ({
    params: { id: itemId },
    body: {
      requestId: randomUUID(),
      closetId,
      originalImageKey: garmentImageKey,
      processingMode: 'single',
      fullBodyImageKey: personImageKey,
      boundingBox: { x: 0, y: 0, width: 1, height: 1 },
    },
  }),
  'POST /outfits/{id}/share': ({ outfitId }) => ({ params: { id: outfitId } }),
  'DELETE /share/{token}': ({ shareToken }) => ({ params: { token: shareToken } }),
  'GET /s/{token}': ({ shareToken }) => ({ params: { token: shareToken } }),
  'GET /s/{token}/image': ({ shareToken }) => ({ params: { token: shareToken } }),
  'GET /weather': () => ({ query: { lat: 48.9, lon: 2.4 } }),
  'POST /chat': ({ closetId, itemId }) => ({
    body: { id: randomUUID(), closetId, itemId, text: 'What goes with this?' },
  }),
  'GET /stylist/suggestion': ({ closetId }) => ({ query: { closetId } }),
  'POST /stylist/swap': ({ closetId, itemId, secondItemId, chatMessageId }) => ({
    body: { closetId, itemId, keptItemIds: [secondItemId], messageId: chatMessageId },
  }),
  'POST /tryon': ({ personImageKey, itemId }) => ({
    body: { id: randomUUID(), personImageKey, itemIds: [itemId] },
  }),
  'GET /tryon/quota': () => ({}),
  'PUT /notifications/push-token': () => ({ body: { token: 'token', platform: 'ios' } }),
  'GET /notifications/open': () => ({ query: { path: 'stylist' } }),
  'GET /notifications/unsubscribe': () => ({ query: { token: randomUUID() } }),
  'POST /notifications/unsubscribe': () => ({ query: { token: randomUUID() } }),
  'GET /account/export': () => ({}),
  'DELETE /account': () => ({}),
};

export function createSampleRequest({ name }: Operation, resources: Resources): SampleRequest {
  const createRequest = SAMPLE_REQUESTS[name];
  if (!createRequest) throw new Error(`SAMPLE_REQUESTS has no entry for "${name}"`);
  return createRequest(resources);
}

export function getUrlPath({ path }: Operation, params: Fields = {}): string {
  return path.replace(/\{(\w+)\}/g, (_placeholder, name: string) => encodeURIComponent(String(params[name])));
}

export async function sendRequest(
  client: TestClient,
  operation: Operation,
  sample: SampleRequest,
): Promise<Response> {
  const photo = sample.form && (await createPhoto());
  const request = client[operation.method](getUrlPath(operation, sample.params)).query(sample.query ?? {});
  if (!sample.form || !photo) return request.send(sample.body);

  for (const [name, value] of Object.entries(sample.form)) request.field(name, String(value));
  return request.attach('file', photo, 'photo.jpg');
}
