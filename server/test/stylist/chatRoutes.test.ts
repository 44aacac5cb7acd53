import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { createFakeStylist } from '../../dev/fakes/fakeStylist.ts';
import { createFakeWeatherProvider } from '../../dev/fakes/fakeWeatherProvider.ts';
import { LIMITS } from '../../src/limits.ts';
import { createUpsert, pullRecords, pushEdit } from '../support/apiCalls.ts';
import { createCloset, createItem, createWearLog } from '../support/factories.ts';
import { createTestServer, createTestUser, type TestUser } from '../support/testServer.ts';
import { COLD_RAIN, createForecast } from '../weather/createForecast.ts';

function postChat(user: TestUser, fields: object = {}) {
  return user.client
    .post('/chat')
    .send({ id: randomUUID(), closetId: user.closetId, text: 'Hello', ...fields });
}

async function createUserWithSpy(timeZone = 'UTC') {
  const stylist = createFakeStylist();
  const weatherProvider = createFakeWeatherProvider();
  const answerQuestion = vi.spyOn(stylist, 'answerQuestion');
  const user = await (await createTestServer({ stylist, weatherProvider })).signIn({ timeZone });
  return { user, weatherProvider, answerQuestion, getContext: () => answerQuestion.mock.lastCall![1] };
}

async function sendMessages(user: TestUser, messageCount: number): Promise<void> {
  for (let index = 0; index < messageCount; index++)
    await postChat(user, { text: `Question ${index}` }).expect(200);
}

describe('POST /chat', () => {
  it('syncs each question before its reply, also within one millisecond', async () => {
    const user = await createTestUser({
      stylist: createFakeStylist({ text: 'Reply', outfitSuggestion: null }),
    });
    user.server.clock.setTime(new Date());

    await sendMessages(user, 2);

    const texts = (await pullRecords(user, 'chatMessage')).map(({ role, text }) => `${role}: ${text}`);
    expect(texts).toEqual(['user: Question 0', 'assistant: Reply', 'user: Question 1', 'assistant: Reply']);
  });

  it('stores one exchange for an id that is sent several times at once', async () => {
    const user = await createTestUser();
    const id = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => postChat(user, { id }).expect(200)));

    expect(new Set(responses.map(({ body }) => body.reply.id)).size).toBe(1);
    expect(await pullRecords(user, 'chatMessage')).toHaveLength(2);
  });

  it('discards suggested ids that are not active items of the user', async () => {
    const { user, answerQuestion } = await createUserWithSpy();
    const [activeItem, archivedItem] = [
      await createItem(user),
      await createItem(user, { status: 'archived' }),
    ];
    const otherUsersItem = await createItem(await user.server.signIn());
    const outfitSuggestion = [otherUsersItem.id, activeItem.id, archivedItem.id, activeItem.id, 'invented'];
    answerQuestion.mockResolvedValue({ text: 'Try this', outfitSuggestion });

    expect((await postChat(user)).body.reply.outfitSuggestion).toEqual([activeItem.id]);
  });

  it.each([
    ['a'.repeat(LIMITS.chatMessageLength), 200],
    ['a'.repeat(LIMITS.chatMessageLength + 1), 400],
    ['  ', 400],
    ['a\0b', 400],
  ])('validates the text (case %#)', async (text, expectedStatus) => {
    expect((await postChat(await createTestUser(), { text })).status).toBe(expectedStatus);
  });

  it("returns 404 for another user's closet", async () => {
    const user = await createTestUser();

    expect((await postChat(user, { closetId: (await user.server.signIn()).closetId })).status).toBe(404);
  });

  it("returns 404 for the id of another user's message", async () => {
    const user = await createTestUser();
    const id = randomUUID();
    await postChat(await user.server.signIn(), { id }).expect(200);

    expect((await postChat(user, { id })).status).toBe(404);
  });

  it('returns 401 without a session', async () => {
    expect((await (await createTestServer()).anonymousClient.post('/chat').send({})).status).toBe(401);
  });
});

describe('the context of the stylist', () => {
  it('has only the active items of the current closet', async () => {
    const { user, getContext } = await createUserWithSpy();
    const item = await createItem(user);
    await createItem(user, { status: 'review' });
    await createItem(user, { status: 'archived' });
    await createItem(user, { closetId: (await createCloset(user)).id });

    await postChat(user);

    expect(getContext().items.map(({ id }) => id)).toEqual([item.id]);
  });

  it('has the wear count and the last wear of each item', async () => {
    const { user, getContext } = await createUserWithSpy();
    const { id } = await createItem(user);
    await createWearLog(user, { itemIds: [id], date: '2026-12-24' });
    await createWearLog(user, { itemIds: [id], date: '2026-11-01' });

    await postChat(user);

    expect(getContext().items).toMatchObject([{ wearCount: 2, lastWorn: '2026-12-24' }]);
  });

  it("lists the user's own wear logs of a date range, newest first", async () => {
    const { user, getContext } = await createUserWithSpy();
    const otherUser = await user.server.signIn();
    await createWearLog(otherUser, { itemIds: [(await createItem(otherUser)).id], date: '2026-12-10' });
    const itemIds = [(await createItem(user)).id];
    for (const date of ['2026-11-30', '2026-12-01', '2026-12-31'])
      await createWearLog(user, { itemIds, date });
    await postChat(user);

    const logs = await getContext().listWearLogs({ from: '2026-12-01', to: '2026-12-31' });

    expect(logs).toMatchObject([
      { date: '2026-12-31', itemIds },
      { date: '2026-12-01', itemIds },
    ]);
  });

  it('lists every wear log without a date range', async () => {
    const { user, getContext } = await createUserWithSpy();
    await createWearLog(user, {
      itemIds: [(await createItem(user)).id],
      date: '2019-05-04',
      note: 'Wedding',
    });
    await postChat(user);

    expect(await getContext().listWearLogs()).toMatchObject([{ note: 'Wedding' }]);
  });

  it('has the last 20 messages', async () => {
    const { user, getContext } = await createUserWithSpy();

    await sendMessages(user, 12);

    expect(getContext().messages).toHaveLength(20);
    expect(getContext().messages[0]).toMatchObject({ text: 'Question 1' });
  });

  it("has the forecast of the user's city", async () => {
    const { user, weatherProvider, getContext } = await createUserWithSpy();
    weatherProvider.setForecast(createForecast(COLD_RAIN), 'Leeds');
    await pushEdit(user, createUpsert('user', user.id, { locationMode: 'city', city: 'Leeds' }));

    await postChat(user);

    expect(getContext().forecast).toEqual(createForecast(COLD_RAIN));
  });

  it('says "weather unknown" while the provider is down', async () => {
    const { user, weatherProvider, getContext } = await createUserWithSpy();
    weatherProvider.setForecast(null);
    await pushEdit(user, createUpsert('user', user.id, { lat: 53.8, lon: -1.5 }));

    await postChat(user).expect(200);

    expect(getContext().forecast).toBe('weather unknown');
  });

  it("has the date of the user's time zone", async () => {
    const { user, getContext } = await createUserWithSpy('Pacific/Auckland');
    user.server.clock.setTime('2027-01-15T11:30:00Z');

    await postChat(user);

    expect(getContext().today).toBe('2027-01-16');
  });
});

describe('the daily limit', () => {
  it('returns 429 with the next local midnight for message 51', async () => {
    const { user } = await createUserWithSpy('Asia/Kathmandu');
    user.server.clock.setTime('2027-01-15T06:00:00Z');
    await sendMessages(user, LIMITS.chatMessagesPerDay);

    const response = await postChat(user);

    expect(response.status).toBe(429);
    expect(response.body.error).toMatchObject({
      code: 'chat_limit_reached',
      resetsAt: '2027-01-15T18:15:00.000Z',
    });
  });

  it('counts neither a failed nor a repeated request', async () => {
    const { user, answerQuestion } = await createUserWithSpy();
    user.server.clock.setTime(new Date());
    const id = randomUUID();
    answerQuestion.mockRejectedValueOnce(new Error('The stylist failed'));
    await postChat(user, { id }).expect(500);
    await postChat(user, { id }).expect(200);
    await postChat(user, { id }).expect(200);

    const responses = await Promise.all(
      Array.from({ length: LIMITS.chatMessagesPerDay }, () => postChat(user)),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(LIMITS.chatMessagesPerDay - 1);
  });
});
