import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {createApp} from './app';
import type {ServerConfig} from './config';
import {
  createServerContext,
  type ServerContext,
  type ServerContextOptions,
} from './context';
import {migrateDatabase} from './db/migrate';
import {startJobWorker} from './jobs/worker';
import {createLogger} from './logger';
import {startSocketDelivery} from './modules/notifications/socketDelivery';
import {SERVER_MODULES} from './modules/registry';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;
// Above the 60 s idle timeout of common load balancers, so that they close a connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface ServerOptions extends Omit<ServerContextOptions, 'config'> {
  /** Without `publicUrl`, the listening address is used; with port 0 it is not known earlier. */
  config: Omit<ServerConfig, 'publicUrl'> & {publicUrl?: string};
}

export interface RunningServer {
  url: string;
  context: ServerContext;
  /** Lets running requests and jobs finish, then closes every connection. Idempotent. */
  close(): Promise<void>;
}

function getListeningUrl(httpServer: Server): string {
  const {address, family, port} = httpServer.address() as AddressInfo;
  const host = family === 'IPv6' ? `[${address}]` : address;
  return `http://${['0.0.0.0', '[::]'].includes(host) ? '127.0.0.1' : host}:${port}`;
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  // close() ends only the connections that are idle at the time of the call.
  const idleTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const timeout = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeout);
}

/** Migrates the database, then serves the API and runs the job worker. */
export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const {config, logger = createLogger(config.logLevel)} = options;
  await migrateDatabase(config.databaseUrl, logger);

  const httpServer = createServer({keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS});
  await once(httpServer.listen(config.port, config.host), 'listening');
  const url = getListeningUrl(httpServer);
  const context = createServerContext({
    ...options,
    logger,
    config: {...config, publicUrl: config.publicUrl ?? url},
  });
  httpServer.on('request', createApp(context));
  const stopSocketDelivery = startSocketDelivery(context, httpServer);
  const stopJobWorker = startJobWorker(context, SERVER_MODULES);

  async function stopServices(): Promise<void> {
    await Promise.all([
      closeHttpServer(httpServer),
      stopSocketDelivery(),
      stopJobWorker(),
    ]);
    context.mailer.close?.();
    await context.pool.end();
  }

  let shutdown: Promise<void> | undefined;
  return {url, context, close: () => (shutdown ??= stopServices())};
}
