import { createItem, createWearLog } from '../../test/recordFactories';
import {
  buildEntrySearchIndex,
  chooseEntryEntity,
  listCalendarEntries,
  replaceEntryItems,
  searchEntries,
} from './calendarEntries';

describe('chooseEntryEntity', () => {
  const today = '2026-04-15';
  const tomorrow = '2026-04-16';
  const record = createWearLog({ date: tomorrow, itemIds: ['shirt'] });

  it('logs today as a wear', () => {
    expect(chooseEntryEntity(today, today)).toBe('wearLog');
  });

  it('makes a future date a plan', () => {
    expect(chooseEntryEntity(tomorrow, today)).toBe('outfitPlan');
  });

  it('keeps a plan that moves to today a plan', () => {
    expect(chooseEntryEntity(today, today, { ...record, entity: 'outfitPlan' })).toBe('outfitPlan');
  });

  it('keeps a wear log from a later time zone a wear log', () => {
    expect(chooseEntryEntity(tomorrow, today, { ...record, entity: 'wearLog' })).toBe('wearLog');
  });
});

describe('replaceEntryItems', () => {
  const fields = createWearLog({
    date: '2026-04-15',
    outfitId: 'outfit',
    outfitName: 'Weekend',
    itemIds: ['shirt', 'jeans'],
  });

  it('keeps the outfit when an item is added', () => {
    expect(replaceEntryItems(fields, ['shirt', 'jeans', 'scarf'], fields.itemIds).outfitId).toBe('outfit');
  });

  it('drops the outfit when one of its items is removed', () => {
    expect(replaceEntryItems(fields, ['shirt'], fields.itemIds)).toMatchObject({
      outfitId: null,
      outfitName: null,
    });
  });
});

describe('searchEntries', () => {
  const shirt = createItem({ name: 'Linen shirt' });
  const wearLogs = [
    createWearLog({ date: '2026-01-01', itemIds: [shirt.id], note: 'Lunch at the Café' }),
    createWearLog({ date: '2026-02-01', itemIds: [shirt.id], outfitId: 'outfit', outfitName: 'Weekend' }),
  ];
  const searchIndex = buildEntrySearchIndex(
    listCalendarEntries(wearLogs, []),
    new Map([[shirt.id, shirt]]),
    new Map([['outfit', { name: 'Saturday market' }]]),
  );

  it.each([
    ['a note without its accent', 'cafe', ['2026-01-01']],
    ['an item name, latest first', 'LINEN', ['2026-02-01', '2026-01-01']],
    ['the outfit’s name on that day', 'weekend', ['2026-02-01']],
    ['the outfit’s current name', 'market', ['2026-02-01']],
    ['only entries with every word', 'shirt lunch', ['2026-01-01']],
  ])('finds %s', (_description, query, expectedDates) => {
    expect(searchEntries(searchIndex, query).map(({ date }) => date)).toEqual(expectedDates);
  });
});
