import type {ServerModule} from '../serverModule';
import {backupRoutes} from './routes';

export const backupModule: ServerModule = {routes: backupRoutes};
