/**
 * Returns the indexes of `ranks` by ascending rank, and by index among equal ranks. Each rank is
 * an integer from 0 to 2^31. Packing both into one number allows a native sort without a
 * comparator, which is many times faster on an engine with no JIT.
 */
export function sortIndexesByRank(ranks: readonly number[]): number[] {
  const length = ranks.length;
  const keys = new Float64Array(length);
  for (let index = 0; index < length; index++) {
    keys[index] = (ranks[index] as number) * length + index;
  }
  keys.sort();
  const indexes = ranks.slice();
  for (let index = 0; index < length; index++) {
    indexes[index] = (keys[index] as number) % length;
  }
  return indexes;
}
