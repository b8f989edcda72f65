import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/storage/KeyValueStorage';
import { parseStoredJson } from '../services/storage/parseStoredJson';

export interface Preference<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

interface PreferenceState {
  jsonByKey: Record<string, string | null>;
  hasStorageError: boolean;
}

/** Small values that stay on this device, such as a remembered filter or a draft. Reads are synchronous. */
export class PreferenceStore {
  readonly store = createStore<PreferenceState>(() => ({ jsonByKey: {}, hasStorageError: false }));

  constructor(private readonly storage: KeyValueStorage) {}

  async load(): Promise<void> {
    const entries = await this.storage.multiGet(await this.storage.getAllKeys());
    this.store.setState({ jsonByKey: Object.fromEntries(entries) });
  }

  get<Value>({ key, schema, defaultValue }: Preference<Value>): Value {
    return parseStoredJson(schema, this.store.getState().jsonByKey[key]) ?? defaultValue;
  }

  /** The default value is not stored. A failed write sets `hasStorageError`, so the result never rejects. */
  set<Value>({ key, defaultValue }: Preference<Value>, value: Value): Promise<void> {
    const json = value === defaultValue ? null : JSON.stringify(value);
    this.store.setState(({ jsonByKey }) => ({ jsonByKey: { ...jsonByKey, [key]: json } }));
    const write = json === null ? this.storage.multiRemove([key]) : this.storage.multiSet([[key, json]]);
    return write.then(
      () => this.store.setState({ hasStorageError: false }),
      () => this.store.setState({ hasStorageError: true }),
    );
  }
}
