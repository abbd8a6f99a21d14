import type {ServerModule} from '../serverModule';
import {courierRoutes} from './routes';

export const couriersModule: ServerModule = {routes: courierRoutes};
