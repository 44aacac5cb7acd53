import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressCheckbox, pressRadio, typeText } from '../../../test/interactions';
import { CLOSET_ID, createCloset, createItem, createLabel } from '../../../test/recordFactories';
import { renderApp } from '../../../test/renderApp';

const shirt = createItem({ name: 'Linen shirt' });
const jeans = createItem({ name: 'Blue jeans', category: 'bottom', garmentType: 'jeans' });
const cabin = createCloset({ name: 'Cabin', sortOrder: 1 });
const closets = [createCloset({ id: CLOSET_ID }), cabin];

function queryTile(name: string) {
  return screen.queryByRole('button', { name });
}

async function selectBothItems() {
  fireEvent(screen.getByRole('button', { name: 'Linen shirt' }), 'longPress');
  await pressCheckbox('Blue jeans');
}

it('invites the first item in an empty closet', async () => {
  await renderApp();

  expect(screen.getByText('Add your first item')).toBeOnTheScreen();
});

it('points to the archive when every item is archived', async () => {
  await renderApp({ records: { item: [{ ...shirt, status: 'archived' }] } });

  await pressButton('Open the archive');

  expect(screen.getByText('Linen shirt')).toBeOnTheScreen();
});

it.each(['review', 'archived', 'failed'] as const)('hides an item with the status %s', async (status) => {
  await renderApp({ records: { item: [jeans, { ...shirt, status }] } });

  expect(queryTile('Linen shirt')).toBeNull();
});

it('narrows the grid to a category pill', async () => {
  await renderApp({ records: { item: [shirt, jeans] } });

  await pressCheckbox('Bottoms, 1');

  expect(screen.getAllByRole('button', { name: /Linen shirt|Blue jeans/ })).toEqual([
    queryTile('Blue jeans'),
  ]);
});

it('clears a search without matches from its empty state', async () => {
  await renderApp({ records: { item: [shirt] } });
  typeText('Search name, brand or label', 'kimono');

  await pressButton('Show all items');

  expect(queryTile('Linen shirt')).toBeOnTheScreen();
});

it('says when a search has no matches', async () => {
  await renderApp({ records: { item: [shirt] } });

  typeText('Search name, brand or label', 'kimono');

  expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
});

it('shows every item again after Clear', async () => {
  await renderApp({ records: { item: [shirt] } });
  typeText('Search name, brand or label', 'kimono');

  await pressButton('Clear');

  expect(queryTile('Linen shirt')).toBeOnTheScreen();
});

it('switches to another closet', async () => {
  await renderApp({ records: { closet: closets, item: [shirt, { ...jeans, closetId: cabin.id }] } });

  await pressButton('My Closet, switch closet');
  await pressRadio('Cabin');

  expect(queryTile('Blue jeans')).toBeOnTheScreen();
});

it('moves the selected items to another closet', async () => {
  const { api, syncNow } = await renderApp({ records: { closet: closets, item: [shirt, jeans] } });
  await selectBothItems();

  await pressButton('Move selected items');
  await pressButton('Cabin');
  await syncNow();

  expect(api.getRecords('item').map((item) => item.closetId)).toEqual([cabin.id, cabin.id]);
});

it('labels the selected items', async () => {
  const label = createLabel({ name: 'Travel' });
  const { api, syncNow } = await renderApp({ records: { label: [label], item: [shirt, jeans] } });
  await selectBothItems();

  await pressButton('Label selected items');
  await pressCheckbox('Travel');
  await pressButton('Apply');
  await syncNow();

  expect(api.getRecords('item').map((item) => item.labelIds)).toEqual([[label.id], [label.id]]);
});

it('brings archived items back on Undo', async () => {
  await renderApp({ records: { item: [shirt, jeans] } });
  await selectBothItems();
  await pressButton('Archive selected items');

  await pressButton('Undo');

  expect(queryTile('Blue jeans')).toBeOnTheScreen();
});

it('deletes the selected items after confirmation', async () => {
  const { api, syncNow } = await renderApp({ records: { item: [shirt, jeans] } });
  await selectBothItems();

  await pressButton('Delete selected items');
  await pressButton('Delete for good');
  await syncNow();

  expect(api.getRecords('item')).toEqual([]);
});

it('counts the unsent changes while offline', async () => {
  const { setOnline } = await renderApp({ records: { item: [shirt, jeans] } });
  await setOnline(false);
  await selectBothItems();

  await pressButton('Archive selected items');

  expect(screen.getByText('Offline · 2 changes waiting to sync')).toBeOnTheScreen();
});
