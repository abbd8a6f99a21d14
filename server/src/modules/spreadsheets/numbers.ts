import {InvalidCell} from './errors';

export type DecimalSeparator = '.' | ',';

const EURO_PATTERN = /^(€|euros?|eur|ευρώ) ?| ?(€|euros?|eur|ευρώ)$/i;
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^[+-]?(?=\.?\d)(\d*|[1-9]\d{0,2}([, '’])\d{3}(\2\d{3})*)(\.\d+)?$|^[+-]?\d(\.\d+)?e[+-]?\d+$/i,
  ',': /^[+-]?(?=,?\d)(\d*|[1-9]\d{0,2}([. '’])\d{3}(\2\d{3})*)(,\d+)?$|^[+-]?\d(,\d+)?e[+-]?\d+$/i,
};
const MAX_NUMBER_LENGTH = 40;

/** Keeps the 15 significant digits that a spreadsheet shows, so 19.990000000000002 is 19.99. */
export function removeRoundingNoise(value: number): number {
  return Number(value.toPrecision(15));
}

function readNumber(text: string, separator: DecimalSeparator): number | null {
  if (
    text.length > MAX_NUMBER_LENGTH ||
    !NUMBER_PATTERNS[separator].test(text)
  ) {
    return null;
  }
  return removeRoundingNoise(
    Number(text.replace(/[., '’]/g, mark => (mark === separator ? '.' : ''))),
  );
}

/** Returns the value of `text` under each decimal separator, or null where it is not a number. */
function listReadings(text: string): Record<DecimalSeparator, number | null> {
  const digits = text
    .normalize('NFKC')
    .replace('−', '-')
    .replace(EURO_PATTERN, '')
    .trim();
  return {'.': readNumber(digits, '.'), ',': readNumber(digits, ',')};
}

/** Returns the only decimal separator under which `text` is a number, if there is one. */
export function inferDecimalSeparator(text: string): DecimalSeparator | null {
  const readings = listReadings(text);
  if ((readings['.'] === null) === (readings[','] === null)) {
    return null;
  }
  return readings['.'] === null ? ',' : '.';
}

/** `fileSeparator` settles text such as `1.299`; it is null when the file's other numbers do not. */
export function parseNumber(
  text: string,
  fileSeparator: DecimalSeparator | null,
): number {
  const readings = listReadings(text);
  const pointValue = readings['.'] ?? readings[','];
  const commaValue = readings[','] ?? readings['.'];
  if (pointValue === null || commaValue === null) {
    throw new InvalidCell(
      /(?!€)\p{Sc}/u.test(text)
        ? 'has the sign of a currency other than EUR'
        : 'must be a number, such as 1299.50 or 1299,50',
    );
  }
  if (pointValue !== commaValue && fileSeparator === null) {
    throw new InvalidCell(
      `is ambiguous: it can mean ${pointValue} or ${commaValue}. ` +
        'Write it with two decimals',
    );
  }
  return fileSeparator === ',' ? commaValue : pointValue;
}

/** A coordinate is below 1,000, so its only separator is the decimal one. */
export function parseCoordinate(text: string): number {
  return parseNumber(text.replace(/°$/, ''), text.includes(',') ? ',' : '.');
}
