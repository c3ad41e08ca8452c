/** Works out each key's value the first time that it is asked for. */
export function remembered<Key, Value>(workOut: (key: Key) => Value) {
  const known = new Map<Key, Value>();
  return (key: Key): Value => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = workOut(key)));
    return value;
  };
}
