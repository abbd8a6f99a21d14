import {DateTime} from 'luxon';
import type {ServerContext} from '../../server/src/context';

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
