import assert from 'node:assert';
import {and, eq, lt, notExists} from 'drizzle-orm';
import type {ServerContext} from '../../context';
import type {Transaction} from '../../db/database';
import {subtractDays} from '../../time';
import {evaluateAlerts, runWithEvaluationLock} from '../alerts/evaluation';
import {
  lockAccountAlerts,
  matchOwnedAlerts,
  moveGuestAlerts,
} from '../alerts/ownership';
import {priceAlerts} from '../alerts/tables';
import type {Customer} from '../auth/accessToken';
import {notifications} from '../notifications/tables';
import {consumeRateLimit, type RateLimit} from '../rateLimits/service';
import {getTokenHash, type DeviceHeaders} from './deviceToken';
import {devices, type Device} from './tables';

// A mobile network puts many phones behind one address.
const NEW_DEVICE_LIMIT: RateLimit = {
  name: 'newDevice',
  points: 1000,
  durationSeconds: 600,
};
const UNUSED_DEVICE_RETENTION_DAY_COUNT = 365;

export interface DeviceRequest {
  context: ServerContext;
  headers: DeviceHeaders;
  customer: Customer | null;
  clientAddress: string;
}

/** Runs `applyChanges` with the request's device locked, registering the device if it is new. */
export async function runDeviceTransaction<Result>(
  {context, headers, customer, clientAddress}: DeviceRequest,
  applyChanges: (tx: Transaction, device: Device) => Promise<Result>,
): Promise<Result> {
  const tokenHash = getTokenHash(headers);
  if (
    (await context.db.$count(devices, eq(devices.tokenHash, tokenHash))) === 0
  ) {
    await consumeRateLimit(context, NEW_DEVICE_LIMIT, clientAddress);
  }
  return runWithEvaluationLock(context.db, async tx => {
    const lastSeenAt = context.getNow();
    const [device] = await tx
      .insert(devices)
      .values({tokenHash, lastSeenAt})
      .onConflictDoUpdate({target: devices.tokenHash, set: {lastSeenAt}})
      .returning();
    assert(device);
    const userId = customer?.userId ?? device.userId;
    if (userId !== null) {
      await lockAccountAlerts(tx, userId);
    }
    return applyChanges(tx, device);
  });
}

/** Gives `device` and its guest alerts to the customer, whose other devices they then notify too. */
export async function attachDevice(
  tx: Transaction,
  device: Device,
  {userId, sessionId}: Customer,
  now: Date,
): Promise<Device> {
  if (device.userId !== null) {
    // These messages belong to the previous account.
    await tx.delete(notifications).where(eq(notifications.deviceId, device.id));
  }
  const attachedDevice = {...device, userId, sessionId};
  await tx
    .update(devices)
    .set({userId, sessionId})
    .where(eq(devices.id, device.id));
  await moveGuestAlerts(tx, device.id, userId);
  await evaluateAlerts(tx, matchOwnedAlerts(attachedDevice), now);
  return attachedDevice;
}

/** Without a customer, only `pushEnabled` changes: an attached device stays attached. */
export function updateDevice(
  request: DeviceRequest,
  pushEnabled: boolean,
): Promise<void> {
  const {context, customer} = request;
  return runDeviceTransaction(request, async (tx, device) => {
    await tx
      .update(devices)
      .set({pushEnabled, sessionId: customer?.sessionId})
      .where(eq(devices.id, device.id));
    if (customer && customer.userId !== device.userId) {
      await attachDevice(tx, device, customer, context.getNow());
    } else if (pushEnabled) {
      await evaluateAlerts(tx, matchOwnedAlerts(device), context.getNow());
    }
  });
}

/** Deletes the device with its guest alerts and queued messages. An account keeps its alerts. */
export function deleteDevice(
  {db}: ServerContext,
  tokenHash: string,
): Promise<void> {
  return runWithEvaluationLock(db, async tx => {
    await tx.delete(devices).where(eq(devices.tokenHash, tokenHash));
  });
}

/** Deletes devices that have made no request for a year and own no alert. */
export async function deleteUnusedDevices({
  db,
  getNow,
}: ServerContext): Promise<void> {
  await db
    .delete(devices)
    .where(
      and(
        lt(
          devices.lastSeenAt,
          subtractDays(getNow(), UNUSED_DEVICE_RETENTION_DAY_COUNT),
        ),
        notExists(
          db
            .select()
            .from(priceAlerts)
            .where(eq(priceAlerts.deviceId, devices.id)),
        ),
      ),
    );
}
