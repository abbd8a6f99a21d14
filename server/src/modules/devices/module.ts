import type {ServerModule} from '../serverModule';
import {deviceRoutes} from './routes';
import {deleteUnusedDevices} from './service';

export const devicesModule: ServerModule = {
  routes: deviceRoutes,
  deleteExpiredRows: deleteUnusedDevices,
};
