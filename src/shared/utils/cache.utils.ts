/** Works a value out once for each object, for as long as that object lives. */
export function cached<Key extends object, Value>(
  work: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return key => {
    let value = values.get(key);
    if (value === undefined) {
      value = work(key);
      values.set(key, value);
    }
    return value;
  };
}
