import type {ServerModule} from '../serverModule';
import {productRoutes} from './routes';

export const productsModule: ServerModule = {routes: productRoutes};
