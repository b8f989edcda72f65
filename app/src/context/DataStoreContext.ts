import { createContext, useContext } from 'react';
import type { LocalDatabase } from '../sync/LocalDatabase';
import { useSession } from './SessionContext';

export type DataStore = LocalDatabase['dataStore'];

export const DataStoreContext = createContext<DataStore | null>(null);

/** Inside a screen, the store reports no change until that screen is visible. Outside, it reports every change. */
export function useDataStore(): DataStore {
  const { dataStore } = useSession().engine.database;
  return useContext(DataStoreContext) ?? dataStore;
}
