/** Text that an export prefixes with an apostrophe. It includes escaped text, so escaping is reversible. */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r\n]/;

const UNNORMALIZED_CHARACTER_PATTERN = /[^\n -~]/;

/** Removes differences that a reader cannot see: composition, no-break spaces and line ends. */
export function normalizeText(text: string): string {
  return (
    UNNORMALIZED_CHARACTER_PATTERN.test(text)
      ? text
          .replace(/[\u200b\ufeff]/g, '')
          .replace(/[\u00a0\u202f]/g, ' ')
          .replace(/\r\n?/g, '\n')
          .normalize()
      : text
  ).trim();
}

/** Returns the letters and digits of `text`, in lower case and without accents. */
export function toKeyword(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase()
    .toLowerCase();
}

/** Undoes the ways in which a file marks `rawText` as text: `'=1`, `="007"` and a quote after a space. */
export function unescapeCellText(rawText: string): string {
  const text = normalizeText(rawText);
  if (text.startsWith("'") && FORMULA_PATTERN.test(text)) {
    return text.slice(1);
  }
  return text.endsWith('"') && /^(=| +)"([^"]|""){0,2000}" *$/.test(rawText)
    ? text
        .slice(text.indexOf('"') + 1, -1)
        .replaceAll('""', '"')
        .trim()
    : text;
}

export function joinList(items: readonly string[]): string {
  // The space keeps a final backslash from escaping the separator after it.
  return items
    .map(item => item.replaceAll('|', '\\|').replace(/\\$/, '\\ '))
    .join('|');
}

export function splitList(text: string): string[] {
  return text
    .split(/(?<!\\)\|/)
    .map(item => item.replaceAll('\\|', '|').trim())
    .filter(item => item !== '');
}

export function joinPath(names: readonly string[]): string {
  return names.map(name => name.replaceAll('>', '\\>')).join(' > ');
}

/** The spaces around `>` are optional, but the sign in `TVs >55"` is part of the name. */
export function splitPath(text: string): string[] {
  return text
    .split(/(?<![\\\s(])>|(?<!\\)>(?![\d=])/)
    .map(name => name.replaceAll('\\>', '>').trim());
}
