import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {ServerConfig} from './config';
import {createDatabase, createPool, type Database} from './db/database';
import {createLogger} from './logger';
import {createSmtpMailer, type Mailer} from './mail/mailer';
import type {RateLimit} from './modules/rateLimits/service';

/** The dependencies of every route handler, service and job. */
export interface ServerContext {
  config: ServerConfig;
  db: Database;
  pool: Pool;
  logger: Logger;
  mailer: Mailer;
  getNow(): Date;
  /** Returns the number of attempts that `limit` allows in one window. */
  getRateLimitPoints(limit: RateLimit): number;
}

export type ServerContextOptions = Pick<ServerContext, 'config'> &
  Partial<Omit<ServerContext, 'config' | 'db' | 'pool'>>;

/** Connects lazily. The caller ends `pool`. */
export function createServerContext({
  config,
  logger = createLogger(config.logLevel),
  mailer = createSmtpMailer(config),
  getNow = (): Date => new Date(),
  getRateLimitPoints = (limit): number => limit.points,
}: ServerContextOptions): ServerContext {
  const pool = createPool(config, logger);
  return {
    config,
    db: createDatabase(pool),
    pool,
    logger,
    mailer,
    getNow,
    getRateLimitPoints,
  };
}
