import dayjs from 'dayjs';
import {formatDateTime} from '../../utils/formatting';

/** Formats `instant` as `today, 09:12`, or with its date on any other day. */
export function formatRecentTime(instant: string | number): string {
  return dayjs().isSame(instant, 'day')
    ? dayjs(instant).format('[today], HH:mm')
    : formatDateTime(instant);
}
