import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { Response } from 'supertest';
import type { BenchmarkUser } from '../benchmarks/support/seedWardrobe.ts';
import type { Edit } from '../src/sync/applyEdit.ts';
import { createUpsert, postMedia, postProcess } from '../test/support/apiCalls.ts';
import { waitUntil } from '../test/support/waitUntil.ts';

const RETRY_SCHEDULE = { intervalMs: 500, timeoutMs: 300_000 };
const EDIT_INTERVAL_MS = 200;

/** Repeats a request after a network error or a 5xx, as the app does. A 4xx fails the run. */
export async function sendWithRetries(send: () => Promise<Response>): Promise<Response> {
  const getAnswer = async () => {
    const response = await send().catch(() => null);
    return response !== null && response.status < 500 && response;
  };
  const response = await waitUntil('the server answers', getAnswer, RETRY_SCHEDULE);
  assert.ok(response.ok, `The server answered ${response.status}: ${response.text}`);
  return response;
}

export async function requestProcessing(
  user: BenchmarkUser,
  itemId: string,
  originalImageKey: string,
): Promise<void> {
  const requestId = randomUUID();
  await sendWithRetries(() => postProcess(user, itemId, { requestId, originalImageKey }));
}

/** Resolves to the item's id once the server has acknowledged the photo. */
export async function sendPhoto(user: BenchmarkUser, photo: Buffer): Promise<string> {
  const id = randomUUID();
  const { body } = await sendWithRetries(() => postMedia(user, photo, { id }));
  await requestProcessing(user, id, body.key);
  return id;
}

/** Renames a shared closet and creates a label, over and over. Resolves to the acknowledged edits. */
export async function editUntilAborted(
  user: BenchmarkUser,
  deviceName: string,
  signal: AbortSignal,
): Promise<Edit[]> {
  const acknowledgedEdits: Edit[] = [];
  while (!signal.aborted) {
    const name = `${deviceName} ${acknowledgedEdits.length}`;
    const edits = [
      createUpsert('closet', user.closetId, { name }),
      createUpsert('label', randomUUID(), { name }),
    ];
    const { body } = await sendWithRetries(() => user.client.post('/sync').send({ edits }));
    assert.deepEqual(body.results, [{ status: 'applied' }, { status: 'applied' }]);
    acknowledgedEdits.push(...edits);
    await setTimeout(EDIT_INTERVAL_MS);
  }
  return acknowledgedEdits;
}
