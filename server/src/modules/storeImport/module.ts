import type {ServerModule} from '../serverModule';

export const storeImportModule: ServerModule = {routes: []};
