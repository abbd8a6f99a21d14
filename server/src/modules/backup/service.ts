import {
  MAX_FAVOURITE_COUNT,
  type Backup,
  type BackupUpdate,
  type Favourite,
} from '@voltagora/domain';
import {eq} from 'drizzle-orm';
import type {ServerContext} from '../../context';
import type {Database, QueryExecutor} from '../../db/database';
import {lockUser} from '../account/users';
import {backups} from './tables';

export async function findBackup(
  executor: QueryExecutor,
  userId: string,
): Promise<Backup | null> {
  const [row] = await executor
    .select()
    .from(backups)
    .where(eq(backups.userId, userId));
  if (!row) {
    return null;
  }
  const {settings, favourites, updatedAt} = row;
  return {settings, favourites, updatedAt: updatedAt.toISOString()};
}

/**
 * Applies the removals, then the additions; a stored favourite keeps its `addedAt`. Two devices
 * together can pass MAX_FAVOURITE_COUNT, in which case the newest are kept.
 */
function applyFavouriteChanges(
  favourites: readonly Favourite[],
  {addedFavourites, removedProductIds}: BackupUpdate,
): Favourite[] {
  const addedAtByProductId = new Map(
    favourites.map(({productId, addedAt}) => [productId, addedAt]),
  );
  removedProductIds.forEach(productId => addedAtByProductId.delete(productId));
  for (const {productId, addedAt} of addedFavourites) {
    if (!addedAtByProductId.has(productId)) {
      addedAtByProductId.set(productId, new Date(addedAt).toISOString());
    }
  }
  return Array.from(addedAtByProductId, ([productId, addedAt]) => ({
    productId,
    addedAt,
  }))
    .sort((left, right) => Date.parse(right.addedAt) - Date.parse(left.addedAt))
    .slice(0, MAX_FAVOURITE_COUNT);
}

export function updateBackup(
  {db, getNow}: ServerContext,
  userId: string,
  update: BackupUpdate,
): Promise<Backup> {
  return db.transaction(async tx => {
    await lockUser(tx, userId);
    const stored = await findBackup(tx, userId);
    const values = {
      settings: {...stored?.settings, ...update.settings},
      favourites: applyFavouriteChanges(stored?.favourites ?? [], update),
      updatedAt: getNow(),
    };
    await tx
      .insert(backups)
      .values({userId, ...values})
      .onConflictDoUpdate({target: backups.userId, set: values});
    return {...values, updatedAt: values.updatedAt.toISOString()};
  });
}

export function deleteBackup(db: Database, userId: string): Promise<void> {
  return db.transaction(async tx => {
    // Without the lock, a concurrent update would write the deleted content back.
    await lockUser(tx, userId);
    await tx.delete(backups).where(eq(backups.userId, userId));
  });
}
