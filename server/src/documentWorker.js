// A worker thread does not inherit the TypeScript loader of the process that runs the source.
import {register} from 'tsx/esm/api';

register();
export const {renderOrderDocument} =
  await import('./modules/orders/document/renderDocument.ts');
