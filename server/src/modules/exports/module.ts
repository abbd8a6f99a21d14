import type {ServerModule} from '../serverModule';
import {exportRoutes} from './routes';

export const exportsModule: ServerModule = {routes: exportRoutes};
