import dayjs from 'dayjs';

/** An ISO date, an ISO instant or epoch milliseconds. Instants are shown in device time. */
type DateInput = string | number;

export function formatDate(date: DateInput): string {
  return dayjs(date).format('D MMM YYYY');
}

export function formatDateTime(instant: DateInput): string {
  return dayjs(instant).format('D MMM YYYY, HH:mm');
}

export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats `count` with the matching form of a noun: `1 product`, `1,204 products`. */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
