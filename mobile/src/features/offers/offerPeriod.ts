import type {WebOffer} from '@voltagora/domain';
import dayjs from 'dayjs';
import {formatCount, formatDate} from '../../utils/formatting';

const ENDING_SOON_MS = 72 * 60 * 60 * 1000;

export function isEndingSoon({expiresAt}: WebOffer, nowMs: number): boolean {
  return Date.parse(expiresAt) - nowMs <= ENDING_SOON_MS;
}

/** Returns the `offers` that end within three days, the earliest first. */
export function listOffersEndingSoon(
  offers: readonly WebOffer[],
  nowMs: number,
): WebOffer[] {
  return offers
    .filter(offer => isEndingSoon(offer, nowMs))
    .sort(
      (left, right) => Date.parse(left.expiresAt) - Date.parse(right.expiresAt),
    );
}

/** Counts down the last 24 hours, which is exact in any time zone; before that, names the last day. */
export function formatTimeLeft(
  {expiresAt, validUntil}: WebOffer,
  nowMs: number,
): string {
  const minuteCount = dayjs(expiresAt).diff(nowMs, 'minute');
  if (minuteCount < 60) {
    return `Ends in ${formatCount(Math.max(1, minuteCount), 'minute')}`;
  }
  if (minuteCount < 24 * 60) {
    return `Ends in ${formatCount(Math.floor(minuteCount / 60), 'hour')}`;
  }
  const lastDay = dayjs(validUntil);
  const dayCount = lastDay.diff(dayjs(nowMs).startOf('day'), 'day');
  if (dayCount < 7) {
    return `Ends ${dayCount <= 1 ? 'tomorrow' : lastDay.format('dddd')}`;
  }
  return `Ends ${lastDay.isSame(nowMs, 'year') ? lastDay.format('D MMM') : formatDate(validUntil)}`;
}
