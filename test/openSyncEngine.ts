import type { ApiClient } from '../src/services/api/apiClient';
import { openUserStorage, type KeyValueStorage } from '../src/services/cache/userStorage';
import { createSyncEngine, type SyncEngine, type SyncEngineOptions } from '../src/services/sync/syncEngine';
import { createUser } from './recordFactories';

/** Starts the engine from what `keyValueStorage` holds, as an app launch does, but with no scheduler. */
export async function openSyncEngine(
  apiClient: ApiClient,
  keyValueStorage: KeyValueStorage,
  options: Partial<SyncEngineOptions> = {},
): Promise<SyncEngine> {
  const user = options.user ?? createUser();
  const storage = await openUserStorage(keyValueStorage, user.id, () => {});
  const signal = new AbortController().signal;
  return createSyncEngine({ apiClient, storage, user, signal, onEditsRejected: () => {}, ...options });
}
