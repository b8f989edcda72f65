import isDeepEqual from 'fast-deep-equal';

const equalResultsByPrevious = new WeakMap<object, unknown>();

function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

/**
 * Compares two immutable results of a selector by value. A subscriber keeps `previous` while they are equal, so the
 * pair is remembered. Otherwise a cached result with a new identity would be compared in full after every change.
 */
export function isSameSelection(previous: unknown, next: unknown): boolean {
  if (previous === next || !isObject(previous) || !isObject(next)) {
    return Object.is(previous, next);
  }
  const isEqual = equalResultsByPrevious.get(previous) === next || isDeepEqual(previous, next);
  if (isEqual) {
    equalResultsByPrevious.set(previous, next);
  }
  return isEqual;
}
