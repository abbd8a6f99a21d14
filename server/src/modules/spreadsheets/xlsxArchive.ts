import {unzipSync, zipSync} from 'fflate';
import {createLimitError} from './errors';
import {MAX_UNPACKED_BYTES} from './limits';

const ERROR_CELL_PATTERN = /(<(?:\w+:)?c\s[^<>]*?\bt=)"e"/g;
const UNCALCULATED_CELL_PATTERN =
  /<c (r="\w+")(?: s="\d+")?(?: t="n")?><f[^<>]*>(?:[^<]*<\/f>)?(?:<v ?\/>|<v><\/v>)?<\/c>/g;

function isXmlPart(name: string): boolean {
  return /\.(xml|rels)$/.test(name);
}

function assertUnpackedSize(archive: Uint8Array): void {
  let byteCount = 0;
  unzipSync(archive, {
    filter({name, size, originalSize}) {
      byteCount += isXmlPart(name) ? Math.max(size, originalSize) : 0;
      return false;
    },
  });
  if (byteCount > MAX_UNPACKED_BYTES) {
    throw createLimitError(MAX_UNPACKED_BYTES, 'unpacked bytes');
  }
}

/** read-excel-file reports a failed or uncalculated formula as empty, which would clear a field. */
function convertErrorCellsToText(
  part: Uint8Array<ArrayBuffer>,
): Uint8Array<ArrayBuffer> {
  const xml = Buffer.from(part.buffer, part.byteOffset, part.length);
  if (!xml.includes('t="e"') && !xml.includes('</f>')) {
    return part;
  }
  return Buffer.from(
    xml
      .toString('latin1')
      .replace(ERROR_CELL_PATTERN, '$1"str"')
      .replace(UNCALCULATED_CELL_PATTERN, '<c $1 t="str"><v>#CALC!</v></c>'),
    'latin1',
  );
}

/**
 * Returns an uncompressed copy of the XML parts of `archive`. No part is unpacked past its declared
 * size, so the copy is within MAX_UNPACKED_BYTES even when `archive` understates its sizes.
 */
export function repackWorkbook(archive: Uint8Array): Uint8Array {
  assertUnpackedSize(archive);
  const parts = unzipSync(archive, {filter: ({name}) => isXmlPart(name)});
  for (const [name, part] of Object.entries(parts)) {
    if (name.includes('worksheets/')) {
      parts[name] = convertErrorCellsToText(part);
    }
  }
  return zipSync(parts, {level: 0});
}
