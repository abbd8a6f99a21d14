import {createHash} from 'node:crypto';
import {formatImageFileName, type ImageSize} from '@voltagora/domain';
import {MEDIA_PATH_PREFIX} from '../../../server/src/modules/media/urls';

// A file is named after its key and not, like an upload, after its bytes. Files written again
// by another version of the encoder therefore still match the URLs in a seeded database.
function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('hex').slice(0, 32);
}

export interface DemoImage {
  key: string;
  createSvg(): string;
}

export function getImageUrl(
  {key}: DemoImage,
  size: ImageSize = 'detail',
): string {
  return MEDIA_PATH_PREFIX + formatImageFileName(hashKey(key), size);
}

export function getDatasheetUrl(productCode: string): string {
  return `${MEDIA_PATH_PREFIX}${hashKey(productCode)}.pdf`;
}
