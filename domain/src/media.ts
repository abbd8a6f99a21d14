export type ImageSize = 'list' | 'detail';

const DETAIL_IMAGE_PATTERN = /(\/media\/)([0-9a-f]+)-detail\.webp$/;

/** Returns the file name under `/media/` of one size of the uploaded image with hex digest `hash`. */
export function formatImageFileName(hash: string, size: ImageSize): string {
  return `${hash}-${size}.webp`;
}

/** Returns the `size` variant of an uploaded image's `url`; any other URL is returned unchanged. */
export function getImageVariantUrl(url: string, size: ImageSize): string {
  return url.replace(
    DETAIL_IMAGE_PATTERN,
    (_match, directory: string, hash: string) =>
      directory + formatImageFileName(hash, size),
  );
}
