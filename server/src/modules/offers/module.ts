import type {ServerModule} from '../serverModule';
import {offerRoutes} from './routes';

export const offersModule: ServerModule = {routes: offerRoutes};
