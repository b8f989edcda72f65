import type { Dataset } from '@weeklane/domain';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import { useDataStore } from '../../context/DataStoreContext';
import { useSession } from '../../context/SessionContext';
import { isSameSelection } from '../../store/isSameSelection';

/**
 * Selects from the device's data. `selector` runs after every change while the screen is visible, and the component
 * re-renders only when the result differs by value. The result must consist of arrays, plain objects and primitives.
 * A hidden component that renders for another reason reads current data with old props, so `selector` must not throw
 * for a missing row.
 */
export function useData<Result>(selector: (data: Dataset) => Result): Result {
  const { data } = useSession().engine.database;
  return useStoreWithEqualityFn(useDataStore(), () => selector(data), isSameSelection);
}
