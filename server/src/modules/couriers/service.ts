import {eq, sql} from 'drizzle-orm';
import type {Database, QueryExecutor, Transaction} from '../../db/database';
import {generateId} from '../../db/ids';
import {createValidationError, requireFound} from '../../http/ApiError';
import {couriers, type Courier} from './tables';

type CourierFields = Omit<Courier, 'id'>;

export function listCouriers(executor: QueryExecutor): Promise<Courier[]> {
  return executor.select().from(couriers).orderBy(couriers.name, couriers.id);
}

async function clearDefaultCourier(tx: Transaction): Promise<void> {
  // Without the lock, two concurrent new defaults would not see each other.
  await tx.execute(sql`lock table ${couriers} in share row exclusive mode`);
  await tx.update(couriers).set({isDefault: false});
}

export function createCourier(
  db: Database,
  fields: CourierFields,
): Promise<Courier> {
  return db.transaction(async tx => {
    if (fields.isDefault) {
      await clearDefaultCourier(tx);
    }
    const courier = {id: generateId(), ...fields};
    await tx.insert(couriers).values(courier);
    return courier;
  });
}

export function updateCourier(
  db: Database,
  id: string,
  fields: Partial<CourierFields>,
): Promise<Courier> {
  return db.transaction(async tx => {
    if (fields.isDefault) {
      await clearDefaultCourier(tx);
    }
    const [courier] = await tx
      .update(couriers)
      .set({...fields, id})
      .where(eq(couriers.id, id))
      .returning();
    return requireFound(courier, `courier ${id}`);
  });
}

/** Orders keep the courier's name and their tracking URL. */
export async function deleteCourier(db: Database, id: string): Promise<void> {
  const [courier] = await db
    .delete(couriers)
    .where(eq(couriers.id, id))
    .returning();
  requireFound(courier, `courier ${id}`);
}

/**
 * Returns the courier of `courierId`, or else the default or only courier, or null when the
 * retailer has none. Throws 400 `validation_failed` when the choice is unknown or ambiguous.
 */
export async function resolveCourier(
  executor: QueryExecutor,
  courierId: string | null,
): Promise<Courier | null> {
  const candidates = await listCouriers(executor);
  if (courierId === null && candidates.length <= 1) {
    return candidates[0] ?? null;
  }
  const courier = candidates.find(({id, isDefault}) =>
    courierId === null ? isDefault : id === courierId,
  );
  if (!courier) {
    const message =
      courierId === null
        ? `is required, since none of the ${candidates.length} couriers is the default`
        : `courier ${courierId} does not exist`;
    throw createValidationError([{field: 'courierId', message}]);
  }
  return courier;
}
