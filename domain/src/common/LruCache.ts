/** Holds at most `maxSize` values, and evicts the least recently used one. */
export class LruCache<Value extends NonNullable<unknown>> {
  /** In order of last use, oldest first. */
  private readonly valuesByKey = new Map<string, Value>();

  constructor(private readonly maxSize: number) {}

  getValue(key: string, computeValue: () => Value): Value {
    const value = this.valuesByKey.get(key) ?? computeValue();
    this.valuesByKey.delete(key);
    this.valuesByKey.set(key, value);
    if (this.valuesByKey.size > this.maxSize) {
      const [oldestKey = key] = this.valuesByKey.keys();
      this.valuesByKey.delete(oldestKey);
    }
    return value;
  }
}
