import {createHash} from 'node:crypto';
import {
  formatImageFileName,
  type ImageSize,
  type Product,
} from '@voltagora/domain';
import {MEDIA_PATH_PREFIX} from '../../../server/src/modules/media/urls';

// A file is named after its source and not, like an upload, after its bytes. Its URL is then
// known without rendering it, and does not depend on the version of the encoder.
function hashSource(source: string): string {
  return createHash('sha256').update(source).digest('hex').slice(0, 32);
}

export function getImageUrl(svg: string, size: ImageSize = 'detail'): string {
  return MEDIA_PATH_PREFIX + formatImageFileName(hashSource(svg), size);
}

export function getDatasheetUrl({
  code,
  name,
  specs,
}: Pick<Product, 'code' | 'name' | 'specs'>): string {
  return `${MEDIA_PATH_PREFIX}${hashSource(JSON.stringify([code, name, specs]))}.pdf`;
}
