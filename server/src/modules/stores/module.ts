import type {ServerModule} from '../serverModule';

export const storesModule: ServerModule = {routes: []};
