/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Returns a view of the keys that start with `prefix`. It accepts empty lists, which AsyncStorage rejects. */
export function createPrefixedStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  return {
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    async multiGet(keys) {
      const entries = keys.length > 0 ? await storage.multiGet(keys.map((key) => prefix + key)) : [];
      return entries.map(([key, value]) => [key.slice(prefix.length), value]);
    },
    async multiSet(entries) {
      if (entries.length > 0) {
        await storage.multiSet(entries.map(([key, value]) => [prefix + key, value]));
      }
    },
    async multiRemove(keys) {
      if (keys.length > 0) {
        await storage.multiRemove(keys.map((key) => prefix + key));
      }
    },
  };
}

export async function readValue(storage: KeyValueStorage, key: string): Promise<string | null> {
  const [entry] = await storage.multiGet([key]);
  return entry?.[1] ?? null;
}

export async function clearStorage(storage: KeyValueStorage): Promise<void> {
  await storage.multiRemove(await storage.getAllKeys());
}
