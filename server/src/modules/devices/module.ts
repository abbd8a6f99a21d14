import type {ServerModule} from '../serverModule';

export const devicesModule: ServerModule = {routes: []};
