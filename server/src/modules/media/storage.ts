import {createHash, randomUUID} from 'node:crypto';
import {mkdir, rename, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {formatImageFileName, type ImageSize} from '@voltagora/domain';
import {fileTypeFromBuffer} from 'file-type';
import sharp from 'sharp';
import {ApiError, createValidationError} from '../../http/ApiError';
import {MEDIA_PATH_PREFIX} from './urls';

const PDF_TYPE = 'application/pdf';
export const MEDIA_TYPES = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/avif',
  'image/gif',
  'image/tiff',
  PDF_TYPE,
];
const HASH_LENGTH = 20;
const MAX_IMAGE_PIXEL_COUNT = 100_000_000;
const MAX_EDGE_PIXELS: Record<ImageSize, number> = {list: 480, detail: 1600};

export interface StoredMedia {
  /** Starts with `/media/`. For an image it names the detail size. */
  path: string;
  kind: 'image' | 'pdf';
}

/** Renames a complete file into place, since a cache would keep a partial one for a year. */
async function writeFileAtomically(
  directory: string,
  fileName: string,
  content: Buffer,
): Promise<void> {
  const temporaryPath = join(directory, `.${randomUUID()}.tmp`);
  await mkdir(directory, {recursive: true});
  try {
    await writeFile(temporaryPath, content);
    await rename(temporaryPath, join(directory, fileName));
  } finally {
    await rm(temporaryPath, {force: true});
  }
}

/** Applies the EXIF orientation, drops other metadata and keeps transparency. */
async function resizeImage(content: Buffer, size: ImageSize): Promise<Buffer> {
  const edgePixels = MAX_EDGE_PIXELS[size];
  try {
    return await sharp(content, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_IMAGE_PIXEL_COUNT,
    })
      .resize(edgePixels, edgePixels, {fit: 'inside', withoutEnlargement: true})
      .webp({quality: 85})
      .toBuffer();
  } catch (error) {
    throw createValidationError([
      {field: 'body', message: `the image cannot be decoded: ${String(error)}`},
    ]);
  }
}

/** Stores an image or a PDF, as detected from `content`, under a name derived from its hash. */
export async function storeMedia(
  directory: string,
  content: Buffer,
): Promise<StoredMedia> {
  const mediaType = (await fileTypeFromBuffer(content))?.mime ?? 'unknown';
  if (!MEDIA_TYPES.includes(mediaType)) {
    throw new ApiError(
      'unsupported_media_type',
      `the file type must be one of ${MEDIA_TYPES.join(', ')}, detected ${mediaType}`,
    );
  }
  const hash = createHash('sha256')
    .update(content)
    .digest('hex')
    .slice(0, HASH_LENGTH);
  if (mediaType === PDF_TYPE) {
    await writeFileAtomically(directory, `${hash}.pdf`, content);
    return {path: `${MEDIA_PATH_PREFIX}${hash}.pdf`, kind: 'pdf'};
  }
  await Promise.all(
    (['list', 'detail'] as const).map(async size =>
      writeFileAtomically(
        directory,
        formatImageFileName(hash, size),
        await resizeImage(content, size),
      ),
    ),
  );
  return {
    path: MEDIA_PATH_PREFIX + formatImageFileName(hash, 'detail'),
    kind: 'image',
  };
}
