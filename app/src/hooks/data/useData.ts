import type { Dataset } from '@weeklane/domain';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import { useSession } from '../../context/SessionContext';
import { isSameSelection } from '../../store/isSameSelection';

/**
 * Selects from the device's data. `selector` runs after every change, and the component re-renders only when the
 * result differs by value. The result must consist of arrays, plain objects and primitives.
 */
export function useData<Result>(selector: (data: Dataset) => Result): Result {
  const { data, dataStore } = useSession().engine.database;
  return useStoreWithEqualityFn(dataStore, () => selector(data), isSameSelection);
}
