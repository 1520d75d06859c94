/** Caches one result per immutable input, for as long as that input lives. */
export function memoizeByReference<Input extends object, Result>(
  computeResult: (input: Input) => NonNullable<Result>,
): (input: Input) => Result {
  const results = new WeakMap<Input, Result>();
  return input => {
    const cachedResult = results.get(input);
    if (cachedResult !== undefined) return cachedResult;

    const result = computeResult(input);
    results.set(input, result);
    return result;
  };
}

/** Caches the latest result per immutable first argument, while the others stay the same. */
export function memoizeByFirstArgument<
  Args extends [object, ...unknown[]],
  Result,
>(computeResult: (...args: Args) => Result): (...args: Args) => Result {
  const calls = new WeakMap<object, { args: Args; result: Result }>();
  return (...args) => {
    const call = calls.get(args[0]);
    if (call?.args.every((argument, index) => argument === args[index]))
      return call.result;

    const result = computeResult(...args);
    calls.set(args[0], { args, result });
    return result;
  };
}
