import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiError } from '../services/api/apiError';
import { getErrorMessage } from '../services/api/errorMessages';
import { eraseUserFiles, getUserDirectories } from '../services/cache/userDirectories';
import { eraseUserStorage, openUserStorage } from '../services/cache/userStorage';
import { createUserStores, type UserStores } from './createUserStores';
import { requestSession, type StoredSession } from './requestSession';
import type { AppDependencies } from './storeDependencies';

export const SESSION_STORAGE_KEY = 'session';

const WRITE_FAILURE_MESSAGE = 'Couldn’t save to this phone. Free up some storage so your changes are kept.';

export type SessionStatus = 'restoring' | 'signedOut' | 'signedIn';

export type SessionActions = {
  /** Rejects with an ApiError. */
  requestSignInLink: (email: string) => Promise<void>;
  /** Rejects with an ApiError. Does nothing while a user is signed in. */
  verifySignInToken: (token: string) => Promise<void>;
  /** Ends the session and erases the user's records, images and unsent work from the device. */
  signOut: () => Promise<void>;
  /** The device's part of `signOut`, for when the server has deleted the account. */
  eraseLocalAccount: () => Promise<void>;
};

type SessionState = {
  status: SessionStatus;
  /** After sign-out these are the stopped stores, which unmounting screens may still read. */
  userStores: UserStores | null;
};

export type SessionStore = StoreApi<SessionState> & { actions: SessionActions };

export function createSessionStore(app: AppDependencies, appSignal: AbortSignal): SessionStore {
  const { apiClient, services, toastActions, reportError } = app;
  const store = createStore<SessionState>(() => ({ status: 'restoring', userStores: null }));
  let sessionController = new AbortController();
  appSignal.addEventListener('abort', () => sessionController.abort());

  function handleWriteError(error: unknown): void {
    reportError(error);
    toastActions.showToast({ message: WRITE_FAILURE_MESSAGE });
  }

  function handleUnauthorized(error: ApiError): void {
    apiClient.setSession(null);
    void runTransition(async () => {
      await endSession({ keepsUnsentWork: error.code !== 'account_deleted' });
      toastActions.showToast({ message: getErrorMessage(error) });
    });
  }

  async function startSession({ sessionToken, user }: StoredSession): Promise<void> {
    const [storage] = await Promise.all([
      openUserStorage(AsyncStorage, user.id, handleWriteError),
      services.photoFiles.deleteDirectory(getUserDirectories(user.id).temporary).catch(reportError),
    ]);
    if (appSignal.aborted) return;
    apiClient.setSession({ token: sessionToken, onUnauthorized: handleUnauthorized });
    sessionController = new AbortController();
    const userStores = createUserStores(app, { user, storage, signal: sessionController.signal });
    store.setState({ status: 'signedIn', userStores });
  }

  async function endSession(options: { keepsUnsentWork: boolean }): Promise<void> {
    const { status, userStores } = store.getState();
    if (status !== 'signedIn' || !userStores) return;
    sessionController.abort();
    // Queues a deletion whose Undo is still offered, while the storage is open.
    toastActions.dismissToast();
    apiClient.setSession(null);
    store.setState({ status: 'signedOut' });
    await userStores.storage.close();
    await Promise.all([
      services.secureStorage.deleteItem(SESSION_STORAGE_KEY),
      eraseUserStorage(AsyncStorage, userStores.userId, options),
      eraseUserFiles(services.photoFiles, userStores.userId, options),
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
    ]).catch(reportError);
  }

  async function restoreSession(): Promise<void> {
    try {
      const json = await services.secureStorage.getItem(SESSION_STORAGE_KEY);
      if (json) return await startSession(JSON.parse(json));
    } catch (error) {
      reportError(error);
    }
    store.setState({ status: 'signedOut' });
  }

  let lastTransition = restoreSession();

  /** Transitions run one after another, so a link opened twice or during the restore signs in once. */
  function runTransition(transition: () => Promise<void>): Promise<void> {
    const result = lastTransition.then(transition);
    lastTransition = result.catch(() => undefined);
    return result;
  }

  const eraseLocalAccount = (): Promise<void> => runTransition(() => endSession({ keepsUnsentWork: false }));

  const actions: SessionActions = {
    eraseLocalAccount,
    requestSignInLink: async (email) => {
      await apiClient.POST('/auth/email', { body: { email } });
    },
    verifySignInToken: (token) =>
      runTransition(async () => {
        if (store.getState().status === 'signedIn') return;
        const session = await requestSession(apiClient, token);
        await services.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
        await startSession(session);
      }),
    signOut: () => {
      // Signing out works offline too, so the server's answer is neither awaited nor needed.
      const headers = apiClient.getAuthHeaders();
      apiClient.setSession(null);
      apiClient.POST('/auth/sign-out', { headers }).catch(() => undefined);
      return eraseLocalAccount();
    },
  };
  return { ...store, actions };
}
