import type {ServerModule} from '../serverModule';

export const couriersModule: ServerModule = {routes: []};
