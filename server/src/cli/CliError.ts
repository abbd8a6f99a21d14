export const EXIT_CODES = {
  refused: 1,
  usage: 2,
  partial: 3,
  unavailable: 4,
  unauthorized: 5,
} as const;

export const EXIT_CODE_HELP = `Exit codes:
  0  done
  ${EXIT_CODES.refused}  the request was refused and nothing changed
  ${EXIT_CODES.usage}  invalid command line, environment or local file
  ${EXIT_CODES.partial}  some rows or files were rejected; the others were accepted
  ${EXIT_CODES.unavailable}  the server is unreachable or failed
  ${EXIT_CODES.unauthorized}  the admin key was refused`;

export class CliError extends Error {
  constructor(
    readonly reason: keyof typeof EXIT_CODES,
    message: string,
    /** The server's `error` object, which `--json` prints. */
    readonly apiError?: object,
  ) {
    super(message);
  }
}
