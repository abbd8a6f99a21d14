import {existsSync} from 'node:fs';
import {runCli} from './program';

if (existsSync('.env')) {
  process.loadEnvFile();
}
// npm runs a script in the repository's root; file arguments are relative to where it was typed.
process.chdir(process.env.INIT_CWD ?? '.');
// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') {
    throw error;
  }
});
process.exitCode = await runCli(process.argv.slice(2), {
  environment: process.env,
  writeOut: text => process.stdout.write(text),
  writeErr: text => process.stderr.write(text),
});
