import type {ServerModule} from '../serverModule';
import {retailerRoutes} from './routes';

export const retailerModule: ServerModule = {routes: retailerRoutes};
