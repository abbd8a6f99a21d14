import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

export const WORKLET_LIBRARY_PATTERN =
  /\/react-native-(reanimated|gesture-handler|worklets|zoom-toolkit)\/.*\.js$/;
export const APP_SOURCE_PATTERN = /\/mobile\/src\/.*\.tsx?$/;
// Babel is the slowest step of a build, so it skips files that cannot hold a worklet.
const WORKLET_CODE_PATTERN =
  /['"]worklet['"]|react-native-(reanimated|gesture-handler)['"]|use(Animated\w+|DerivedValue)\(/;

/** Applies the Babel plugin that records each worklet's closure, as Metro does. */
export function createWorkletsPlugin(modulePatterns: RegExp[]): Plugin {
  return {
    name: 'react-native-worklets',
    transform: {
      filter: {id: modulePatterns, code: WORKLET_CODE_PATTERN},
      async handler(code, filename) {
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
        return {code: result?.code ?? code, map: null};
      },
    },
  };
}
