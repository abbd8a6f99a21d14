import {MAX_FAVOURITE_COUNT, type Favourite} from '@voltagora/domain';

function compareNewestFirst(left: Favourite, right: Favourite): number {
  return Date.parse(right.addedAt) - Date.parse(left.addedAt);
}

/** Returns all of `saved`, and the newest of `additions` that fit within MAX_FAVOURITE_COUNT, newest first. */
export function mergeFavourites<Item extends Favourite>(
  saved: readonly Item[],
  additions: readonly Item[],
): Item[] {
  const savedIds = new Set(saved.map(item => item.productId));
  return additions
    .filter(item => !savedIds.has(item.productId))
    .sort(compareNewestFirst)
    .slice(0, MAX_FAVOURITE_COUNT - saved.length)
    .concat(saved)
    .sort(compareNewestFirst);
}
