import type {ServerModule} from '../serverModule';

export const categoriesModule: ServerModule = {routes: []};
