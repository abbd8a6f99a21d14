import type {ServerModule} from '../serverModule';
import {basketRoutes} from './routes';

export const basketModule: ServerModule = {routes: basketRoutes};
