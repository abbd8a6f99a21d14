import {isUtf8} from 'node:buffer';
import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';
import {createFileError} from './errors';
import {MAX_HEADER_ROW_NUMBER} from './limits';
import type {HeaderPredicate, Sheet} from './sheet';

const MAX_HEADER_LINE_LENGTH = 250_000;

function decodeText(bytes: Uint8Array, charset: string): string {
  const text = legacyHookDecode(bytes, charset);
  // Valid UTF-8 can itself hold U+FFFD. UTF-16 without a BOM decodes to alternating NULs.
  if ((text.includes('\ufffd') && !isUtf8(bytes)) || /^.?\0/s.test(text)) {
    throw createFileError(
      `is not valid ${charset} text, and its encoding cannot be determined from its bytes. ` +
        'Save it as CSV UTF-8 or XLSX, or name the encoding with charset (--encoding in the CLI), ' +
        'such as windows-1253 for Greek or windows-1252 for Western European text',
    );
  }
  return text;
}

/** Returns null when no line satisfies `isHeader`. */
export function openCsvSheet(
  bytes: Uint8Array,
  charset: string,
  isHeader: HeaderPredicate,
): Sheet | null {
  // A spreadsheet does not show or count a `sep=` line.
  const text = decodeText(bytes, charset)
    .replace(/\r\n?/g, '\n')
    .replace(/^sep=.\n/i, '');
  // The header alone decides the delimiter, since title rows and decimal commas outvote it.
  const headerLine = text
    .split('\n', MAX_HEADER_ROW_NUMBER)
    .map(line =>
      Papa.parse<string[]>(line.slice(0, MAX_HEADER_LINE_LENGTH), {
        delimitersToGuess: [';', '\t', ','],
      }),
    )
    .find(line => line.data.some(isHeader));
  if (!headerLine) {
    return null;
  }
  return {
    isDelimited: true,
    visitRows(visit) {
      let rowNumber = 0;
      Papa.parse<string[]>(text, {
        delimiter: headerLine.meta.delimiter,
        newline: '\n',
        // Fast mode first splits the whole text into an array of lines.
        fastMode: false,
        step({data, errors}) {
          rowNumber += 1;
          if (errors.length > 0) {
            throw createFileError(
              `row ${rowNumber} has an unclosed or misplaced quote, so the rows after it cannot be separated. ` +
                'Enclose the whole cell in quotes and double each quote inside it',
            );
          }
          visit(data, rowNumber);
        },
      });
    },
  };
}
