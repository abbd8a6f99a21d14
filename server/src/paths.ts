import {fileURLToPath} from 'node:url';

// Resolves to the same directory from src/ and from the bundle in dist/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);

// In src/ this file loads the TypeScript worker; in dist/ it is that worker's bundle.
export const IMPORT_WORKER_URL = new URL('./importWorker.js', import.meta.url);
