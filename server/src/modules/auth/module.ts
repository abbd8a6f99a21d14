import type {ServerModule} from '../serverModule';
import {deleteExpiredResetCodes, sendResetCodeJob} from './passwordReset';
import {authRoutes} from './routes';
import {deleteExpiredSessions} from './sessions';

export const authModule: ServerModule = {
  routes: authRoutes,
  jobs: [sendResetCodeJob],
  async deleteExpiredRows(context) {
    await deleteExpiredSessions(context);
    await deleteExpiredResetCodes(context);
  },
};
