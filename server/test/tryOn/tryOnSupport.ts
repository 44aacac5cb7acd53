import { randomUUID } from 'node:crypto';
import type { Response } from 'supertest';
import { getRecord } from '../../src/sync/recordRepository.ts';
import type { TryOnJob, TryOnRequest } from '../../src/tryOn/schemas.ts';
import { createImage, createItem } from '../support/factories.ts';
import type { TestUser } from '../support/testServer.ts';

export type TryOnClient = {
  personImageKey: string;
  itemId: string;
  /** Sends a valid request with a new id, except for `overrides`. */
  requestTryOn(overrides?: Partial<TryOnRequest>): Promise<Response>;
  getJob(jobId: string): Promise<TryOnJob>;
  getRemainingCount(): Promise<number>;
};

export async function createTryOnClient(user: TestUser): Promise<TryOnClient> {
  const personImageKey = await createImage(user, 'person');
  const { id: itemId } = await createItem(user);
  return {
    personImageKey,
    itemId,
    requestTryOn: (overrides) =>
      user.client.post('/tryon').send({ id: randomUUID(), personImageKey, itemIds: [itemId], ...overrides }),
    getJob: (jobId) => getRecord(user.server.pool, user.id, 'tryOnJob', jobId),
    getRemainingCount: async () => (await user.client.get('/tryon/quota')).body.remainingCount,
  };
}
