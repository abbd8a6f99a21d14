import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterEach, beforeEach, describe, expect, it} from '@jest/globals';
import {findEnvironmentErrors, readBuildEnvironment} from './buildEnvironment';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'voltagora-environment-'));
  writeFileSync(
    path.join(directory, '.env'),
    'API_URL=http://localhost:4000\nBUILD_NUMBER="7"\n',
  );
});
afterEach(() => rmSync(directory, {recursive: true}));

function findErrors(shellVariables, platform, isRelease) {
  return findEnvironmentErrors(
    readBuildEnvironment(shellVariables, directory),
    {platform, isRelease},
  );
}

describe('readBuildEnvironment', () => {
  it('prefers a non-empty shell variable to .env and omits unlisted variables', () => {
    const environment = readBuildEnvironment(
      {API_URL: 'https://shop.example', BUILD_NUMBER: '', JWT_SECRET: 'secret'},
      directory,
    );
    expect(environment).toMatchObject({
      API_URL: 'https://shop.example',
      BUILD_NUMBER: '7',
      SENTRY_DSN: '',
    });
    expect(environment).not.toHaveProperty('JWT_SECRET');
  });

  it('rejects a file that only the JavaScript build would read', () => {
    writeFileSync(path.join(directory, '.env.local'), '');
    expect(() => readBuildEnvironment({}, directory)).toThrow(
      '.env.local is not supported',
    );
  });
});

describe('findEnvironmentErrors', () => {
  it('accepts a cleartext API_URL only in a debug build', () => {
    expect(findErrors({}, 'android', false)).toEqual([]);
    expect(findErrors({}, 'ios', true)).toEqual([
      'API_URL must be an https URL, received "http://localhost:4000"',
    ]);
  });

  it('requires the four signing variables for an Android release', () => {
    expect(
      findErrors({API_URL: 'https://shop.example'}, 'android', true),
    ).toHaveLength(4);
    expect(findErrors({API_URL: 'https://shop.example'}, 'ios', true)).toEqual(
      [],
    );
  });

  it('rejects a BUILD_NUMBER that is not an integer', () => {
    expect(findErrors({BUILD_NUMBER: '1.2'}, 'ios', false)).toEqual([
      expect.stringContaining('BUILD_NUMBER'),
    ]);
  });
});
