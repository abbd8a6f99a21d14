import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {onTestFinished} from 'vitest';
import {TEST_ENVIRONMENT} from './testServer';

export const REPOSITORY_DIRECTORY = fileURLToPath(
  new URL('../../..', import.meta.url),
);

export interface ServerProcess {
  url: string;
  /** Signals the process and its children, and resolves with every logged message once they have ended. */
  stop(signal: NodeJS.Signals): Promise<string[]>;
}

/** Runs the server in a process group of its own, until the current test ends. */
export async function startServerProcess(
  [command, ...args]: string[],
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(command!, args, {
    cwd: REPOSITORY_DIRECTORY,
    env: {
      ...process.env,
      ...TEST_ENVIRONMENT,
      LOG_LEVEL: 'info',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  const closed = once(child, 'close');
  const messages: string[] = [];

  async function stopProcess(signal: NodeJS.Signals) {
    if (child.exitCode === null && child.signalCode === null) {
      process.kill(-child.pid!, signal);
    }
    await closed;
    return messages;
  }

  onTestFinished(async () => {
    await stopProcess('SIGKILL');
  });
  const url = await new Promise<string>((resolve, reject) => {
    closed.then(
      ([code]) => reject(new Error(`${command} exited with code ${code}`)),
      reject,
    );
    createInterface(child.stdout).on('line', line => {
      const entry = line.startsWith('{') ? JSON.parse(line) : {msg: line};
      messages.push(entry.msg);
      if (entry.msg === 'server listening') {
        resolve(entry.url);
      }
    });
  });
  return {url, stop: stopProcess};
}
