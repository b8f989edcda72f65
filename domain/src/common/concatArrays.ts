/** Equals `arrays.flat()`, which visits each element and is about ten times slower without a JIT compiler. */
export function concatArrays<Item>(arrays: readonly (readonly Item[])[]): Item[] {
  return new Array<Item>().concat(...arrays);
}
