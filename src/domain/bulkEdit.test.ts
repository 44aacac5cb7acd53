import { createItem } from '../../test/recordFactories';
import { getBulkUpdates } from './bulkEdit';

const items = [createItem({ labelIds: ['common', 'own'] }), createItem({ labelIds: ['common'] })];

it('keeps a label that only some of the items have', () => {
  const updates = getBulkUpdates(items, { labelIds: ['common', 'new'] });

  expect(updates.map(({ fields }) => fields.labelIds)).toEqual([
    ['own', 'common', 'new'],
    ['common', 'new'],
  ]);
});

it('removes a common label that was switched off', () => {
  const updates = getBulkUpdates(items, { labelIds: [] });

  expect(updates.map(({ fields }) => fields.labelIds)).toEqual([['own'], []]);
});

it('leaves the brands alone when the brand field is blank', () => {
  expect(getBulkUpdates(items, { brand: ' ' })[0]?.fields.brand).toBeUndefined();
});
