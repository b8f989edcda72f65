import type { KeyValueStorage } from '@weeklane/app/src/services/storage/KeyValueStorage';

/** Android cannot read back a value above 2 MB, which is this many characters of three bytes. */
const MAX_VALUE_CHARACTERS = 660_000;

export class MemoryStorage implements KeyValueStorage {
  /** While set, every `multiSet` rejects with it. */
  writeError: Error | null = null;

  constructor(readonly values = new Map<string, string>()) {}

  getAllKeys(): Promise<string[]> {
    return Promise.resolve([...this.values.keys()]);
  }

  multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return Promise.resolve(keys.map((key) => [key, this.values.get(key) ?? null]));
  }

  multiSet(entries: [string, string][]): Promise<void> {
    const oversizedEntry = entries.find(([, value]) => value.length > MAX_VALUE_CHARACTERS);
    if (oversizedEntry) {
      return Promise.reject(new Error(`key=${oversizedEntry[0]} exceeds maxValueCharacters=${MAX_VALUE_CHARACTERS}`));
    }
    if (this.writeError) {
      return Promise.reject(this.writeError);
    }
    entries.forEach(([key, value]) => this.values.set(key, value));
    return Promise.resolve();
  }

  multiRemove(keys: readonly string[]): Promise<void> {
    keys.forEach((key) => this.values.delete(key));
    return Promise.resolve();
  }
}
