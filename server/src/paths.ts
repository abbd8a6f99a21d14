import {fileURLToPath} from 'node:url';

// Resolves to the same directory from src/ and from the bundle in dist/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);

// In src/ each of these files loads a TypeScript worker; in dist/ it is that worker's bundle.
export const IMPORT_WORKER_URL = new URL('./importWorker.js', import.meta.url);
export const DOCUMENT_WORKER_URL = new URL(
  './documentWorker.js',
  import.meta.url,
);
