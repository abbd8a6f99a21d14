import {DateTime} from 'luxon';

const DAY_MS = 86_400_000;

export function subtractDays(instant: Date, dayCount: number): Date {
  return new Date(instant.getTime() - dayCount * DAY_MS);
}

/** Reads an ISO date, or date and time, in `zone` unless it has an offset. A date gives its first instant. */
export function parseZonedTime(text: string, zone: string): Date {
  return DateTime.fromISO(text, {zone}).toJSDate();
}

/** Returns the first instant after the ISO `date` in `zone`. */
export function calculateDayEnd(date: string, zone: string): Date {
  return DateTime.fromISO(date, {zone})
    .plus({days: 1})
    .startOf('day')
    .toJSDate();
}
