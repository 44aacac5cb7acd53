import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { createItem, createOutfit } from '../../../test/recordFactories';
import { renderApp } from '../../../test/renderApp';

const item = createItem({ name: '<b>Café</b> “shirt”', price: 6000 });
const route = { name: 'ItemDetail', params: { itemId: item.id } } as const;

it('shows the name as typed', async () => {
  await renderApp({ records: { item: [item] }, route });

  expect(screen.getByRole('heading', { name: '<b>Café</b> “shirt”' })).toBeOnTheScreen();
});

it('repeats the name in the header once it has scrolled out of view', async () => {
  await renderApp({ records: { item: [item] }, route });
  const title = screen.getByRole('heading', { name: item.name });
  fireEvent(title, 'layout', { nativeEvent: { layout: { y: 300 } } });

  fireEvent.scroll(title, { nativeEvent: { contentOffset: { y: 400 } } });

  expect(screen.getAllByRole('heading', { name: item.name })).toHaveLength(2);
});

it('shows a dash for the cost-per-wear of an unworn item', async () => {
  await renderApp({ records: { item: [item] }, route });

  expect(screen.getByLabelText('Per wear: —')).toBeOnTheScreen();
});

it('archives the item', async () => {
  const { api, syncNow } = await renderApp({ records: { item: [item] }, route });

  await pressButton('More actions');
  await pressButton('Archive');
  await syncNow();

  expect(api.getRecords('item')).toMatchObject([{ status: 'archived' }]);
});

it('names the outfits that a deletion changes', async () => {
  const otherItem = createItem();
  await renderApp({
    records: { item: [item, otherItem], outfit: [createOutfit({ itemIds: [item.id, otherItem.id] })] },
    route,
  });

  await pressButton('More actions');
  await pressButton('Delete');

  expect(screen.getByText(/This changes 1 outfit\./)).toBeOnTheScreen();
});

it('says so when another device deletes the item', async () => {
  const { api, syncNow } = await renderApp({ records: { item: [item] }, route });

  api.deleteRecord('item', item.id);
  await syncNow();

  expect(screen.getByText('This item is gone')).toBeOnTheScreen();
});
