import type {Route} from '../http/route';
import {accountModule} from './account/module';
import {alertsModule} from './alerts/module';
import {auditModule} from './audit/module';
import {authModule} from './auth/module';
import {backupModule} from './backup/module';
import {basketModule} from './basket/module';
import {catalogueModule} from './catalogue/module';
import {categoriesModule} from './categories/module';
import {couriersModule} from './couriers/module';
import {devicesModule} from './devices/module';
import {exportsModule} from './exports/module';
import {healthModule} from './health/module';
import {mediaModule} from './media/module';
import {newsletterModule} from './newsletter/module';
import {notificationsModule} from './notifications/module';
import {offersModule} from './offers/module';
import {createOpenapiModule} from './openapi/module';
import {ordersModule} from './orders/module';
import {pricesModule} from './prices/module';
import {productImportModule} from './productImport/module';
import {productsModule} from './products/module';
import {rateLimitsModule} from './rateLimits/module';
import {retailerModule} from './retailer/module';
import type {ServerModule} from './serverModule';
import {storeImportModule} from './storeImport/module';
import {storesModule} from './stores/module';

// Routes match in this order, so import and export paths precede the `:id` paths beside them.
export const SERVER_MODULES: readonly ServerModule[] = [
  catalogueModule,
  healthModule,
  mediaModule,
  productImportModule,
  storeImportModule,
  exportsModule,
  productsModule,
  pricesModule,
  categoriesModule,
  storesModule,
  offersModule,
  newsletterModule,
  retailerModule,
  authModule,
  accountModule,
  backupModule,
  basketModule,
  ordersModule,
  couriersModule,
  devicesModule,
  alertsModule,
  notificationsModule,
  auditModule,
  rateLimitsModule,
  createOpenapiModule(listRoutes),
];

export function listRoutes(): Route[] {
  return SERVER_MODULES.flatMap(module => module.routes ?? []);
}
