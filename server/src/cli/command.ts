import type {ApiClient} from './apiClient';

/** Converts command-line text to the value of a request field. Throws a CliError. */
export type ValueParser = (text: string, client: ApiClient) => unknown;

export interface Parameter {
  /** `<name>` for an argument; `--flag` or `--flag <value>` for an option. */
  syntax: string;
  description: string;
  /** The request field. `id` fills the route's `:id`. */
  field: string;
  parseValue?: ValueParser;
  /** The option can be given several times; the field is the list of its values that are not empty. */
  isRepeatable?: boolean;
}

export interface CommandRequest {
  client: ApiClient;
  method: string;
  url: string;
  fields: Record<string, unknown>;
}

export interface CommandSpec<Result = object> {
  name: string;
  description: string;
  /** The method and path of the route, such as `GET /admin/orders/:id`. */
  route: `${string} /${string}`;
  parameters?: readonly Parameter[];
  /** The fields whose options must be given. */
  requiredFields?: readonly string[];
  /** Defaults to `sendRequest`. */
  run?(request: CommandRequest): Promise<Result>;
  /** Defaults to `formatRecord`. */
  formatResult?(
    result: Result,
    request: CommandRequest,
  ): string | Promise<string>;
  isPartial?(result: Result): boolean;
}

export interface CommandGroup {
  name: string;
  description: string;
  commands: readonly CommandSpec[];
}

/** Sends `fields` as the query of a GET or DELETE, and otherwise as the JSON body. */
export async function sendRequest<Result = object>({
  client,
  method,
  url,
  fields,
}: CommandRequest): Promise<Result> {
  const hasBody = !['GET', 'DELETE'].includes(method);
  const response = await client.request({
    method,
    url,
    [hasBody ? 'data' : 'params']: fields,
  });
  return response.data || {};
}

export function defineParameter(
  syntax: string,
  field: string,
  description: string,
  parseValue?: ValueParser,
): Parameter {
  return {syntax, field, description, parseValue};
}

export function defineListParameter(
  ...parameters: Parameters<typeof defineParameter>
): Parameter {
  return {...defineParameter(...parameters), isRepeatable: true};
}

interface Resource {
  noun: string;
  path: `/${string}`;
  identifier: Parameter;
  parameters: readonly Parameter[];
  requiredFields: readonly string[];
  /** Runs `create` and `update`. */
  save?: CommandSpec['run'];
}

/** Returns the `create`, `update` and `delete` commands of `resource`. */
export function defineChangeCommands(resource: Resource): CommandSpec[] {
  const {noun, path, identifier, parameters, requiredFields, save} = resource;
  return [
    {
      name: 'create',
      description: `create ${noun}`,
      route: `POST ${path}`,
      parameters,
      requiredFields,
      run: save,
    },
    {
      name: 'update',
      description: `change the given fields of ${noun}`,
      route: `PATCH ${path}/:id`,
      parameters: [identifier, ...parameters],
      run: save,
    },
    {
      name: 'delete',
      description: `delete ${noun}`,
      route: `DELETE ${path}/:id`,
      parameters: [identifier],
    },
  ];
}
