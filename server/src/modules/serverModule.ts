import type {ServerContext} from '../context';
import type {Route} from '../http/route';
import type {Job} from '../jobs/job';

export interface CronItem {
  job: Job;
  /** A crontab expression in UTC. One instance runs each occurrence. */
  schedule: string;
}

/** What one area contributes to the server. */
export interface ServerModule {
  routes?: readonly Route[];
  jobs?: readonly Job[];
  cronItems?: readonly CronItem[];
  /** Runs every hour. */
  deleteExpiredRows?(context: ServerContext): Promise<void>;
}
