import { act, renderHook } from '@testing-library/react-native';
import { createItem, createUser } from '../../test/recordFactories';
import { startAppStores } from '../../test/startAppStores';
import { AppStoresProvider } from './AppStoresContext';
import { useUnsentWork } from './useUnsentWork';

const item = createItem();

async function renderOffline(accountTimeZone = 'UTC') {
  const app = await startAppStores({ records: { item: [item] } });
  app.api.handle('POST /sync', () => Promise.reject(new Error('Connection lost')));
  app.api.putRecords({ user: [createUser({ timeZone: accountTimeZone })] });
  await app.getUserStores().syncNow();
  app.setOnline(false);
  const { result } = renderHook(useUnsentWork, {
    wrapper: ({ children }) => <AppStoresProvider stores={app.stores}>{children}</AppStoresProvider>,
  });
  await act(async () => {});
  return { ...app.getUserStores(), result };
}

it('counts a deletion whose Undo is still offered', async () => {
  const { recordActions, toastActions, result } = await renderOffline();

  await act(async () => recordActions.deleteRecordsWithUndo('item', [item.id], 'Deleted'));

  expect(result.current).toBe('1 change');
  await act(async () => toastActions.pressToastAction());
});

it('does not count the update of the time zone', async () => {
  const { recordStore, result } = await renderOffline('Asia/Tokyo');

  expect(recordStore.getState().edits).toMatchObject([{ fields: { timeZone: 'UTC' } }]);
  expect(result.current).toBeNull();
});
