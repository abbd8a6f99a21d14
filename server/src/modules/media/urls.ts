import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';

// Uploaded media is stored as a path, so that PUBLIC_URL can change without rewriting rows.
export const MEDIA_PATH_PREFIX = '/media/';

/** Returns the path of `url` when it names uploaded media; any other URL is returned unchanged. */
export function toStoredUrl(url: string, publicUrl: string): string {
  return url.startsWith(publicUrl + MEDIA_PATH_PREFIX)
    ? url.slice(publicUrl.length)
    : url;
}

export function toAbsoluteUrl(storedUrl: string, publicUrl: string): string {
  return storedUrl.startsWith('/') ? publicUrl + storedUrl : storedUrl;
}

/** The SQL form of `toAbsoluteUrl`. */
export function selectAbsoluteUrl(
  storedUrl: SQLWrapper,
  publicUrl: string,
): SQL {
  return sql`case when starts_with(${storedUrl}, '/') then ${publicUrl} || ${storedUrl} else ${storedUrl} end`;
}
