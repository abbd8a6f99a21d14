import {DateTime} from 'luxon';
import {parseZonedTime} from '../../time';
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
    ? parseZonedTime(validFrom, config.retailerTimeZone)
    : now;
  return start > now ? start : now;
}
