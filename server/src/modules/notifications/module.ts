import type {ServerModule} from '../serverModule';
import {notificationRoutes} from './routes';
import {deleteOldMessages} from './service';

export const notificationsModule: ServerModule = {
  routes: notificationRoutes,
  deleteExpiredRows: deleteOldMessages,
};
