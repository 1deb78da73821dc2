/** Caches one result per immutable argument, until the argument is garbage collected. */
export function memoizeByIdentity<Argument extends object, Result extends {}>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const cache = new WeakMap<Argument, Result>();
  return argument => {
    let result = cache.get(argument);
    if (result === undefined) {
      result = compute(argument);
      cache.set(argument, result);
    }
    return result;
  };
}
