/** Groups `values` by key. Keys and the values of each group keep their input order. */
export function groupByKey<Value, Key>(
  values: readonly Value[],
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** Caches the result of `compute` for as long as its input exists. Inputs must be immutable. */
export function memoizeByIdentity<Input extends object, Result>(
  compute: (input: Input) => Result,
): (input: Input) => Result {
  const cache = new WeakMap<Input, Result>();
  return (input) => {
    let result = cache.get(input);
    if (result === undefined) {
      result = compute(input);
      cache.set(input, result);
    }
    return result;
  };
}
