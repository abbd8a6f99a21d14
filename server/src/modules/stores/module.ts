import type {ServerModule} from '../serverModule';
import {storeRoutes} from './routes';

export const storesModule: ServerModule = {routes: storeRoutes};
