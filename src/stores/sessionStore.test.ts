import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../test/createFakeApi';
import { createItem, createUser } from '../../test/recordFactories';
import { startAppStores, type TestStores } from '../../test/startAppStores';

const item = createItem();

const getStatus = ({ stores }: TestStores) => stores.sessionStore.getState().status;

async function startWithUnsentEdit(): Promise<TestStores> {
  const app = await startAppStores({ records: { item: [item] } });
  await app.getUserStores().syncNow();
  app.setOnline(false);
  app.getUserStores().recordActions.updateRecord('item', item.id, { brand: 'Arket' });
  return app;
}

async function answerWith401(app: TestStores, code: 'unauthorized' | 'account_deleted'): Promise<void> {
  const removeHandler = app.api.handle('GET /sync', () => createErrorResponse(401, code));
  app.setOnline(true);
  await waitFor(() => expect(app.stores.toastStore.getState().toast).not.toBeNull());
  removeHandler();
}

it('signs in once when a link is opened twice', async () => {
  const app = await startAppStores({ isSignedIn: false });
  const { verifySignInToken } = app.stores.sessionStore.actions;

  await Promise.all([verifySignInToken('link'), verifySignInToken('link')]);

  expect(getStatus(app)).toBe('signedIn');
  expect(app.api.requests.filter(({ route }) => route === 'POST /auth/verify')).toHaveLength(1);
});

it.each([
  ['timeZone', { token: 'link', currency: 'USD', units: 'C' }],
  ['currency', { token: 'link', units: 'C' }],
])('signs in although the server refuses the %s', async (refusedField, expectedBody) => {
  const app = await startAppStores({ isSignedIn: false });
  app.api.handle<object>('POST /auth/verify', ({ body }) =>
    refusedField in body
      ? createErrorResponse(400, 'invalid_request')
      : { body: { sessionToken: 'token', user: createUser() } },
  );

  await app.stores.sessionStore.actions.verifySignInToken('link');

  expect(app.api.requests.findLast(({ route }) => route === 'POST /auth/verify')?.body).toEqual(expectedBody);
  expect(getStatus(app)).toBe('signedIn');
});

it('rejects an expired link and stays signed out', async () => {
  const app = await startAppStores({ isSignedIn: false });
  app.api.handle('POST /auth/verify', () => createErrorResponse(401, 'link_expired'));

  const verification = app.stores.sessionStore.actions.verifySignInToken('link');

  await expect(verification).rejects.toMatchObject({ code: 'link_expired' });
  expect(getStatus(app)).toBe('signedOut');
});

it('erases records, images and unsent edits at sign-out', async () => {
  const app = await startWithUnsentEdit();

  await app.stores.sessionStore.actions.signOut();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect([...app.services.filePaths]).toEqual([]);
  expect(await app.services.secureStorage.getItem('session')).toBeNull();
});

it('sends the session token with the sign-out request', async () => {
  const app = await startAppStores();

  await app.stores.sessionStore.actions.signOut();

  await waitFor(() =>
    expect(app.api.requests).toContainEqual(
      expect.objectContaining({ route: 'POST /auth/sign-out', headers: { authorization: 'Bearer token' } }),
    ),
  );
});

it('signs out on a 401 and sends the unsent edits after the next sign-in', async () => {
  const app = await startWithUnsentEdit();
  await answerWith401(app, 'unauthorized');
  expect(getStatus(app)).toBe('signedOut');

  await app.stores.sessionStore.actions.verifySignInToken('link');
  await app.getUserStores().syncNow();

  expect(app.api.getRecords('item')[0]?.brand).toBe('Arket');
});

it('erases unsent edits when the account was deleted', async () => {
  const app = await startWithUnsentEdit();

  await answerWith401(app, 'account_deleted');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('is signed in but not synced when the token outlives the cache', async () => {
  const app = await startAppStores({ arrange: ({ api }) => (api.isReachable = false) });

  expect(getStatus(app)).toBe('signedIn');
  expect(app.getUserStores().recordStore.getState().hasSynced).toBe(false);
});
