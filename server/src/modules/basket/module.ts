import type {ServerModule} from '../serverModule';

export const basketModule: ServerModule = {routes: []};
