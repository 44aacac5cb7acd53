import { describe, expect, it } from 'vitest';
import { getCalendarSeason } from '../../src/stylist/calendarSeason.ts';
import { COLD_RAIN, createForecast } from '../weather/createForecast.ts';
import { createStylistItem, ITEMS, startConversation } from './stylistFixtures.ts';

const coldRain = createForecast(COLD_RAIN);

describe('a question about an item', () => {
  it('builds an outfit around the named item', async () => {
    const reply = await startConversation()('What goes with my green skirt?');

    expect(reply.itemNames).toContain('Green skirt');
    expect(reply.text).toMatch(/^The green skirt goes well with/);
  });

  it('answers with shoes when the question asks which shoes', async () => {
    const reply = await startConversation()('What shoes go with the green skirt?');

    expect(reply.text).toMatch(
      /^The green skirt goes well with the \w+ (boots|loafers|heels|sandals|sneakers)\./,
    );
  });

  it('pairs sportswear with sportswear', async () => {
    const reply = await startConversation()('What goes with my leggings?');

    expect(reply.itemNames).toEqual(expect.arrayContaining(['Running top', 'White sneakers']));
  });

  it('tells two items of the same name apart by itemId, also in a follow-up', async () => {
    const items = [...ITEMS, createStylistItem('Black pants', 'pants', 'black', { id: 'second pair' })];
    const ask = startConversation({ items });

    const replies = [await ask('What goes with “Black pants”?', 'second pair'), await ask('another one')];

    expect(replies.map(({ itemNames }) => itemNames.includes('second pair'))).toEqual([true, true]);
  });

  it('names what the closet has when the item is not in it', async () => {
    const reply = await startConversation()('What goes with my purple boots?');

    expect(reply).toEqual({
      text: 'I can’t find “purple boots” in this closet. You do have the black boots.',
      itemNames: [],
    });
  });

  it('styles an item that is wrong for the weather, and says to save it', async () => {
    const reply = await startConversation({ forecast: coldRain })('What goes with my shorts?');

    expect(reply.text).toContain('save the denim shorts for a warmer day');
  });

  it('advises against shorts in the cold and offers an outfit without them', async () => {
    const reply = await startConversation({ forecast: coldRain })('Can I wear shorts today?');

    expect(reply.text).toMatch(/^I wouldn’t: it’s too cold for the denim shorts/);
    expect(reply.itemNames).not.toContain('Denim shorts');
  });

  it('advises against white at a wedding', async () => {
    expect((await startConversation()('Can I wear white to a wedding?')).text).toContain('avoid white');
  });

  it('warns that a coat is not made for rain', async () => {
    const reply = await startConversation({ forecast: coldRain })('Is the camel coat ok today?');

    expect(reply.text).toContain('won’t keep the rain off');
  });

  it('chooses between two items by the weather', async () => {
    const reply = await startConversation({ forecast: coldRain })('Sneakers or boots?');

    expect(reply.text).toMatch(/^I’d go with the black boots/);
  });

  it('says when two items clash', async () => {
    const items = [...ITEMS, createStylistItem('Red blouse', 'blouse', 'red')];

    const reply = await startConversation({ items })('Does the red blouse go with the green skirt?');

    expect(reply.text).toMatch(/^I wouldn’t: red and green tend to clash/);
  });

  it('gives the last wear and the wear count', async () => {
    const reply = await startConversation()('When did I last wear the gray cardigan?');

    expect(reply.text).toBe(
      'You last wore the gray cardigan five weeks ago, on December 11. You’ve worn it three times in all.',
    );
  });

  it('reads "it" as the item of the previous message', async () => {
    const ask = startConversation();
    await ask('When did I last wear the green skirt?');

    expect((await ask('what goes with it?')).itemNames).toContain('Green skirt');
  });
});

describe('a question about the closet', () => {
  const topHeavyItems = [
    ...['A', 'B', 'C', 'D'].map((name) => createStylistItem(name, 't-shirt', 'white')),
    createStylistItem('Shorts', 'shorts', 'beige'),
    createStylistItem('White sneakers', 'sneakers', 'white'),
    createStylistItem('Black sneakers', 'sneakers', 'black'),
  ];

  it('recommends first the purchase that makes the most outfits', async () => {
    const reply = await startConversation({ items: topHeavyItems })('What should I buy?');

    expect(reply.text.split('\n')[1]).toBe(
      '• Blue jeans would make eight new outfits, and you don’t have any yet',
    );
  });

  it('recommends a raincoat when rain is forecast and the closet has none', async () => {
    const reply = await startConversation({ items: topHeavyItems, forecast: coldRain })('What should I buy?');

    expect(reply.text).toContain('A raincoat');
  });

  it('describes the leading color and the most worn item', async () => {
    const reply = await startConversation()('My trends');

    expect(reply.text).toContain('black (20%)');
    expect(reply.text).toContain('the white T-shirt the most (24 wears)');
  });

  it('lists the items that were not worn in 90 days', async () => {
    const reply = await startConversation()('What am I neglecting?');

    expect(reply.text.split('\n').filter((line) => line.startsWith('•'))).toEqual([
      '• Date night dress: never worn',
      '• Green skirt: four months',
    ]);
  });

  it('lists the items that are tagged for an occasion', async () => {
    expect((await startConversation()('show me my gym clothes')).text).toBe(
      'You have three pieces tagged “sport”: the running top, the black leggings, and the white sneakers.',
    );
  });

  it('offers what it can do when it does not understand', async () => {
    const reply = await startConversation()('Who won the election?');

    expect(reply.text).toMatch(/^Sorry, I didn’t understand that.*\n• What to wear/);
  });
});

describe('getCalendarSeason', () => {
  it.each([
    [{ lat: 53.8, timeZone: 'Europe/London' }, 'winter'],
    [{ lat: -33.9, timeZone: 'UTC' }, 'summer'],
    [{ lat: null, timeZone: 'Australia/Sydney' }, 'summer'],
  ])('reads January at %o as %s', (user, expectedSeason) => {
    expect(getCalendarSeason('2027-01-15', user)).toBe(expectedSeason);
  });
});
