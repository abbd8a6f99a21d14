import type {ServerModule} from '../serverModule';
import {newsletterRoutes} from './routes';

export const newsletterModule: ServerModule = {routes: newsletterRoutes};
