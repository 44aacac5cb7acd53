import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createFakeWeatherProvider } from '../../dev/fakes/fakeWeatherProvider.ts';
import { createBuiltInStylist } from '../../src/stylist/builtInStylist.ts';
import { describeTomorrowsOutfit } from '../../src/stylist/suggestionService.ts';
import { createUpsert, pullRecords, pushEdit } from '../support/apiCalls.ts';
import { createItem } from '../support/factories.ts';
import { createTestUser, type TestUser } from '../support/testServer.ts';
import { COLD_RAIN, createForecast } from '../weather/createForecast.ts';

async function createUserInColdRain() {
  const weatherProvider = createFakeWeatherProvider();
  weatherProvider.setForecast(createForecast(COLD_RAIN));
  const user = await createTestUser({ weatherProvider, stylist: createBuiltInStylist() });
  await pushEdit(user, createUpsert('user', user.id, { locationMode: 'city', city: 'Leeds', units: 'C' }));
  const top = await createItem(user);
  const jeans = await createItem(user, { name: 'Jeans', category: 'bottom', garmentType: 'jeans' });
  const shorts = await createItem(user, { name: 'Shorts', category: 'bottom', garmentType: 'shorts' });
  return { user, top, jeans, shorts };
}

function postSwap(user: TestUser, fields: object) {
  return user.client.post('/stylist/swap').send({ closetId: user.closetId, keptItemIds: [], ...fields });
}

describe('GET /stylist/suggestion', () => {
  it("suggests an outfit for today's weather", async () => {
    const { user, top, jeans } = await createUserInColdRain();

    const { body } = await user.client.get('/stylist/suggestion').query({ closetId: user.closetId });

    expect(body).toEqual({
      text: expect.stringContaining('cold and wet'),
      outfitSuggestion: [top.id, jeans.id],
    });
  });

  it('stores no message', async () => {
    const { user } = await createUserInColdRain();

    await user.client.get('/stylist/suggestion').query({ closetId: user.closetId }).expect(200);

    expect(await pullRecords(user, 'chatMessage')).toEqual([]);
  });

  it("returns 404 for another user's closet", async () => {
    const user = await createTestUser();
    const { closetId } = await user.server.signIn();

    expect((await user.client.get('/stylist/suggestion').query({ closetId })).status).toBe(404);
  });
});

describe('POST /stylist/swap', () => {
  it('offers items of the same kind that suit the weather', async () => {
    const { user, top, jeans } = await createUserInColdRain();
    const pants = await createItem(user, { name: 'Pants', category: 'bottom', garmentType: 'pants' });

    const { body } = await postSwap(user, { itemId: jeans.id, keptItemIds: [top.id] });

    expect(body.alternativeItemIds).toEqual([pants.id]);
  });

  it('uses the weather of the reply that suggested the outfit', async () => {
    const { user, jeans, shorts } = await createUserInColdRain();
    const question = { id: randomUUID(), closetId: user.closetId, text: 'What do I wear at 30 degrees?' };
    const { reply } = (await user.client.post('/chat').send(question)).body;

    const { body } = await postSwap(user, { itemId: jeans.id, messageId: reply.id });

    expect(body.alternativeItemIds).toEqual([shorts.id]);
  });

  it("returns 404 for another user's item", async () => {
    const user = await createTestUser();
    const { id } = await createItem(await user.server.signIn());

    expect((await postSwap(user, { itemId: id })).status).toBe(404);
  });
});

describe('describeTomorrowsOutfit', () => {
  it('names the forecast and every piece', async () => {
    const { user } = await createUserInColdRain();

    expect(await describeTomorrowsOutfit(user.server.dependencies, user.id)).toBe(
      'It’ll be cold and wet tomorrow (8°C, 80% chance of rain), so try the navy T-shirt and the jeans.',
    );
  });

  it('is null for a user without items', async () => {
    const user = await createTestUser();

    expect(await describeTomorrowsOutfit(user.server.dependencies, user.id)).toBeNull();
  });
});
