import type {ServerModule} from '../serverModule';
import {accountRoutes} from './routes';

export const accountModule: ServerModule = {routes: accountRoutes};
