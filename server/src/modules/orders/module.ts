import type {ServerModule} from '../serverModule';
import {adminOrderRoutes} from './adminRoutes';
import {sendOrderMailJob} from './orderMail';
import {orderRoutes} from './routes';

export const ordersModule: ServerModule = {
  routes: [...orderRoutes, ...adminOrderRoutes],
  jobs: [sendOrderMailJob],
};
