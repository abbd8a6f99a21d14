import type {RequestHandler} from 'express';
import type {Logger} from 'pino';

/** Logs the route template and never the URL, headers, body or address of a request. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('close', () =>
      logger.info(
        {
          method: request.method,
          route: response.locals.routePath ?? null,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startMs),
        },
        response.writableFinished ? 'request completed' : 'request aborted',
      ),
    );
    next();
  };
}
