import { screen } from '@testing-library/react-native';
import { pressButton, pressCheckbox, typeText } from '../../../test/interactions';
import { createItem, createLabel } from '../../../test/recordFactories';
import { renderApp } from '../../../test/renderApp';
import type { Item, Label } from '../../types/records';

async function renderEditor(fields: Partial<Item> = {}, labels: Label[] = []) {
  const item = createItem(fields);
  const app = await renderApp({
    records: { item: [item], label: labels },
    route: { name: 'ItemEditor', params: { itemId: item.id } },
  });

  async function saveItem(buttonName = 'Save changes') {
    await pressButton(buttonName);
    await app.syncNow();
    return app.api.getRecords('item')[0];
  }
  return { ...app, item, saveItem };
}

it('saves a typed price in cents', async () => {
  const { saveItem } = await renderEditor();

  typeText('Price', '1.299,50');

  expect(await saveItem()).toMatchObject({ price: 129950 });
});

it('keeps a half-typed price as typed', async () => {
  await renderEditor();

  typeText('Price', '12.');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('12.');
});

it('explains a price that it cannot read', async () => {
  await renderEditor();
  typeText('Price', 'cheap');

  await pressButton('Save changes');

  expect(screen.getByText('Enter a price like 59.90')).toBeOnTheScreen();
});

it('adds an item in review to the closet', async () => {
  const { saveItem } = await renderEditor({ status: 'review' });

  expect(await saveItem('Save to closet')).toMatchObject({ status: 'active' });
});

it('clears the type when the category changes', async () => {
  const { saveItem } = await renderEditor();

  await pressCheckbox('Outerwear');

  expect(await saveItem()).toMatchObject({ category: 'outerwear', garmentType: null });
});

it('creates a label and puts it on the item', async () => {
  const { api, saveItem } = await renderEditor();

  await pressButton('New label');
  typeText('Label name', ' Travel ');
  await pressButton('Add label');
  const savedItem = await saveItem();

  expect(api.getRecords('label')).toMatchObject([{ id: savedItem?.labelIds[0], name: 'Travel' }]);
});

it('reuses a label whose name differs only in case', async () => {
  const label = createLabel({ name: 'Travel' });
  const { saveItem } = await renderEditor({}, [label]);

  await pressButton('New label');
  typeText('Label name', 'travel');
  await pressButton('Add label');

  expect(await saveItem()).toMatchObject({ labelIds: [label.id] });
});

it('keeps another device’s edit to a field that the user left alone', async () => {
  const { api, item, syncNow, saveItem } = await renderEditor();
  typeText('Brand', 'Northfield');

  api.putRecords({ item: [{ ...item, notes: 'Hand wash' }] });
  await syncNow();

  expect(await saveItem()).toMatchObject({ brand: 'Northfield', notes: 'Hand wash' });
});

it('asks before leaving with changes', async () => {
  await renderEditor();
  typeText('Brand', 'Northfield');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('discards an item that is in review, with Undo', async () => {
  const { getUserStores } = await renderEditor({ status: 'review' });
  typeText('Brand', 'Northfield');

  await pressButton('Discard');

  expect(screen.getByRole('tab', { name: 'Closet' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  expect(getUserStores().recordStore.getState().records.item.size).toBe(0);
});

it('shows the progress of a replaced photo', async () => {
  await renderEditor();
  await pressButton('Fix photo');

  await pressButton('Replace from gallery');

  expect(await screen.findByText('Updating the photo…')).toBeOnTheScreen();
});
