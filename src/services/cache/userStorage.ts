/** The part of AsyncStorage that the cache uses. */
export type KeyValueStorage = {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
};

/** One user's JSON values, loaded at sign-in so that reads are synchronous. */
export type UserStorage = {
  read: <Value>(key: string) => Value | undefined;
  readAll: <Value>(keyPrefix: string) => Value[];
  /**
   * Stores `value`, or removes `key` when it is undefined. Resolves to whether this and all earlier writes
   * are on disk; a failed write is reported through `onWriteError` and retried with the next one.
   */
  write: (key: string, value: unknown) => Promise<boolean>;
  /** Whether a stored value was dropped at load because it was not valid JSON. */
  hasCorruptValues: boolean;
  /** Waits for the pending writes and ignores later ones. */
  close: () => Promise<void>;
};

/** Keys with this prefix hold work that the server has not received; they outlive an expired session. */
export const UNSENT_KEY_PREFIX = 'unsent:';

const getUserPrefix = (userId: string): string => `user:${userId}:`;

async function listUserKeys(storage: KeyValueStorage, userId: string): Promise<string[]> {
  const userPrefix = getUserPrefix(userId);
  return (await storage.getAllKeys()).filter((key) => key.startsWith(userPrefix));
}

export async function openUserStorage(
  storage: KeyValueStorage,
  userId: string,
  onWriteError: (error: unknown) => void,
): Promise<UserStorage> {
  const userPrefix = getUserPrefix(userId);
  const values = new Map<string, unknown>();
  const dirtyKeys = new Set<string>();
  let hasCorruptValues = false;
  let isClosed = false;
  let lastFlush = Promise.resolve(true);
  let nextFlush: Promise<boolean> | null = null;

  const storedKeys = await listUserKeys(storage, userId);
  for (const [storedKey, json] of storedKeys.length > 0 ? await storage.multiGet(storedKeys) : []) {
    const key = storedKey.slice(userPrefix.length);
    try {
      values.set(key, JSON.parse(json ?? ''));
    } catch {
      hasCorruptValues = true;
      dirtyKeys.add(key);
    }
  }

  async function flushDirtyKeys(): Promise<boolean> {
    nextFlush = null;
    const keys = [...dirtyKeys];
    dirtyKeys.clear();
    const removedKeys = keys.filter((key) => !values.has(key)).map((key) => userPrefix + key);
    const entries = keys
      .filter((key) => values.has(key))
      .map((key): [string, string] => [userPrefix + key, JSON.stringify(values.get(key))]);
    try {
      if (entries.length > 0) await storage.multiSet(entries);
      if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
      return true;
    } catch (error) {
      keys.forEach((key) => dirtyKeys.add(key));
      onWriteError(error);
      return false;
    }
  }

  return {
    hasCorruptValues,
    // The casts state the type that the caller wrote under the same key.
    read: <Value>(key: string) => values.get(key) as Value | undefined,
    readAll: <Value>(keyPrefix: string) =>
      [...values].filter(([key]) => key.startsWith(keyPrefix)).map(([, value]) => value as Value),
    write: (key, value) => {
      if (isClosed) return Promise.resolve(false);
      if (value === undefined) values.delete(key);
      else values.set(key, value);
      dirtyKeys.add(key);
      nextFlush ??= lastFlush.then(flushDirtyKeys);
      lastFlush = nextFlush;
      return nextFlush;
    },
    close: async () => {
      isClosed = true;
      await lastFlush;
    },
  };
}

export async function eraseUserStorage(
  storage: KeyValueStorage,
  userId: string,
  { keepsUnsentWork }: { keepsUnsentWork: boolean },
): Promise<void> {
  const unsentPrefix = getUserPrefix(userId) + UNSENT_KEY_PREFIX;
  const keys = (await listUserKeys(storage, userId)).filter(
    (key) => !(keepsUnsentWork && key.startsWith(unsentPrefix)),
  );
  if (keys.length > 0) await storage.multiRemove(keys);
}
