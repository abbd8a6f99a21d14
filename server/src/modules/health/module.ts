import type {ServerModule} from '../serverModule';
import {healthRoutes} from './routes';

export const healthModule: ServerModule = {routes: healthRoutes};
