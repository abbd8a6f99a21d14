import {z} from 'zod';
import {defineRoute, type Route} from '../../http/route';
import type {ServerModule} from '../serverModule';
import {buildOpenapiDocument} from './document';

/** `listRoutes` is a parameter because the registry imports this module. */
export function createOpenapiModule(listRoutes: () => Route[]): ServerModule {
  let document: object | undefined;
  return {
    routes: [
      defineRoute({
        method: 'get',
        path: '/openapi.json',
        summary: 'Get this OpenAPI document',
        auth: 'none',
        response: z.looseObject({}),
        handle: async ({context}) => ({
          ...(document ??= buildOpenapiDocument(listRoutes())),
          servers: [{url: context.config.publicUrl}],
        }),
      }),
    ],
  };
}
