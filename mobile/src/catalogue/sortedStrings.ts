import type {TimeSlicer} from './timeSlicing';

/** The most strings of one array that a single native sort handles. */
const RUN_LENGTH = 4096;

/** Returns the first index below `length` for which `isBefore` is false, or `length`. */
export function findPartitionPoint(
  length: number,
  isBefore: (index: number) => boolean,
): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(middle)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns the index of the first of the sorted `keys` that is not below `key`. */
export function findKeyIndex(keys: readonly string[], key: string): number {
  return findPartitionPoint(
    keys.length,
    index => (keys[index] as string) < key,
  );
}

/** Returns `strings` in code unit order. One native sort of a long array would block the UI. */
export async function sortStrings(
  strings: readonly string[],
  slicer: TimeSlicer,
): Promise<string[]> {
  const runCount = Math.ceil(strings.length / RUN_LENGTH);
  const runs = Array.from({length: runCount}, (_, index) =>
    strings.slice(index * RUN_LENGTH, (index + 1) * RUN_LENGTH),
  );
  await slicer.visitItems(runs, run => run.sort(), 1);
  if (runCount <= 1) {
    return runs[0] ?? [];
  }

  // Regular samples of the runs give pivots that cut them into buckets of about one run each.
  const pivots = runs
    .flatMap(run =>
      runs.map((_, index) => run[Math.floor((index * run.length) / runCount)]),
    )
    .sort()
    .filter((_, index) => index % runCount === 0);
  const buckets: string[][] = [];
  const mergeBucket = (pivot: string | undefined): void => {
    const heads = runs.map(run =>
      run.splice(
        0,
        pivot === undefined ? run.length : findKeyIndex(run, pivot),
      ),
    );
    buckets.push(([] as string[]).concat(...heads).sort());
  };
  await slicer.visitItems([...pivots, undefined], mergeBucket, 1);
  return ([] as string[]).concat(...buckets);
}
