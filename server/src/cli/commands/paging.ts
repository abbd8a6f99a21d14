import {defineParameter} from '../command';
import {escapeControlCharacters} from '../output';

export interface Page {
  nextCursor: string | null;
}

export const PAGE_PARAMETERS = [
  defineParameter('--limit <count>', 'limit', 'rows on one page (default: 50)'),
  defineParameter(
    '--cursor <cursor>',
    'cursor',
    'continue after an earlier page',
  ),
];

export function formatNextPageHint({nextCursor}: Page): string {
  return nextCursor === null
    ? ''
    : `\nFor the next page, add: --cursor "${escapeControlCharacters(nextCursor)}"`;
}
