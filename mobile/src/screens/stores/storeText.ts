import type {Store} from '@voltagora/domain';
import {normalizeText} from '../../catalogue/search/tokenizer';
import {formatInteger} from '../../utils/formatting';

export function formatDistance(distanceKm: number): string {
  const metres = Math.max(10, Math.round(distanceKm * 100) * 10);
  if (metres < 1000) {
    return `${metres} m`;
  }
  return distanceKm < 9.95
    ? `${distanceKm.toFixed(1)} km`
    : `${formatInteger(Math.round(distanceKm))} km`;
}

/** Splits `Store.hours` into rows. An entry that is not `days: times` keeps its whole text in `days`. */
export function parseOpeningHours(
  hours: Store['hours'],
): {days: string; times: string}[] {
  return hours
    .split(';')
    .map(entry => entry.trim())
    .filter(entry => entry !== '')
    .map(entry => {
      const [, days = entry, times = ''] = /^([^:\d]+):(.*)$/.exec(entry) ?? [];
      return {days: days.trim(), times: times.trim()};
    });
}

/** Returns the items whose text contains every word of `searchText`, ignoring case and accents. */
export function filterByText<Item>(
  items: readonly Item[],
  searchText: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const words = normalizeText(searchText).match(/[^\s,]+/g);
  return words
    ? items.filter(item => {
        const text = normalizeText(getText(item));
        return words.every(word => text.includes(word));
      })
    : items;
}
