import {hash, randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import path from 'node:path';
import type {Plugin} from 'vite';

export const WORKLET_LIBRARY_PATTERN =
  /\/react-native-(reanimated|gesture-handler|worklets|zoom-toolkit)\/.*\.js$/;
export const APP_SOURCE_PATTERN = /\/mobile\/src\/.*\.tsx?$/;
// Babel is the slowest step of a build, so it skips files that cannot hold a worklet.
const WORKLET_CODE_PATTERN =
  /['"]worklet['"]|react-native-(reanimated|gesture-handler)['"]|use(Animated\w+|DerivedValue)\(/;

const CACHE_DIRECTORY = path.join(import.meta.dirname, '../../.cache/worklets');
const PLUGIN_VERSION: string = createRequire(import.meta.url)(
  'react-native-worklets/package.json',
).version;

async function transformWorklets(
  code: string,
  filename: string,
): Promise<string> {
  const {transformAsync} = await import('@babel/core');
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: {plugins: ['jsx']},
    plugins: [
      [
        'react-native-worklets/plugin',
        {omitNativeOnlyData: true, disableSourceMaps: true},
      ],
    ],
  });
  return result?.code ?? code;
}

async function transformWithCache(
  code: string,
  filename: string,
): Promise<string> {
  const cachePath = path.join(
    CACHE_DIRECTORY,
    hash('sha1', PLUGIN_VERSION + filename + code),
  );
  if (!existsSync(cachePath)) {
    // The rename keeps a concurrent build from reading a partial file.
    const temporaryPath = `${cachePath}.${randomUUID()}`;
    await mkdir(CACHE_DIRECTORY, {recursive: true});
    await writeFile(temporaryPath, await transformWorklets(code, filename));
    await rename(temporaryPath, cachePath);
  }
  return readFile(cachePath, 'utf8');
}

/** Applies the Babel plugin that records each worklet's closure, as Metro does. */
export function createWorkletsPlugin(modulePatterns: RegExp[]): Plugin {
  return {
    name: 'react-native-worklets',
    transform: {
      filter: {id: modulePatterns, code: WORKLET_CODE_PATTERN},
      handler: async (code, filename) => ({
        code: await transformWithCache(code, filename),
        map: null,
      }),
    },
  };
}
