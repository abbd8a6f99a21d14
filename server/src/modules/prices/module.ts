import type {ServerModule} from '../serverModule';

export const pricesModule: ServerModule = {routes: []};
