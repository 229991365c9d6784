/**
 * Caches `calculate` on the identity of its argument, which must be immutable. With a month's array
 * as the argument, an edit recomputes only that month.
 */
export function memoizeByIdentity<Input extends object, Result extends object>(
  calculate: (input: Input) => Result,
): (input: Input) => Result {
  const cache = new WeakMap<Input, Result>();
  return input => {
    let result = cache.get(input);
    if (result === undefined) {
      result = calculate(input);
      cache.set(input, result);
    }
    return result;
  };
}
