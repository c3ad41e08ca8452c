/** Caches the result of `compute` for each key. An `undefined` result is not cached. */
export function memoizeByKey<Key, Value>(compute: (key: Key) => Value) {
  const cache = new Map<Key, Value>();
  return (key: Key): Value => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
