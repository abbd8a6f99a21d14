import type {z} from 'zod';
import {toKeyword} from './cellText';
import {InvalidCell} from './errors';
import {parseNumber, type DecimalSeparator} from './numbers';
import type {Cell} from './sheet';

/** Receives a cell that is not empty. Throws InvalidCell. */
export type CellParser<Value> = (
  cell: Cell,
  decimalSeparator: DecimalSeparator | null,
) => Value;

export function formatCell(cell: Cell): string {
  return cell instanceof Date && !Number.isNaN(cell.getTime())
    ? cell.toISOString().replace(/(T00:00:00)?\.\d+Z$/, '')
    : String(cell);
}

export function validateValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new InvalidCell(result.error.issues[0]?.message ?? 'is invalid');
  }
  return result.data;
}

export function createTextParser(
  schema: z.ZodType<string | null>,
): CellParser<string> {
  return cell => {
    const text = formatCell(cell);
    validateValue(schema, text);
    return text;
  };
}

export function createNumberParser(
  schema: z.ZodType<number>,
): CellParser<number> {
  return (cell, decimalSeparator) => {
    if (cell instanceof Date) {
      throw new InvalidCell(
        'must be a number, but the spreadsheet stored a date',
      );
    }
    return validateValue(
      schema,
      typeof cell === 'number' ? cell : parseNumber(cell, decimalSeparator),
    );
  };
}

/** Each choice is a value and its spellings, which match in any case and spacing. */
export function createChoiceParser<Value>(
  choices: readonly (readonly [Value, readonly string[]])[],
): CellParser<Value> {
  const valuesByKeyword = new Map(
    choices.flatMap(([value, spellings]) =>
      spellings.map(spelling => [toKeyword(spelling), value] as const),
    ),
  );
  const names = choices.map(([, spellings]) => spellings[0]).join(', ');
  return cell => {
    const text = formatCell(cell);
    // Punctuation is significant beside a digit: -1 and 0.1 are not spellings of 1.
    const value =
      valuesByKeyword.get(text) ??
      valuesByKeyword.get(
        /\d/.test(text) ? text.replace(/[.,]0+$/, '') : toKeyword(text),
      );
    if (value === undefined) {
      throw new InvalidCell(`must be one of: ${names}`);
    }
    return value;
  };
}

export const parseBoolean = createChoiceParser([
  [true, ['yes', 'y', 'true', 't', '1', 'on', 'ναι', 'αληθές', 'αληθής']],
  [false, ['no', 'n', 'false', 'f', '0', 'off', 'όχι', 'ψευδές', 'ψευδής']],
]);
