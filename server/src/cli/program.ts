import {Command, CommanderError, Option} from 'commander';
import {InvalidCell} from '../modules/spreadsheets/errors';
import {createApiClient, type ApiClient} from './apiClient';
import {CliError, EXIT_CODE_HELP, EXIT_CODES} from './CliError';
import {
  sendRequest,
  type CommandRequest,
  type CommandSpec,
  type Parameter,
} from './command';
import {COMMAND_GROUPS} from './commands';
import {escapeControlCharacters, formatJson, formatRecord} from './output';

const ENVIRONMENT_HELP = `Environment, also read from .env:
  API_URL        the server's address (default: http://localhost:$PORT, port 4000)
  ADMIN_API_KEY  the server's admin key`;

export interface Terminal {
  environment: NodeJS.ProcessEnv;
  writeOut(text: string): void;
  writeErr(text: string): void;
}

type RawValue = string | string[] | boolean | undefined;

/** Adds `parameter` to `command`, and returns a function that reads its value after parsing. */
function addParameter(
  command: Command,
  {requiredFields = []}: CommandSpec,
  {syntax, description, field, isRepeatable}: Parameter,
): () => RawValue {
  if (!syntax.startsWith('-')) {
    const index = command.registeredArguments.length;
    command.argument(syntax, description);
    return () => command.processedArgs[index];
  }
  const option = new Option(
    syntax,
    isRepeatable ? `${description} (repeatable)` : description,
  );
  if (isRepeatable) {
    option.argParser((text, previous: string[] = []) => [...previous, text]);
  }
  command.addOption(option.makeOptionMandatory(requiredFields.includes(field)));
  return () => command.getOptionValue(option.attributeName());
}

async function parseParameter(
  client: ApiClient,
  parameter: Parameter,
  value: RawValue,
): Promise<unknown> {
  if (Array.isArray(value)) {
    return Promise.all(
      value
        .filter(Boolean)
        .map(text => parseParameter(client, parameter, text)),
    );
  }
  try {
    return typeof value === 'string' && parameter.parseValue
      ? await parameter.parseValue(value, client)
      : value;
  } catch (error) {
    throw error instanceof InvalidCell
      ? new CliError(
          'usage',
          `${parameter.syntax}: "${value}" ${error.message}`,
        )
      : error;
  }
}

async function buildRequest(
  client: ApiClient,
  {route}: CommandSpec,
  readers: ReadonlyMap<Parameter, () => RawValue>,
): Promise<CommandRequest> {
  const values: Record<string, unknown> = {};
  for (const [parameter, readValue] of readers) {
    if (readValue() !== undefined) {
      values[parameter.field] = await parseParameter(
        client,
        parameter,
        readValue(),
      );
    }
  }
  const {id, ...fields} = values;
  const [method = '', path = ''] = route.split(' ');
  if (id === '') {
    throw new CliError('usage', 'the first argument must not be empty');
  }
  if (method === 'PATCH' && Object.keys(fields).length === 0) {
    throw new CliError(
      'usage',
      'give at least one option to change; see --help',
    );
  }
  return {
    client,
    method,
    url: path.replace(':id', encodeURIComponent(String(id))),
    fields,
  };
}

function addCommand(
  group: Command,
  spec: CommandSpec,
  terminal: Terminal,
): void {
  const command = group.command(spec.name).description(spec.description);
  const readers = new Map(
    spec.parameters?.map(parameter => [
      parameter,
      addParameter(command, spec, parameter),
    ]),
  );
  command.action(async () => {
    const request = await buildRequest(
      createApiClient(terminal.environment),
      spec,
      readers,
    );
    const result = await (spec.run ?? sendRequest<object>)(request);
    const formatResult = command.optsWithGlobals().json
      ? formatJson
      : (spec.formatResult ?? formatRecord);
    terminal.writeOut(`${await formatResult(result, request)}\n`);
    if (spec.isPartial?.(result)) {
      throw new CliError('partial', 'part of the input was rejected');
    }
  });
}

function createProgram(terminal: Terminal): Command {
  const program = new Command('npm run admin --')
    .description('Operates a Voltagora shop through its admin API.')
    .option('--json', 'print the result as JSON')
    .addHelpText('after', `\n${ENVIRONMENT_HELP}\n\n${EXIT_CODE_HELP}`)
    .configureHelp({showGlobalOptions: true})
    .configureOutput(terminal)
    .exitOverride();
  for (const {name, description, commands} of COMMAND_GROUPS) {
    const group = program.command(name).description(description);
    commands.forEach(spec => addCommand(group, spec, terminal));
  }
  return program;
}

function toCliError(error: unknown): CliError {
  if (error instanceof CliError) {
    return error;
  }
  if (error instanceof Error && 'syscall' in error) {
    return new CliError('usage', error.message);
  }
  throw error;
}

/** Returns the exit code. */
export async function runCli(
  args: readonly string[],
  terminal: Terminal,
): Promise<number> {
  const program = createProgram(terminal);
  try {
    await program.parseAsync(args, {from: 'user'});
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) {
      return error.exitCode === 0 ? 0 : EXIT_CODES.usage;
    }
    const {reason, message, apiError} = toCliError(error);
    terminal.writeErr(
      program.opts().json
        ? `${formatJson({error: apiError ?? {code: reason, message}})}\n`
        : `error: ${escapeControlCharacters(message)}\n`,
    );
    return EXIT_CODES[reason];
  }
}
