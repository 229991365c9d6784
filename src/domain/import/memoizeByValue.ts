/** Caches every result of `calculate`. A column repeats few values, so most cells are parsed by a look-up. */
export function memoizeByValue<Input extends string | number, Result extends {} | null>(
  calculate: (input: Input) => Result,
): (input: Input) => Result {
  const cache = new Map<Input, Result>();
  return input => {
    let result = cache.get(input);
    if (result === undefined) {
      result = calculate(input);
      cache.set(input, result);
    }
    return result;
  };
}
