import {fileURLToPath} from 'node:url';

// Resolves to the same directory from src/ and from the bundle in dist/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);
