import type {ServerModule} from '../serverModule';
import {alertRoutes} from './routes';

export const alertsModule: ServerModule = {routes: alertRoutes};
