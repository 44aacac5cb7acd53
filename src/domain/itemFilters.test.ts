import fc from 'fast-check';
import { createItem, createLabel } from '../../test/recordFactories';
import type { Item } from '../types/records';
import { CATEGORIES, COLORS, SEASONS } from '../types/vocabulary';
import { buildSearchIndex, EMPTY_ITEM_FILTERS, filterItems, type ItemFilters } from './itemFilters';

const label = createLabel({ name: 'Été' });

function findItems(items: Item[], filters: Partial<ItemFilters>) {
  return filterItems(buildSearchIndex(items, new Map([[label.id, label]])), {
    ...EMPTY_ITEM_FILTERS,
    ...filters,
  });
}

it.each<[string, Partial<Item>]>([
  ['CAFE', { name: 'Café cardigan' }],
  ['café', { name: 'Cafe cardigan' }],
  ['tank top', { garmentType: 'tank-top' }],
  ['levis', { brand: 'Levi’s' }],
  ['burgundy', { colors: ['burgundy'] }],
  ['ete', { labelIds: [label.id] }],
  ['tromso', { notes: 'Bought in Tromsø' }],
  ['wool navy', { name: 'Navy wool coat' }],
  ['שמלה', { name: 'שמלה כחולה' }],
  ['(2', { name: 'Socks (2 pairs)' }],
])('the query %j finds the item with %j', (query, fields) => {
  const item = createItem(fields);

  expect(findItems([createItem(), item], { query })).toEqual([item]);
});

it('finds a hyphenated word without its hyphen', () => {
  expect(findItems([createItem({ name: 'T-shirt' })], { query: 'tshirt' })).toHaveLength(1);
});

const itemsArbitrary = fc.array(
  fc
    .record({
      category: fc.constantFrom(...CATEGORIES),
      colors: fc.subarray([...COLORS], { maxLength: 3 }),
      seasons: fc.subarray([...SEASONS]),
    })
    .map((fields) => createItem(fields)),
);
const colorsArbitrary = fc.subarray([...COLORS], { minLength: 1 });

it('combines the values of one facet with OR', () => {
  fc.assert(
    fc.property(itemsArbitrary, colorsArbitrary, (items, colors) => {
      const union = new Set(colors.flatMap((color) => findItems(items, { colors: [color] })));

      expect(new Set(findItems(items, { colors }))).toEqual(union);
    }),
    { seed: 1 },
  );
});

it('combines facets with AND', () => {
  fc.assert(
    fc.property(itemsArbitrary, colorsArbitrary, fc.subarray([...SEASONS]), (items, colors, seasons) => {
      const intersection = findItems(findItems(items, { colors }), { seasons });

      expect(findItems(items, { colors, seasons })).toEqual(intersection);
    }),
    { seed: 1 },
  );
});
