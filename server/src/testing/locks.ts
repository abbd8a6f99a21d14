import type {ServerContext} from '../context';

/** Returns the number of sessions in the context's database that wait for a lock. */
export async function countLockWaiters({pool}: ServerContext): Promise<number> {
  const {rows} = await pool.query(`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);
  return rows.length;
}
