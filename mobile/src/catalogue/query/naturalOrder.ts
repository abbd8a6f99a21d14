import {normalizeNumbers, normalizeText} from '../search/tokenizer';
import {sortStrings} from '../sortedStrings';
import type {TimeSlicer} from '../timeSlicing';
import {UNIT_SCALES} from '../units';

const QUANTITY_PATTERN = /(\d+(?:\.\d+)?) ?([a-z]*)/g;
const DECIMAL_SCALE = 1e4;

/** Rewrites each quantity in `value` so that code unit order is numeric order across units. */
function createSortKey(value: string): string {
  return normalizeNumbers(normalizeText(value)).replace(
    QUANTITY_PATTERN,
    (_match, number: string, suffix: string, offset: number) => {
      // Only a leading number has a unit: the `h` of `Core i7-13700H` is not hours.
      const scale = (offset === 0 && UNIT_SCALES.get(suffix)) || 1;
      const digits = String(Math.round(Number(number) * scale * DECIMAL_SCALE));
      return digits.padStart(21, '0') + suffix;
    },
  );
}

/** Returns `values` in the order that people expect: 8 GB, 16 GB, 512 GB, 1 TB. */
export async function sortNaturally(
  values: readonly string[],
  slicer: TimeSlicer,
): Promise<string[]> {
  const keys: string[] = [];
  await slicer.visitItems(values, value =>
    keys.push(`${createSortKey(value)}\0${value}`),
  );
  const sortedKeys = await sortStrings(keys, slicer);
  return sortedKeys.map(key => key.slice(key.indexOf('\0') + 1));
}
