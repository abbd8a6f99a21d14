import type {ServerModule} from '../serverModule';

export const newsletterModule: ServerModule = {routes: []};
