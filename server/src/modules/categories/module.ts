import type {ServerModule} from '../serverModule';
import {categoryRoutes} from './routes';

export const categoriesModule: ServerModule = {routes: categoryRoutes};
