import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/e2e');
export const SCREENSHOT_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  '.cache/screenshots',
);
