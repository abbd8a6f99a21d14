import {
  settingsSchema,
  type BackupUpdate,
  type Settings,
} from '@voltagora/domain';

// The settings slice also holds redux-persist's own key.
const SETTING_NAMES = settingsSchema.keyof().options;

export const EMPTY_UPDATE: BackupUpdate = {
  settings: {},
  addedFavourites: [],
  removedProductIds: [],
};

export function isEmptyUpdate(update: BackupUpdate): boolean {
  return Object.values(update).every(part => Object.keys(part).length === 0);
}

/** Returns the entries of `settings` whose values differ from those of `baseline`. */
export function diffSettings(
  settings: Partial<Settings>,
  baseline: Partial<Settings>,
): Partial<Settings> {
  return Object.fromEntries(
    SETTING_NAMES.filter(
      name => name in settings && settings[name] !== baseline[name],
    ).map(name => [name, settings[name]]),
  );
}

/** Returns one update with the effect of `earlier` followed by `later`. */
export function combineUpdates(
  earlier: BackupUpdate,
  later: BackupUpdate,
): BackupUpdate {
  const changedIds = new Set([
    ...later.addedFavourites.map(item => item.productId),
    ...later.removedProductIds,
  ]);
  return {
    settings: {...earlier.settings, ...later.settings},
    addedFavourites: earlier.addedFavourites
      .filter(item => !changedIds.has(item.productId))
      .concat(
        later.addedFavourites.map(({productId, addedAt}) => ({
          productId,
          addedAt,
        })),
      ),
    removedProductIds: earlier.removedProductIds
      .filter(productId => !changedIds.has(productId))
      .concat(later.removedProductIds),
  };
}

/** Returns the part of `pending` that remains to be sent once the server has applied `applied`. */
export function subtractUpdate(
  pending: BackupUpdate,
  applied: BackupUpdate,
): BackupUpdate {
  const addedIds = new Set(applied.addedFavourites.map(item => item.productId));
  const removedIds = new Set(applied.removedProductIds);
  return {
    settings: diffSettings(pending.settings, applied.settings),
    addedFavourites: pending.addedFavourites.filter(
      item => !addedIds.has(item.productId),
    ),
    removedProductIds: pending.removedProductIds.filter(
      productId => !removedIds.has(productId),
    ),
  };
}
