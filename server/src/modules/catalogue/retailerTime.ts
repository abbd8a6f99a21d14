import {DateTime} from 'luxon';
import type {CatalogueWrite} from './writeCatalogue';

type Clock = Pick<CatalogueWrite, 'now' | 'config'>;

export function getRetailerTime({now, config}: Clock): DateTime {
  return DateTime.fromJSDate(now, {zone: config.retailerTimeZone});
}

/** Returns `validFrom` in the retailer's time zone, or `now` when it is absent or has passed. */
export function calculateStartsAt(
  {now, config}: Clock,
  validFrom: string | null | undefined,
): Date {
  const start = validFrom
    ? DateTime.fromISO(validFrom, {zone: config.retailerTimeZone}).toJSDate()
    : now;
  return start > now ? start : now;
}

/** Returns the first instant after the date `validUntil` in the retailer's time zone. */
export function calculateExpiresAt({config}: Clock, validUntil: string): Date {
  return DateTime.fromISO(validUntil, {zone: config.retailerTimeZone})
    .plus({days: 1})
    .startOf('day')
    .toJSDate();
}
