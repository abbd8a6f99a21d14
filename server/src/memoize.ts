/** Returns a function that calls `createValue` once for each `owner` and retains no owner. */
export function memoizeByOwner<Owner extends object, Value extends object>(
  createValue: (owner: Owner) => Value,
): (owner: Owner) => Value {
  const valuesByOwner = new WeakMap<Owner, Value>();
  return owner => {
    const value = valuesByOwner.get(owner) ?? createValue(owner);
    valuesByOwner.set(owner, value);
    return value;
  };
}
