/** Returns the same result for the same `input` object, for as long as that object is in use. */
export function memoizeByReference<Input extends object, Result>(
  computeResult: (input: Input) => Result,
): (input: Input) => Result {
  const results = new WeakMap<Input, Result>();
  return (input) => {
    const result = results.get(input) ?? computeResult(input);
    results.set(input, result);
    return result;
  };
}
