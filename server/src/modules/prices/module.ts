import type {ServerModule} from '../serverModule';
import {priceRoutes} from './routes';

export const pricesModule: ServerModule = {routes: priceRoutes};
