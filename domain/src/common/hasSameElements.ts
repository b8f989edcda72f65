/** Compares by identity. A plain loop, because `every` is slower without a JIT compiler. */
export function hasSameElements(left: readonly unknown[], right: readonly unknown[]): boolean {
  for (let index = 0; index < left.length; index += 1) {
    if (left[index] !== right[index]) {
      return false;
    }
  }
  return left.length === right.length;
}
