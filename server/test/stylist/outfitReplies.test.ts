import { describe, expect, it } from 'vitest';
import { suggestOutfit } from '../../src/stylist/builtInStylist.ts';
import { createGarment, sumWarmth } from '../../src/stylist/engine/garment.ts';
import { COLD_RAIN, createForecast, HEAT_WAVE, MILD } from '../weather/createForecast.ts';
import { createContext, createStylistItem, ITEMS, startConversation, TODAY } from './stylistFixtures.ts';

const coldRain = createForecast(COLD_RAIN);

function selectItems(...names: string[]) {
  return ITEMS.filter(({ name }) => names.includes(name));
}

function getWarmth(itemNames: string[]): number {
  return sumWarmth(selectItems(...itemNames).map((item) => createGarment(item, TODAY)));
}

describe('what to wear', () => {
  it('dresses for cold rain and says so', async () => {
    const reply = await startConversation({ forecast: coldRain })('What should I wear today?');

    expect(reply.text).toContain('It’s cold and wet today (8°C, 80% chance of rain)');
    expect(reply.itemNames).toEqual(expect.arrayContaining(['Rain jacket', 'Black boots']));
  });

  it('suggests no shorts for the beach on a cold day', async () => {
    const reply = await startConversation({ forecast: coldRain })('beach day!');

    expect(reply.itemNames).not.toContain('Denim shorts');
  });

  it('names the shoes for an item when the question has no verb', async () => {
    const reply = await startConversation({ forecast: coldRain })('what shoes with jeans?');

    expect(reply.text).toContain('The blue jeans go well with the black boots.');
  });

  it('does not pair a sweater with sandals', async () => {
    const reply = await startConversation({ forecast: createForecast(MILD) })('What should I wear today?');

    expect(reply.itemNames).not.toEqual(expect.arrayContaining(['Wool sweater', 'Brown sandals']));
  });

  it('gives the temperature in the units of the user', async () => {
    const reply = await startConversation({ forecast: coldRain, units: 'F' })('What should I wear?');

    expect(reply.text).toContain('46°F');
  });

  it('uses the forecast of the named weekday', async () => {
    const reply = await startConversation({ forecast: createForecast(MILD, MILD, HEAT_WAVE) })(
      'Outfit for Sunday',
    );

    expect(reply.text).toContain('very hot on Sunday (35°C)');
  });

  it('says when a day is beyond the forecast', async () => {
    const reply = await startConversation()('Outfit for Thursday');

    expect(reply.text).toContain('The forecast doesn’t reach Thursday yet');
  });

  it('prefers a stated temperature to the forecast', async () => {
    const reply = await startConversation({ forecast: coldRain })('What do I wear at 30 degrees?');

    expect(reply.text).toContain('For 30°C');
    expect(reply.itemNames).not.toContain('Rain jacket');
  });

  it('goes by the season and says so when the weather is unknown', async () => {
    const reply = await startConversation({ forecast: 'weather unknown' })('What should I wear?');

    expect(reply.text).toContain('I don’t have a forecast right now');
    expect(reply.itemNames).toContain('Camel coat');
  });

  it.each([
    ['job interview', ['White shirt', 'Black pants']],
    ['gym', ['Running top', 'Black leggings', 'White sneakers']],
    ['wedding', ['Date night dress', 'Black heels']],
  ])('dresses for the occasion "%s"', async (question, expectedNames) => {
    const reply = await startConversation()(question);

    expect(reply.itemNames).toEqual(expect.arrayContaining(expectedNames));
  });

  it('adds no outerwear or umbrella for working from home in the rain', async () => {
    const reply = await startConversation({ forecast: coldRain })('working from home today');

    expect(reply.text).not.toMatch(/jacket|coat|blazer|umbrella/);
    expect(selectItems(...reply.itemNames).map(({ category }) => category)).not.toContain('outerwear');
  });

  it.each([
    ['winter', 'a typical summer day'],
    ['summer', 'a typical winter day'],
  ] as const)('dresses for the season of a distant date when January is %s', async (season, expectedText) => {
    expect((await startConversation({ season })('wedding on July 10')).text).toContain(expectedText);
  });

  it('says that it has no forecast for another place', async () => {
    expect((await startConversation()('What should I wear in Lisbon?')).text).toContain('your local weather');
  });

  it('says how to get the next outfit when several are asked for', async () => {
    expect((await startConversation()('give me 3 outfits for work')).text).toContain('“another one”');
  });

  it('says when the closet has nothing for the occasion', async () => {
    const items = selectItems('White T-shirt', 'Blue jeans', 'White sneakers');

    expect((await startConversation({ items })('wedding')).text).toContain(
      'on the casual side for a wedding',
    );
  });

  it('says when it does not know the occasion', async () => {
    const reply = await startConversation()('What should I wear to a regatta?');

    expect(reply.text).toContain('I don’t know the dress code for that');
  });

  it('leaves out shorts at 8 °C even when there are no other bottoms', async () => {
    const items = selectItems('Wool sweater', 'Denim shorts', 'Black boots');

    const reply = await startConversation({ items, forecast: coldRain })('What should I wear?');

    expect(reply.itemNames).toEqual(['Wool sweater', 'Black boots']);
    expect(reply.text).toContain('no bottoms for that temperature');
  });

  it('says what to add to an empty closet', async () => {
    expect((await startConversation({ items: [] })('What should I wear?')).text).toContain(
      'Add a top, a bottom',
    );
  });

  it('passes over the shoes that were worn yesterday', () => {
    const items = [
      ...selectItems('White T-shirt', 'Blue jeans'),
      createStylistItem('Worn yesterday', 'sneakers', 'white', { lastWorn: '2027-01-14' }),
      createStylistItem('Rested', 'sneakers', 'white'),
    ];

    expect(suggestOutfit(createContext({ items })).outfitSuggestion).toContain('Rested');
  });

  it('varies the shoes over a week in which nothing is logged', () => {
    const shoes = ['A', 'B', 'C'].map((name) => createStylistItem(name, 'sneakers', 'white'));
    const items = [...selectItems('White T-shirt', 'Blue jeans'), ...shoes];

    const suggestedShoes = [15, 16, 17, 18, 19, 20, 21].map((day) =>
      suggestOutfit(createContext({ items, today: `2027-01-${day}` })).outfitSuggestion?.at(-1),
    );

    expect(new Set(suggestedShoes).size).toBeGreaterThan(1);
  });

  it('prefers a sweater to a long-unworn T-shirt under a puffer', () => {
    const items = [
      createStylistItem('T-shirt', 't-shirt', 'white', { lastWorn: '2026-09-01' }),
      createStylistItem('Puffer', 'puffer', 'olive'),
      ...selectItems('Wool sweater', 'Blue jeans', 'Black boots'),
    ];

    expect(suggestOutfit(createContext({ items, forecast: coldRain })).outfitSuggestion).toContain(
      'Wool sweater',
    );
  });

  it('avoids clashing colors', () => {
    const tops = [
      createStylistItem('Red top', 'blouse', 'red'),
      createStylistItem('Cream top', 'blouse', 'cream'),
    ];
    const items = [...tops, ...selectItems('Green skirt', 'Brown loafers')];

    expect(suggestOutfit(createContext({ items })).outfitSuggestion).toContain('Cream top');
  });
});

describe('a follow-up', () => {
  it('gives a warmer outfit for "something warmer"', async () => {
    const ask = startConversation();
    const firstReply = await ask('What should I wear?');

    const reply = await ask('something warmer');

    expect(getWarmth(reply.itemNames)).toBeGreaterThan(getWarmth(firstReply.itemNames));
  });

  it('says when nothing is warmer', async () => {
    const ask = startConversation({ items: selectItems('White T-shirt', 'Blue jeans', 'White sneakers') });

    expect(await ask('something warmer')).toEqual({
      text: expect.stringContaining('about as warm as'),
      itemNames: [],
    });
  });

  it('replaces only the refused item', async () => {
    const ask = startConversation();
    const firstReply = await ask('job interview');

    const reply = await ask('not the black pants');

    expect(firstReply.itemNames.filter((name) => !reply.itemNames.includes(name))).toEqual(['Black pants']);
  });

  it('keeps a refused item out of later outfits', async () => {
    const ask = startConversation();
    await ask('job interview');
    await ask('not the black pants');

    const replies = [await ask('another one'), await ask('another one'), await ask('another one')];

    expect(replies.flatMap(({ itemNames }) => itemNames)).not.toContain('Black pants');
  });

  it('never repeats an outfit for "another one"', async () => {
    const ask = startConversation();

    const replies = [
      await ask('What should I wear?'),
      await ask('another'),
      await ask('another'),
      await ask('another'),
    ];

    expect(new Set(replies.map(({ itemNames }) => itemNames.join())).size).toBe(4);
  });

  it('keeps the occasion when the day changes', async () => {
    const ask = startConversation();
    await ask('job interview');

    expect((await ask('and tomorrow?')).text).toMatch(/^For an interview.* tomorrow/);
  });

  it('changes everything but the kept item', async () => {
    const ask = startConversation();
    const firstReply = await ask('gym');

    const reply = await ask('keep the shoes but change everything else');

    expect(reply.itemNames).toContain('White sneakers');
    expect(reply.itemNames).not.toEqual(firstReply.itemNames);
  });

  it('returns to an earlier outfit', async () => {
    const ask = startConversation();
    const firstReply = await ask('What should I wear?');
    await ask('another one');

    expect((await ask('go back')).itemNames).toEqual(firstReply.itemNames);
  });

  it("refines today's suggestion when there is no earlier message", async () => {
    const suggestedNames = suggestOutfit(createContext()).outfitSuggestion!;

    const reply = await startConversation()('different shoes');

    expect(reply.itemNames.slice(0, -1)).toEqual(suggestedNames.slice(0, -1));
    expect(reply.itemNames.at(-1)).not.toBe(suggestedNames.at(-1));
  });

  it('keeps the bag when a belt is added', async () => {
    const extras = [createStylistItem('Tote', 'tote', 'brown'), createStylistItem('Belt', 'belt', 'brown')];
    const ask = startConversation({ items: [...ITEMS, ...extras] });
    await ask('outfit for work');

    expect((await ask('add a belt')).itemNames).toEqual(expect.arrayContaining(['Tote', 'Belt']));
  });

  it('dresses down an item that is not in the last outfit', async () => {
    const ask = startConversation();
    await ask('gym');

    expect((await ask('make the red dress more casual')).itemNames).toContain('Date night dress');
  });

  it('judges an item by the occasion of the last outfit', async () => {
    const ask = startConversation();
    await ask('job interview');

    expect((await ask('can I wear sneakers?')).text).toContain('too casual for an interview');
  });

  it('picks a bag for the last outfit without changing the clothes', async () => {
    const ask = startConversation({ items: [...ITEMS, createStylistItem('Backpack', 'backpack', 'navy')] });
    const firstReply = await ask('job interview');

    const reply = await ask('what bag goes with that?');

    expect(reply.itemNames).toEqual([...firstReply.itemNames, 'Backpack']);
  });

  it.each([
    ['about right', ITEMS],
    ['on the light side', selectItems('White T-shirt', 'Green skirt', 'White sneakers')],
  ])('says that the outfit is %s for the cold', async (expectedText, items) => {
    const reply = await startConversation({ items, forecast: coldRain })('is that warm enough?');

    expect(reply.text).toContain(`${expectedText} for 8°C`);
  });

  it('gives the reasons for "why?"', async () => {
    const ask = startConversation({ forecast: coldRain });
    await ask('What should I wear?');

    expect((await ask('why?')).text).toMatch(/cold and wet.*rain jacket/);
  });
});
