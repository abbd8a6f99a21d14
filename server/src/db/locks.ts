/** Keys of PostgreSQL advisory locks, which are scoped to one database. */
export const ADVISORY_LOCK_KEYS = {
  migration: 1,
  catalogueWrite: 2,
  alertEvaluation: 3,
  jobWorker: 4,
  accountAlerts: 5,
} as const;
