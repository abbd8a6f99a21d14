/** Adds `value` to the list under `key`, and returns that list. */
export function appendValue<Key, Value>(
  map: Map<Key, Value[]>,
  key: Key,
  value: Value,
): Value[] {
  const values = map.get(key) ?? [];
  values.push(value);
  map.set(key, values);
  return values;
}
