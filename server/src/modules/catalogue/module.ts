import type {ServerModule} from '../serverModule';
import {catalogueRoutes} from './routes';
import {catalogueScheduleJob} from './schedule';

export const catalogueModule: ServerModule = {
  routes: catalogueRoutes,
  cronItems: [{job: catalogueScheduleJob, schedule: '* * * * *'}],
};
