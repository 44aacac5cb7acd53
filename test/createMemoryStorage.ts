import type { KeyValueStorage } from '../src/services/cache/userStorage';

export type MemoryStorage = KeyValueStorage & { values: Map<string, string> };

/** AsyncStorage in memory, for code that runs outside React Native. */
export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
