import {spawnSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type TargetPlatform = (typeof PLATFORMS)[number];

/** Resolves `segments` against mobile/. */
export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(__dirname, '..', ...segments);
}

export function resolvePackagePath(...segments: string[]): string {
  return resolveProjectPath('../node_modules', ...segments);
}

export function readProjectFile(filePath: string): string {
  return readFileSync(resolveProjectPath(filePath), 'utf8');
}

/** Returns the first capture group of each match of `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}

/** Runs `command` in mobile/ and returns its stdout; throws with its output on a failure. */
export function runCommand(
  command: string,
  args: string[],
  variables: Record<string, string> = {},
): string {
  const {error, status, stdout, stderr} = spawnSync(command, args, {
    cwd: resolveProjectPath(),
    env: {...process.env, ...variables},
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw new Error(
      `${command} ${args.join(' ')} failed: ${error?.message ?? `\n${stdout}${stderr}`}`,
    );
  }
  return stdout;
}
