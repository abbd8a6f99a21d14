import type {z} from 'zod';
import type {ServerContext} from '../context';
import type {Customer} from '../modules/auth/accessToken';
import type {ContentReply, FileReply, JsonReply} from './replies';

export type RouteAuth = 'none' | 'customer' | 'optionalCustomer' | 'admin';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export interface RawBodyOptions {
  maxBytes: number;
  /** The documented media types. The handler decides what it accepts. */
  contentTypes: readonly string[];
}

/** The declared inputs and outputs of a route. */
export interface RouteContract {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An Express path such as `/orders/:id`. */
  path: string;
  summary: string;
  auth: RouteAuth;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Keys are lower-case header names. */
  headers?: z.ZodObject;
  /** A JSON body that is validated before the handler runs. */
  body?: z.ZodType;
  /** A JSON body that is read and validated when the handler calls `readBody`. */
  deferredBody?: z.ZodType;
  /** A body that the handler receives as bytes. */
  rawBody?: RawBodyOptions;
  /** The JSON response. The handler returns this schema's input, which is the wire format. */
  response?: z.ZodType;
  /** The media type of a response that is not JSON. */
  responseContentType?: string;
  /** The success status; see `getSuccessStatus` for the default. */
  status?: number;
}

export interface RouteRequest<
  Auth = RouteAuth,
  Params = z.ZodType,
  Query = z.ZodType,
  Headers = z.ZodType,
  Body = z.ZodType,
  DeferredBody = z.ZodType,
> {
  context: ServerContext;
  customer: Auth extends 'customer'
    ? Customer
    : Auth extends 'optionalCustomer'
      ? Customer | null
      : null;
  params: Parsed<Params>;
  query: Parsed<Query>;
  headers: Parsed<Headers>;
  body: Parsed<Body>;
  /** Empty unless the route declares `rawBody`. */
  rawBody: Buffer;
  readBody(): Promise<Parsed<DeferredBody>>;
  /** For rate limits only; never log or store it. */
  clientAddress: string;
}

export interface Route extends RouteContract {
  handle(request: RouteRequest): Promise<unknown>;
}

type RouteResult<Response> =
  | ContentReply
  | FileReply
  | (Response extends z.ZodType
      ? z.input<Response> | JsonReply<z.input<Response>>
      : void);

/** Infers the argument and result types of `handle` from the route's schemas. */
export function defineRoute<
  Auth extends RouteAuth,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Headers extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
  DeferredBody extends z.ZodType | undefined = undefined,
  Response extends z.ZodType | undefined = undefined,
>(
  route: RouteContract & {
    auth: Auth;
    params?: Params;
    query?: Query;
    headers?: Headers;
    body?: Body;
    deferredBody?: DeferredBody;
    response?: Response;
    handle(
      request: NoInfer<
        RouteRequest<Auth, Params, Query, Headers, Body, DeferredBody>
      >,
    ): Promise<NoInfer<RouteResult<Response>>>;
  },
): Route {
  return route as Route;
}

export function getSuccessStatus(route: RouteContract): number {
  return (
    route.status ?? (route.response || route.responseContentType ? 200 : 204)
  );
}
