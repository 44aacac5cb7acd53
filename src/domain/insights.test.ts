import { CLOSET_ID, createItem, createWearLog } from '../../test/recordFactories';
import type { Item, WearLog } from '../types/records';
import { shiftDate } from './calendarDates';
import { computeInsights, type Insights, type ItemUsage } from './insights';
import { computeWearStatistics } from './wearStatistics';

const TODAY = '2026-04-15';

function getInsights(items: Item[], wearLogs: WearLog[] = [], closetId: string | null = CLOSET_ID): Insights {
  const statistics = computeWearStatistics(wearLogs);
  return computeInsights({ items, wearLogs, statistics, closetId, userCurrency: 'USD', today: TODAY });
}

function createWear(item: Item, daysAgo = 0): WearLog {
  return createWearLog({ date: shiftDate(TODAY, -daysAgo), itemIds: [item.id] });
}

function getItems(usages: ItemUsage[]): Item[] {
  return usages.map(({ item }) => item);
}

describe('forgotten items', () => {
  const item = createItem();

  it('leaves out an item worn 89 days ago', () => {
    expect(getInsights([item], [createWear(item, 89)]).notWornLately).toEqual([]);
  });

  it('includes an item worn 90 days ago', () => {
    expect(getItems(getInsights([item], [createWear(item, 90)]).notWornLately)).toEqual([item]);
  });

  it('keeps never-worn items in a group of their own', () => {
    expect(getInsights([item])).toMatchObject({ notWornLately: [], neverWorn: [{ item }] });
  });

  it('lists the item worn longest ago first', () => {
    const olderItem = createItem();

    const insights = getInsights([item, olderItem], [createWear(item, 100), createWear(olderItem, 200)]);

    expect(getItems(insights.notWornLately)).toEqual([olderItem, item]);
  });
});

describe('scope', () => {
  it.each(['processing', 'review', 'failed', 'archived'] as const)('leaves out %s items', (status) => {
    expect(getInsights([createItem({ status })]).itemCount).toBe(0);
  });

  it('leaves out the items of other closets', () => {
    expect(getInsights([createItem(), createItem({ closetId: 'other' })]).itemCount).toBe(1);
  });

  it('covers all closets without a closet id', () => {
    expect(getInsights([createItem(), createItem({ closetId: 'other' })], [], null).itemCount).toBe(2);
  });
});

describe('rankings', () => {
  it('keeps the ten most worn items, most worn first', () => {
    const items = Array.from({ length: 12 }, () => createItem());
    const wearLogs = items.flatMap((item, index) => Array.from({ length: index }, () => createWear(item)));

    const { mostWorn } = getInsights(items, wearLogs);

    expect(mostWorn.map(({ wearCount }) => wearCount)).toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2]);
  });

  it('sorts cost-per-wear highest first', () => {
    const [coat, shirt] = [createItem({ price: 9000 }), createItem({ price: 5000 })];

    const insights = getInsights([coat, shirt], [createWear(coat), createWear(coat), createWear(shirt)]);

    expect(insights.withCostPerWear.map(({ costPerWear }) => costPerWear)).toEqual([5000, 4500]);
  });

  it('ranks cost-per-wear within each currency, starting with the user’s', () => {
    const [yenItem, dollarItem] = [
      createItem({ price: 900_000, currency: 'JPY' }),
      createItem({ price: 100 }),
    ];

    const insights = getInsights([yenItem, dollarItem], [createWear(yenItem), createWear(dollarItem)]);

    expect(getItems(insights.withCostPerWear)).toEqual([dollarItem, yenItem]);
  });
});

describe('rotation', () => {
  it('counts today and the 29 days before it as the last 30 days', () => {
    const [first, second] = [createItem(), createItem()];

    const { rotations } = getInsights([first, second], [createWear(first, 29), createWear(second, 30)]);

    expect(rotations).toEqual([
      { dayCount: 30, wornCount: 1 },
      { dayCount: 90, wornCount: 2 },
    ]);
  });

  it('counts wears in each of the last six months', () => {
    const item = createItem();
    const dates = ['2025-10-31', '2025-11-01', '2026-04-01', '2026-04-02'];

    const { monthlyWears } = getInsights(
      [item],
      dates.map((date) => createWearLog({ date, itemIds: [item.id] })),
    );

    expect(monthlyWears.map(({ count }) => count)).toEqual([1, 0, 0, 0, 0, 2]);
  });

  it('keeps the wears of an archived item in the monthly counts', () => {
    const item = createItem({ status: 'archived' });

    expect(getInsights([item], [createWear(item)]).monthlyWears.at(-1)).toEqual({
      value: '2026-04',
      count: 1,
    });
  });
});

describe('breakdowns', () => {
  it('counts each item under its first color', () => {
    const items = [
      createItem({ colors: ['red', 'navy'] }),
      createItem({ colors: ['navy'] }),
      createItem({ colors: ['navy'] }),
    ];

    expect(getInsights(items).colors).toEqual([
      { value: 'navy', count: 2 },
      { value: 'red', count: 1 },
    ]);
  });

  it('never sums prices in different currencies', () => {
    const items = [
      createItem({ price: 500, currency: 'EUR' }),
      createItem({ price: 100 }),
      createItem({ price: 200 }),
      createItem(),
    ];

    expect(getInsights(items).values).toEqual([
      { currency: 'USD', totalCents: 300, itemCount: 2 },
      { currency: 'EUR', totalCents: 500, itemCount: 1 },
    ]);
  });
});
