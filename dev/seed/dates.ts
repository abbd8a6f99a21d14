import {DateTime} from 'luxon';
import type {ServerContext} from '../../server/src/context';

const DAY_MS = 24 * 60 * 60 * 1000;

export function subtractDays(instant: Date, dayCount: number): Date {
  return new Date(instant.getTime() - dayCount * DAY_MS);
}

export function getShopTime({config, getNow}: ServerContext): DateTime {
  return DateTime.fromJSDate(getNow(), {zone: config.retailerTimeZone});
}

/** Returns `context` with its clock fixed at `time`, so that a service writes a past record. */
export function backdateContext(
  context: ServerContext,
  time: DateTime,
): ServerContext {
  return {...context, getNow: () => time.toJSDate()};
}
