import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { createItem } from '../../test/recordFactories';
import { startAppStores } from '../../test/startAppStores';

const item = createItem();

async function startOfflineApp() {
  const app = await startAppStores({ records: { item: [item] } });
  await app.getUserStores().syncNow();
  app.setOnline(false);
  return { ...app.getUserStores(), toastStore: app.stores.toastStore };
}

it('queues only the fields that changed', async () => {
  const { recordActions, recordStore } = await startOfflineApp();

  recordActions.updateRecord('item', item.id, { name: item.name, colors: [...item.colors], brand: 'Arket' });

  expect(recordStore.getState().edits.map((edit) => edit.fields)).toEqual([{ brand: 'Arket' }]);
});

it('hides a record without queueing its deletion while Undo is offered', async () => {
  const { recordActions, recordStore } = await startOfflineApp();

  recordActions.deleteRecordsWithUndo('item', [item.id], 'Deleted');

  expect(recordStore.getState().records.item.size).toBe(0);
  expect(recordStore.getState().edits).toEqual([]);
});

it('restores the record on Undo', async () => {
  const { recordActions, recordStore, toastActions } = await startOfflineApp();
  recordActions.deleteRecordsWithUndo('item', [item.id], 'Deleted');

  toastActions.pressToastAction();

  expect(recordStore.getState().records.item.get(item.id)).toEqual(item);
});

it('queues the deletion when another toast replaces its Undo', async () => {
  const { recordActions, recordStore, toastActions } = await startOfflineApp();
  recordActions.deleteRecordsWithUndo('item', [item.id], 'Deleted');

  toastActions.showToast({ message: 'Saved' });

  expect(recordStore.getState().edits).toMatchObject([{ id: item.id, operation: 'delete' }]);
});

it('queues the deletion when the app goes to the background', async () => {
  const { recordActions, recordStore, deviceStatusStore } = await startOfflineApp();
  recordActions.deleteRecordsWithUndo('item', [item.id], 'Deleted');

  deviceStatusStore.setState({ isForeground: false });

  expect(recordStore.getState().edits).toMatchObject([{ id: item.id, operation: 'delete' }]);
});

it('tells the user when an edit cannot be written to the phone', async () => {
  const { recordActions, toastStore } = await startOfflineApp();
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  recordActions.updateRecord('item', item.id, { brand: 'Arket' });

  await waitFor(() => expect(toastStore.getState().toast?.message).toMatch('Couldn’t save to this phone'));
});
