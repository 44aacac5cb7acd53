import { pressButton } from '../../../test/interactions';
import { createItem } from '../../../test/recordFactories';
import { renderApp } from '../../../test/renderApp';

it('restores an archived item', async () => {
  const { api, syncNow } = await renderApp({
    records: { item: [createItem({ name: 'Old coat', status: 'archived' })] },
    route: { name: 'Archive' },
  });

  await pressButton('Restore Old coat');
  await syncNow();

  expect(api.getRecords('item')).toMatchObject([{ status: 'active' }]);
});
