import {isUtf8} from 'node:buffer';
import {readFile} from 'node:fs/promises';
import type {Category, ProductWire} from '@voltagora/domain';
import {formatCategoryPaths} from '../modules/spreadsheets/categoryPaths';
import {parseBoolean} from '../modules/spreadsheets/cellParsers';
import {
  joinPath,
  normalizeText,
  splitPath,
} from '../modules/spreadsheets/cellText';
import {parseNumber} from '../modules/spreadsheets/numbers';
import type {ApiClient} from './apiClient';
import {CliError} from './CliError';
import type {ValueParser} from './command';

export interface UploadedMedia {
  url: string;
  kind: 'image' | 'pdf';
}

export function parseDecimal(text: string): number {
  return parseNumber(text, null);
}

export function parseYesNo(text: string): boolean {
  return parseBoolean(text, null);
}

/** Converts `Out of stock` to `out_of_stock`. */
export function parseEnumValue(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

/** Makes the empty string clear the field. */
export function allowEmpty(parseValue: ValueParser): ValueParser {
  return (text, client) => (text === '' ? null : parseValue(text, client));
}

export function parsePair(text: string): [string, string] {
  const separatorIndex = text.indexOf('=');
  if (separatorIndex < 1) {
    throw new CliError('usage', `"${text}" must have the form name=value`);
  }
  return [
    text.slice(0, separatorIndex).trim(),
    text.slice(separatorIndex + 1).trim(),
  ];
}

export async function readTextFile(path: string): Promise<string> {
  const bytes = await readFile(path);
  if (!isUtf8(bytes)) {
    throw new CliError('usage', `${path} must be saved as UTF-8`);
  }
  return new TextDecoder().decode(bytes).replaceAll('\r\n', '\n');
}

export async function uploadMedia(
  path: string,
  client: ApiClient,
): Promise<UploadedMedia> {
  const response = await client.post<UploadedMedia>(
    '/admin/media',
    await readFile(path),
    {
      headers: {'Content-Type': 'application/octet-stream'},
    },
  );
  return response.data;
}

export async function resolveMediaUrl(
  pathOrUrl: string,
  client: ApiClient,
): Promise<string> {
  return /^https?:\/\//i.test(pathOrUrl)
    ? pathOrUrl
    : (await uploadMedia(pathOrUrl, client)).url;
}

export async function fetchProduct(
  code: string,
  client: ApiClient,
): Promise<ProductWire> {
  return (await client.get(`/admin/products/${encodeURIComponent(code)}`)).data;
}

export async function resolveProductId(
  code: string,
  client: ApiClient,
): Promise<string> {
  return (await fetchProduct(code, client)).id;
}

function findIdByName(
  namesById: ReadonlyMap<string, string>,
  idOrName: string,
  listName: string,
): string {
  const expectedName = normalizeText(idOrName).toLowerCase();
  const [id, ...otherIds] = namesById.has(idOrName)
    ? [idOrName]
    : [...namesById]
        .filter(
          ([, name]) => normalizeText(name).toLowerCase() === expectedName,
        )
        .map(([key]) => key);
  if (id === undefined) {
    throw new CliError('refused', `"${idOrName}" is not in "${listName} list"`);
  }
  if (otherIds.length > 0) {
    throw new CliError(
      'refused',
      `several ${listName} are named "${idOrName}"; give one of the ids ${[id, ...otherIds].join(', ')}`,
    );
  }
  return id;
}

export async function resolveCategoryId(
  idOrPath: string,
  client: ApiClient,
): Promise<string> {
  const {data} = await client.get<{categories: Category[]}>(
    '/admin/categories',
  );
  return findIdByName(
    formatCategoryPaths(data.categories),
    joinPath(splitPath(idOrPath)),
    'categories',
  );
}

export function createNameResolver(
  listName: 'couriers' | 'stores',
): ValueParser {
  return async (idOrName, client) => {
    const {data} = await client.get<
      Record<typeof listName, {id: string; name: string}[]>
    >(`/admin/${listName}`);
    return findIdByName(
      new Map(data[listName].map(({id, name}) => [id, name])),
      idOrName,
      listName,
    );
  };
}
