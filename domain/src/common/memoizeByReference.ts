/** Caches the result for as long as the argument is alive. The argument must be immutable. */
export function memoizeByReference<Argument extends object, Result extends NonNullable<unknown>>(
  computeResult: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new WeakMap<Argument, Result>();
  return (argument) => {
    let result = results.get(argument);
    if (result === undefined) {
      result = computeResult(argument);
      results.set(argument, result);
    }
    return result;
  };
}
