import type {ServerModule} from '../serverModule';

export const alertsModule: ServerModule = {routes: []};
