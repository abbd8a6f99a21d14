import type {ServerModule} from '../serverModule';

export const authModule: ServerModule = {routes: []};
