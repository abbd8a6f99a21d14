import {strFromU8, unzipSync, zipSync} from 'fflate';
import {createLimitError} from './errors';
import {MAX_UNPACKED_BYTES} from './limits';
import {convertCellsToText, listNumberFormatters} from './xlsxCells';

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

/**
 * Returns an uncompressed copy of the XML parts of `archive`. No part is unpacked past its declared
 * size, so the copy is within MAX_UNPACKED_BYTES even when `archive` understates its sizes.
 */
export function repackWorkbook(archive: Uint8Array): Uint8Array {
  assertUnpackedSize(archive);
  const parts = unzipSync(archive, {filter: ({name}) => isXmlPart(name)});
  const formatters = listNumberFormatters(
    strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()),
  );
  for (const [name, part] of Object.entries(parts)) {
    if (name.includes('worksheets/')) {
      parts[name] = convertCellsToText(
        Buffer.from(part.buffer, part.byteOffset, part.length),
        formatters,
      );
    }
  }
  return zipSync(parts, {level: 0});
}
