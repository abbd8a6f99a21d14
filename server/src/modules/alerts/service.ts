import {MAX_ALERT_COUNT, type PriceAlert} from '@voltagora/domain';
import {and, desc, eq, type SQL} from 'drizzle-orm';
import type {Transaction} from '../../db/database';
import {generateId} from '../../db/ids';
import {ApiError, requireFound} from '../../http/ApiError';
import {
  attachDevice,
  runDeviceTransaction,
  type DeviceRequest,
} from '../devices/service';
import type {Device} from '../devices/tables';
import {assertProductLive} from '../products/queries';
import {products} from '../products/tables';
import {evaluateAlerts} from './evaluation';
import {matchOwnedAlerts} from './ownership';
import {priceAlerts} from './tables';

/** A customer's first request attaches a guest device; an attached one needs that customer. */
function runAlertTransaction<Result>(
  request: DeviceRequest,
  applyChanges: (tx: Transaction, device: Device) => Promise<Result>,
): Promise<Result> {
  const {context, customer} = request;
  return runDeviceTransaction(request, async (tx, device) => {
    if (device.userId === (customer?.userId ?? null)) {
      return applyChanges(tx, device);
    }
    if (device.userId !== null || customer === null) {
      throw new ApiError(
        'unauthorized',
        "the device is attached to an account and needs that account's access token",
      );
    }
    return applyChanges(
      tx,
      await attachDevice(tx, device, customer, context.getNow()),
    );
  });
}

async function selectAlerts(
  tx: Transaction,
  condition: SQL,
): Promise<PriceAlert[]> {
  const rows = await tx
    .select({alert: priceAlerts, isProductDeleted: products.isDeleted})
    .from(priceAlerts)
    .innerJoin(products, eq(products.id, priceAlerts.productId))
    .where(condition)
    .orderBy(desc(priceAlerts.createdAt), priceAlerts.id);
  return rows.map(
    ({alert: {userId, deviceId, ...alert}, isProductDeleted}) => ({
      ...alert,
      createdAt: alert.createdAt.toISOString(),
      active: !isProductDeleted,
    }),
  );
}

export function listAlerts(request: DeviceRequest): Promise<PriceAlert[]> {
  return runAlertTransaction(request, (tx, device) =>
    selectAlerts(tx, matchOwnedAlerts(device)),
  );
}

/** Returns an existing alert on `productId` unchanged; creates and evaluates a new one. */
export function setAlert(
  request: DeviceRequest,
  productId: string,
  baselinePriceCents: number,
): Promise<PriceAlert> {
  return runAlertTransaction(request, async (tx, device) => {
    const alerts = await selectAlerts(tx, matchOwnedAlerts(device));
    const existingAlert = alerts.find(alert => alert.productId === productId);
    if (existingAlert) {
      return existingAlert;
    }
    await assertProductLive(tx, productId);
    if (alerts.length >= MAX_ALERT_COUNT) {
      throw new ApiError(
        'alert_limit_reached',
        `at most ${MAX_ALERT_COUNT} price alerts are allowed`,
      );
    }
    const id = generateId();
    const createdAt = request.context.getNow();
    const owner =
      device.userId === null ? {deviceId: device.id} : {userId: device.userId};
    await tx
      .insert(priceAlerts)
      .values({id, ...owner, productId, baselinePriceCents, createdAt});
    await evaluateAlerts(tx, eq(priceAlerts.id, id), createdAt);
    const [alert] = await selectAlerts(tx, eq(priceAlerts.id, id));
    return requireFound(alert, `price alert ${id}`);
  });
}

/** Deletes the alert on `productId`, or every alert when it is undefined. */
export function deleteAlerts(
  request: DeviceRequest,
  productId?: string,
): Promise<void> {
  return runAlertTransaction(request, async (tx, device) => {
    await tx
      .delete(priceAlerts)
      .where(
        and(
          matchOwnedAlerts(device),
          productId === undefined
            ? undefined
            : eq(priceAlerts.productId, productId),
        ),
      );
  });
}
