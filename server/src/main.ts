import {ConfigError, parseConfig} from './config';
import {isDatabaseUnavailable} from './db/errors';
import {startServer} from './server';

function describeStartupError(error: unknown): unknown {
  if (error instanceof ConfigError) {
    return error.message;
  }
  return isDatabaseUnavailable(error)
    ? `Cannot connect to the database of DATABASE_URL: ${String(error)}`
    : error;
}

try {
  const server = await startServer({config: parseConfig(process.env)});
  const {logger} = server.context;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // The handler stays installed, since npm forwards a signal that the process group also received.
    process.on(signal, () => {
      logger.info({signal}, 'server stopping');
      void server.close().then(() => logger.info('server stopped'));
    });
  }
  logger.info({url: server.url}, 'server listening');
} catch (error) {
  console.error(describeStartupError(error));
  process.exit(1);
}
