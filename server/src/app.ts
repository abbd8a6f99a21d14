import compression from 'compression';
import express, {type Express} from 'express';
import helmet from 'helmet';
import type {ServerContext} from './context';
import {ApiError} from './http/ApiError';
import {createRouter} from './http/router';
import {createErrorHandler} from './middleware/errorHandler';
import {createRequestLogger} from './middleware/requestLogger';
import {listRoutes} from './modules/registry';

export function createApp(context: ServerContext): Express {
  return express()
    .set('trust proxy', context.config.trustProxy)
    .set('etag', false)
    .use(createRequestLogger(context.logger))
    .use(helmet())
    .use(compression())
    .use((_request, response, next) => {
      // Routes that serve immutable files override this.
      response.set('Cache-Control', 'no-store');
      next();
    })
    .use(createRouter(context, listRoutes()))
    .use(() => {
      throw new ApiError('not_found', 'no route matches the method and path');
    })
    .use(createErrorHandler(context.logger));
}
