import { describe, expect, it } from 'vitest';
import type { StylistWearLog } from '../../src/stylist/stylist.ts';
import { startConversation } from './stylistFixtures.ts';

function createLog(date: string, itemIds: string[], note = ''): StylistWearLog {
  return { date, itemIds, note, outfitName: null };
}

const WEAR_LOGS = [
  createLog('2027-01-14', ['Wool sweater', 'Blue jeans']),
  createLog('2027-01-13', ['White shirt', 'Black pants'], 'Dinner with team'),
  createLog('2027-01-08', ['Breton top', 'Blue jeans']),
  createLog('2027-01-05', ['White T-shirt', 'Green skirt', 'Archived boots']),
  createLog('2026-12-24', ['Wool sweater', 'Black pants'], 'Dinner with Sam'),
  createLog('2026-08-08', ['Date night dress', 'Black heels'], 'Cousin’s wedding'),
];

function startLookup() {
  return startConversation({
    listWearLogs: async (range) =>
      WEAR_LOGS.filter(({ date }) => range === undefined || (date >= range.from && date <= range.to)),
  });
}

describe('a question about what the user wore', () => {
  it('names the outfit of a date and shows it as a card', async () => {
    expect(await startLookup()('What did I wear on Dec 24?')).toEqual({
      text: 'On Thursday, December 24, you wore the wool sweater and the black pants (“Dinner with Sam”).',
      itemNames: ['Wool sweater', 'Black pants'],
    });
  });

  it('lists the outfits of a week, newest first', async () => {
    const reply = await startLookup()('what did I wear this week');

    expect(reply.text.split('\n')).toEqual([
      'You logged two outfits this week:',
      '• Thu, Jan 14: wool sweater and blue jeans',
      '• Wed, Jan 13: white shirt and black pants (“Dinner with team”)',
    ]);
  });

  it('counts the pieces that are not in the closet', async () => {
    expect((await startLookup()('what did I wear on January 5')).text).toContain(
      'and one piece not in this closet',
    );
  });

  it('says when a day has no log', async () => {
    expect((await startLookup()('what did I wear on Monday')).text).toMatch(
      /^You didn’t log anything on Monday, January 11\./,
    );
  });

  it('finds an occasion by its note', async () => {
    const reply = await startLookup()("what did i wear to my cousin's wedding");

    expect(reply.itemNames).toEqual(['Date night dress', 'Black heels']);
  });

  it('prefers the note with the most words of the question to a newer one', async () => {
    expect((await startLookup()('what did I wear to dinner with Sam')).text).toMatch(
      /^On Thursday, December 24/,
    );
  });

  it('says when a note matches only in part', async () => {
    expect((await startLookup()('what did I wear to dinner with Priya')).text).toMatch(
      /^This is the closest/,
    );
  });

  it('says when no note matches', async () => {
    expect((await startLookup()('what did I wear to the opera')).text).toMatch(
      /^None of your calendar notes mentions “opera/,
    );
  });

  it('finds what was last worn with an item', async () => {
    const reply = await startLookup()('what did I wear with the black pants last time');

    expect(reply.itemNames).toEqual(['White shirt', 'Black pants']);
  });

  it.each([
    ['and the day before?', 'On Wednesday, January 13'],
    ['what about last Friday?', 'On Friday, January 8'],
    ['what about tomorrow?', 'It’ll be mild tomorrow'],
  ])('continues from yesterday with "%s"', async (question, expectedText) => {
    const ask = startLookup();
    await ask('What did I wear yesterday?');

    expect((await ask(question)).text).toContain(expectedText);
  });

  it('ranks the most worn items by the wears of the named period', async () => {
    const reply = await startLookup()('what did I wear the most this month');

    expect(reply.text).toMatch(/^You wore these the most in January:\n• Blue jeans: two wears/);
  });

  it('lists the items that have no wear in the named period', async () => {
    const reply = await startLookup()("which bottoms haven't I worn this week");

    expect(reply.text).toMatch(/^You left three pieces unworn this week:\n• Green skirt/);
  });
});
