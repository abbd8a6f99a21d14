import {STATUS_CODES} from 'node:http';
import {
  errorResponseSchema,
  HTTP_STATUS_BY_ERROR_CODE,
} from '@voltagora/domain';
import {z} from 'zod';
import manifest from '../../../package.json' with {type: 'json'};
import {
  getSuccessStatus,
  type RouteAuth,
  type RouteContract,
} from '../../http/route';

const SECURITY_BY_AUTH: Record<RouteAuth, object[]> = {
  none: [],
  customer: [{accessToken: []}],
  optionalCustomer: [{}, {accessToken: []}],
  admin: [{adminKey: []}],
};

/** The input of a schema is the wire format, in a response as in a request. */
function convertSchema(schema: z.ZodType): z.core.JSONSchema.BaseSchema {
  const {$schema, ...jsonSchema} = z.toJSONSchema(schema, {io: 'input'});
  return jsonSchema;
}

function describeJsonContent(schema: z.ZodType): object {
  return {'application/json': {schema: convertSchema(schema)}};
}

function describeParameters(
  location: 'path' | 'query' | 'header',
  objectSchema: z.ZodObject = z.object(),
): object[] {
  const {properties = {}, required = []} = convertSchema(objectSchema);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

function describeRequestBody({
  body,
  deferredBody,
  rawBody,
}: RouteContract): object | undefined {
  const schema = body ?? deferredBody;
  const content = schema
    ? describeJsonContent(schema)
    : rawBody &&
      Object.fromEntries(rawBody.contentTypes.map(type => [type, {}]));
  return (
    content && {
      required: true,
      description: rawBody && `The file, of at most ${rawBody.maxBytes} bytes`,
      content,
    }
  );
}

function describeResponses(route: RouteContract): object {
  const {response, responseContentType} = route;
  const status = getSuccessStatus(route);
  return {
    [status]: {
      description: STATUS_CODES[status],
      content: response
        ? describeJsonContent(response)
        : responseContentType && {[responseContentType]: {}},
    },
    default: {$ref: '#/components/responses/Error'},
  };
}

function describeOperation(route: RouteContract): object {
  const {method, path, auth} = route;
  return {
    operationId:
      method +
      path
        .replaceAll(':', 'by/')
        .replace(/\W+(\w)/g, (_match, letter: string) => letter.toUpperCase()),
    summary: route.summary,
    tags: [
      path
        .split('/')
        .slice(1, auth === 'admin' ? 3 : 2)
        .join(' '),
    ],
    security: SECURITY_BY_AUTH[auth],
    parameters: [
      ...describeParameters('path', route.params),
      ...describeParameters('query', route.query),
      ...describeParameters('header', route.headers),
    ],
    requestBody: describeRequestBody(route),
    responses: describeResponses(route),
  };
}

export function buildOpenapiDocument(routes: readonly RouteContract[]): object {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {...paths[path], [route.method]: describeOperation(route)};
  }
  const errorCodes = Object.entries(HTTP_STATUS_BY_ERROR_CODE).map(
    ([code, status]) => `${status} ${code}`,
  );
  return {
    openapi: '3.1.0',
    info: {
      title: 'Voltagora API',
      version: manifest.version,
      description:
        'Amounts are in EUR, include VAT and have at most 2 decimals.',
    },
    paths,
    components: {
      securitySchemes: {
        accessToken: {
          type: 'http',
          scheme: 'bearer',
          description: 'The accessToken of POST /auth/login',
        },
        adminKey: {
          type: 'http',
          scheme: 'bearer',
          description: "The server's ADMIN_API_KEY",
        },
      },
      responses: {
        Error: {
          description: `One of: ${errorCodes.join(', ')}`,
          content: describeJsonContent(errorResponseSchema),
        },
      },
    },
  };
}
