import {Router, type Request, type Response} from 'express';
import type {z} from 'zod';
import type {ServerContext} from '../context';
import {authenticateRequest} from '../middleware/authentication';
import {runAudited} from '../modules/audit/service';
import {getClientAddress} from './clientAddress';
import {sendReply} from './replies';
import {readJsonBody, readRawBody} from './requestBody';
import {getSuccessStatus, type Route, type RouteRequest} from './route';
import {parseInput} from './validation';

/** Authenticates before it reads the body, so that a refused client cannot fill memory. */
async function parseRequest(
  context: ServerContext,
  route: Route,
  request: Request,
  response: Response,
): Promise<RouteRequest> {
  async function parseBody(schema: z.ZodType | undefined): Promise<unknown> {
    return (
      schema &&
      parseInput(schema, await readJsonBody(request, response), 'body')
    );
  }

  const customer = await authenticateRequest(context, route.auth, request);
  return {
    context,
    customer,
    clientAddress: getClientAddress(request),
    params: route.params && parseInput(route.params, request.params, 'path'),
    query: route.query && parseInput(route.query, request.query, 'query'),
    headers:
      route.headers && parseInput(route.headers, request.headers, 'headers'),
    body: await parseBody(route.body),
    rawBody: route.rawBody
      ? await readRawBody(request, response, route.rawBody.maxBytes)
      : Buffer.alloc(0),
    readBody: () => parseBody(route.deferredBody),
  };
}

export function createRouter(
  context: ServerContext,
  routes: readonly Route[],
): Router {
  const router = Router();
  for (const route of routes) {
    const isAudited = route.auth === 'admin' && route.method !== 'get';
    router[route.method](route.path, async (request, response) => {
      response.locals.routePath = route.path;
      const input = await parseRequest(context, route, request, response);
      const reply = isAudited
        ? await runAudited(context, request, () => route.handle(input))
        : await route.handle(input);
      await sendReply(response.status(getSuccessStatus(route)), reply);
    });
  }
  return router;
}
