import type {ServerModule} from '../serverModule';

export const notificationsModule: ServerModule = {routes: []};
