import {productWireSchema} from '@voltagora/domain';
import {validateValue} from '../spreadsheets/cellParsers';
import {splitList} from '../spreadsheets/cellText';
import {InvalidCell} from '../spreadsheets/errors';
import type {Cell} from '../spreadsheets/sheet';

// 5,20123E+12, 5201234567899.0 and 5,201,234,567,899. A code such as 2E10 stays valid.
const REFORMATTED_NUMBER_PATTERN =
  /^(\d[.,]\d+E[+-]?\d+|\dE\+\d+|\d{4,}\.0|\d{8,}[.,]0+|\d{1,3}(,\d{3}){2,}|\d{1,3}(\.\d{3}){4})$/i;
const GTIN_LIST_PATTERN = /^\d{8,14}([\s,;/]+\d{8,14}){1,100}$/;
// A spreadsheet keeps 15 digits of a number.
const MAX_EXACT_INTEGER = 10 ** 15 - 1;
const FORMAT_ADVICE = 'Format the column as text and enter the value again';

function readIdentifierText(cell: Cell): string {
  if (cell instanceof Date) {
    throw new InvalidCell(`was stored as a date. ${FORMAT_ADVICE}`);
  }
  const isDamaged =
    typeof cell === 'number'
      ? !Number.isInteger(cell) || Math.abs(cell) > MAX_EXACT_INTEGER
      : REFORMATTED_NUMBER_PATTERN.test(cell);
  if (isDamaged) {
    throw new InvalidCell(
      `was reformatted as a number by a spreadsheet and may have lost digits. ${FORMAT_ADVICE}`,
    );
  }
  return String(cell);
}

function readIdentifierList(cell: Cell): string[] {
  return splitList(readIdentifierText(cell)).map(readIdentifierText);
}

export function parseCode(cell: Cell): string {
  return validateValue(productWireSchema.shape.code, readIdentifierText(cell));
}

export function parseLinkedCodes(cell: Cell): string[] {
  return validateValue(productWireSchema.shape.relatedIds, [
    ...new Set(readIdentifierList(cell)),
  ]);
}

export function parseBarcodes(cell: Cell): string[] {
  const barcodes = readIdentifierList(cell).flatMap(item =>
    GTIN_LIST_PATTERN.test(item) ? item.split(/\D+/) : item,
  );
  return validateValue(productWireSchema.shape.barcodes, barcodes);
}
