// read-excel-file reads a failed or uncalculated formula as empty, which would clear a field, and
// reads the cells shown as 00123 and 50% as 123 and 0.5. These cells are rewritten as text first.

const ERROR_CELL_PATTERN = /(<(?:\w+:)?c\s[^<>]*?\bt=)"e"/g;
const UNCALCULATED_CELL_PATTERN =
  /<c (r="\w+")(?: s="\d+")?(?: t="n")?><f[^<>]*>(?:[^<]*<\/f>)?(?:<v ?\/>|<v><\/v>)?<\/c>/g;
const STYLED_NUMBER_PATTERN =
  /<c (r="\w+") s="(\d+)"(?: t="n")?><v>([\d.E+-]+)<\/v><\/c>/gi;
const BUILT_IN_FORMAT_CODES = [
  ['9', '0%'],
  ['10', '0.00%'],
] as const;

export type NumberFormatter = Intl.NumberFormat | undefined;

function readAttribute(tag: string, name: string): string | undefined {
  return new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];
}

function createNumberFormatter(formatCode = ''): NumberFormatter {
  const options = {useGrouping: false, maximumFractionDigits: 10};
  if (/^0{2,21}$/.test(formatCode)) {
    return new Intl.NumberFormat('en', {
      ...options,
      minimumIntegerDigits: formatCode.length,
    });
  }
  return /^0(\.0+)?%$/.test(formatCode)
    ? new Intl.NumberFormat('en', {...options, style: 'percent'})
    : undefined;
}

/** Returns, by style index, a formatter for each zero-padded or percentage style. */
export function listNumberFormatters(stylesXml: string): NumberFormatter[] {
  const codesById = new Map<string | undefined, string | undefined>(
    BUILT_IN_FORMAT_CODES,
  );
  const [definitions = '', cellStyles = ''] = stylesXml.split(/<\/?cellXfs\b/);
  for (const tag of definitions.match(/<numFmt\s[^<>]*>/g) ?? []) {
    codesById.set(
      readAttribute(tag, 'numFmtId'),
      readAttribute(tag, 'formatCode'),
    );
  }
  return (cellStyles.match(/<xf\b[^<>]*>/g) ?? []).map(tag =>
    createNumberFormatter(codesById.get(readAttribute(tag, 'numFmtId'))),
  );
}

export function convertCellsToText(
  sheetXml: string,
  formatters: readonly NumberFormatter[],
): string {
  const xml = sheetXml
    .replace(ERROR_CELL_PATTERN, '$1"str"')
    .replace(UNCALCULATED_CELL_PATTERN, '<c $1 t="str"><v>#CALC!</v></c>');
  if (!formatters.some(Boolean)) {
    return xml;
  }
  return xml.replace(
    STYLED_NUMBER_PATTERN,
    (cell, address: string, styleIndex: string, value: string) => {
      const shownText = formatters[Number(styleIndex)]?.format(Number(value));
      return shownText ? `<c ${address} t="str"><v>${shownText}</v></c>` : cell;
    },
  );
}
