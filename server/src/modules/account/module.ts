import type {ServerModule} from '../serverModule';

export const accountModule: ServerModule = {routes: []};
