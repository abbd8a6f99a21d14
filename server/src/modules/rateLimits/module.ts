import type {ServerModule} from '../serverModule';
import {deleteExpiredRateLimits} from './service';

export const rateLimitsModule: ServerModule = {
  deleteExpiredRows: deleteExpiredRateLimits,
};
