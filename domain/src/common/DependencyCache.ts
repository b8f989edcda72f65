import { hasSameElements } from './hasSameElements';

interface CacheEntry<Value> {
  dependencies: readonly unknown[];
  value: Value;
}

/** Like React's `useMemo`, with one value for each `key`. A value is released together with its key. */
export class DependencyCache<Value> {
  private readonly entries = new WeakMap<object, CacheEntry<Value>>();

  /** One of `dependencies` must change whenever anything that `computeValue` reads does, also inside `key`. */
  getValue(key: object, dependencies: readonly unknown[], computeValue: () => Value): Value {
    const entry = this.entries.get(key);
    if (entry && hasSameElements(entry.dependencies, dependencies)) {
      return entry.value;
    }
    const value = computeValue();
    this.entries.set(key, { dependencies, value });
    return value;
  }
}
