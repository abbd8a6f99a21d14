import type {ServerModule} from '../serverModule';

export const backupModule: ServerModule = {routes: []};
