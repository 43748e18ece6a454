/** Caches the result of `computeValue` for each immutable `key`, until `key` is garbage collected. */
export function memoizeByIdentity<Key extends object, Value>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new WeakMap<Key, Value>();
  return key => {
    const value = valuesByKey.get(key) ?? computeValue(key);
    valuesByKey.set(key, value);
    return value;
  };
}
