/**
 * Memoises `calculate` across components. It keeps the last result for each
 * identity of the first argument, and returns it while the other arguments are
 * identical. Pass a record or a record list first: the store replaces those on
 * change, which releases the result.
 */
export function createSharedSelector<
  Args extends [object, ...unknown[]],
  Result,
>(calculate: (...args: Args) => Result): (...args: Args) => Result {
  const cache = new WeakMap<object, { args: Args; result: Result }>();
  return (...args) => {
    const cached = cache.get(args[0]);
    if (cached?.args.every((arg, index) => Object.is(arg, args[index]))) {
      return cached.result;
    }
    const result = calculate(...args);
    cache.set(args[0], { args, result });
    return result;
  };
}
