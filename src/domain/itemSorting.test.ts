import { createItem, createWearLog } from '../../test/recordFactories';
import { sortItems, type ItemSort } from './itemSorting';
import { computeWearStatistics } from './wearStatistics';

const coat = createItem({ name: 'coat', price: 30000 });
const scarf = createItem({ name: 'Écharpe', price: null });
const boots = createItem({ name: 'Boots', price: 20000 });
const statistics = computeWearStatistics([
  createWearLog({ date: '2026-01-01', itemIds: [coat.id] }),
  createWearLog({ date: '2026-01-02', itemIds: [coat.id] }),
  createWearLog({ date: '2026-01-03', itemIds: [boots.id] }),
]);

it.each<[ItemSort, string[]]>([
  ['newest', ['Boots', 'Écharpe', 'coat']],
  ['name', ['Boots', 'coat', 'Écharpe']],
  ['price', ['coat', 'Boots', 'Écharpe']],
  ['mostWorn', ['coat', 'Boots', 'Écharpe']],
  ['leastRecentlyWorn', ['Écharpe', 'coat', 'Boots']],
  ['costPerWear', ['Boots', 'coat', 'Écharpe']],
])('sorts by %s', (sort, expectedNames) => {
  expect(sortItems([coat, scarf, boots], sort, statistics).map((item) => item.name)).toEqual(expectedNames);
});
