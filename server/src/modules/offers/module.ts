import type {ServerModule} from '../serverModule';

export const offersModule: ServerModule = {routes: []};
