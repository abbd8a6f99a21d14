// A worker thread does not inherit the TypeScript loader of the process that runs the source.
import {register} from 'tsx/esm/api';

register();
await import('./modules/spreadsheets/workerMain.ts');
