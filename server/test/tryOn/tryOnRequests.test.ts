import { randomUUID } from 'node:crypto';
import type { Response } from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { createImage, createItem } from '../support/factories.ts';
import { createTestServer, type TestUser } from '../support/testServer.ts';
import { createTryOnClient, type TryOnClient } from './tryOnSupport.ts';

const KATHMANDU_MIDNIGHT = '2027-01-15T18:15:00.000Z';

let user: TestUser;
let tryOn: TryOnClient;

beforeEach(async () => {
  const server = await createTestServer();
  server.clock.setTime('2027-01-15T10:00:00Z');
  user = await server.signIn({ timeZone: 'Asia/Kathmandu' });
  tryOn = await createTryOnClient(user);
});

function requestTryOns(count: number): Promise<Response[]> {
  return Promise.all(Array.from({ length: count }, () => tryOn.requestTryOn()));
}

function deleteJob(id: string): Promise<Response> {
  const updatedAt = user.server.clock.now().toISOString();
  return user.client
    .post('/sync')
    .send({ edits: [{ entity: 'tryOnJob', id, operation: 'delete', updatedAt }] })
    .expect(200);
}

describe('POST /tryon', () => {
  it('answers 202 with a queued job', async () => {
    const response = await tryOn.requestTryOn();

    expect(response.status).toBe(202);
    expect(response.body).toMatchObject({ status: 'queued', itemIds: [tryOn.itemId] });
  });

  it('counts a repeated id once', async () => {
    const id = randomUUID();
    await tryOn.requestTryOn({ id });

    expect((await tryOn.requestTryOn({ id })).status).toBe(202);
    expect(await tryOn.getRemainingCount()).toBe(4);
  });

  it('does not restore a discarded job', async () => {
    const { id } = (await tryOn.requestTryOn()).body;
    await deleteJob(id);

    expect((await tryOn.requestTryOn({ id })).status).toBe(404);
  });

  it.each([0, 5])('refuses %i items', async (itemCount) => {
    const itemIds = Array.from({ length: itemCount }, () => randomUUID());

    expect((await tryOn.requestTryOn({ itemIds })).status).toBe(400);
  });

  it('refuses an item that is still in review', async () => {
    const item = await createItem(user, { status: 'review' });

    expect((await tryOn.requestTryOn({ itemIds: [item.id] })).status).toBe(404);
  });

  it("refuses another user's item", async () => {
    const item = await createItem(await user.server.signIn());

    expect((await tryOn.requestTryOn({ itemIds: [item.id] })).status).toBe(404);
  });

  it("refuses another user's photo", async () => {
    const personImageKey = await createImage(await user.server.signIn(), 'person');

    expect((await tryOn.requestTryOn({ personImageKey })).status).toBe(404);
  });

  it('refuses a photo that was not uploaded as a person photo', async () => {
    const personImageKey = await createImage(user, 'garment');

    expect((await tryOn.requestTryOn({ personImageKey })).status).toBe(404);
  });

  it('requires a session', async () => {
    expect((await user.server.anonymousClient.post('/tryon').send({})).status).toBe(401);
  });
});

describe('the daily try-on limit', () => {
  it("refuses the sixth request, with the user's next midnight", async () => {
    await requestTryOns(5);

    const response = await tryOn.requestTryOn();

    expect(response.status).toBe(429);
    expect(response.body.error).toMatchObject({ code: 'try_on_limit_reached', resetsAt: KATHMANDU_MIDNIGHT });
  });

  it('starts exactly five of ten simultaneous requests', async () => {
    const statuses = (await requestTryOns(10)).map(({ status }) => status);

    expect(statuses.sort()).toEqual([202, 202, 202, 202, 202, 429, 429, 429, 429, 429]);
  });

  it("resets at midnight in the user's time zone", async () => {
    await requestTryOns(5);
    user.server.clock.setTime(KATHMANDU_MIDNIGHT);

    expect(await tryOn.getRemainingCount()).toBe(5);
  });

  it('still counts a result that was discarded', async () => {
    const { id } = (await tryOn.requestTryOn()).body;
    await user.server.runJobs();
    await deleteJob(id);

    expect(await tryOn.getRemainingCount()).toBe(4);
  });
});
