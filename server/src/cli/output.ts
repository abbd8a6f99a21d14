import {convertEurosToCents, formatPrice} from '@voltagora/domain';
import Table from 'cli-table3';

// Control characters, line separators and bidirectional overrides: a terminal would act on them.
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\p{Bidi_Control}\u2028\u2029]/gu;
const MONEY_FIELD_PATTERN = /(price|total|fee)$/i;
const MAX_CELL_LENGTH = 200;
const TABLE_STYLE = {head: [], border: [], compact: true};

export function escapeControlCharacters(text: string): string {
  return text.replace(
    CONTROL_CHARACTER_PATTERN,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function formatJson(value: unknown): string {
  return JSON.stringify(value, null, 2)
    .split('\n')
    .map(escapeControlCharacters)
    .join('\n');
}

function formatValue(field: string, value: unknown): string {
  if (typeof value === 'number' && MONEY_FIELD_PATTERN.test(field)) {
    return formatPrice(convertEurosToCents(value));
  }
  const text = Array.isArray(value) ? value.join(', ') : String(value ?? '');
  return escapeControlCharacters(
    text.length > MAX_CELL_LENGTH ? `${text.slice(0, MAX_CELL_LENGTH)}…` : text,
  );
}

export function formatTable<Row extends object>(
  rows: readonly Row[],
  fields: readonly (keyof Row & string)[],
): string {
  if (rows.length === 0) {
    return 'None.';
  }
  const table = new Table({head: [...fields], style: TABLE_STYLE});
  for (const row of rows) {
    table.push(
      fields.map(field => ({
        content: formatValue(field, row[field]).replace(/(.{45,}?) /g, '$1\n'),
        hAlign: typeof row[field] === 'number' ? 'right' : 'left',
      })),
    );
  }
  return table.toString();
}

function isNested(value: unknown): value is object {
  return Array.isArray(value)
    ? value.some(isNested)
    : typeof value === 'object' && value !== null;
}

function listFields(record: object, prefix = ''): [string, string][] {
  return Object.entries(record).flatMap(([key, value]): [string, string][] =>
    isNested(value)
      ? listFields(value, `${prefix}${key}.`)
      : [[escapeControlCharacters(prefix + key), formatValue(key, value)]],
  );
}

/** Shows one field a line, and a nested field under its dotted path. */
export function formatRecord(record: object): string {
  const table = new Table({style: TABLE_STYLE});
  table.push(...listFields(record));
  return table.length > 0 ? table.toString() : 'Done.';
}
