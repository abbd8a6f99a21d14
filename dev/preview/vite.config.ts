import path from 'node:path';
import type {InlineConfig} from 'vite';
import {
  APP_SOURCE_PATTERN,
  createWorkletsPlugin,
  WORKLET_LIBRARY_PATTERN,
} from './workletsPlugin';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.jsx', '.mjs', '.js'];
// Rendering libraries publish their browser builds as `.web.*` files.
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

// React Native packages publish JSX in `.js` files, and re-export types as values.
const reactNativeOptions = {
  moduleTypes: {'.js': 'jsx'},
  shimMissingExports: true,
} as const;

/** `development` keeps React's warnings; `production` runs at release speed. */
export type PreviewMode = 'development' | 'production';

export function createViteConfig(mode: PreviewMode): InlineConfig {
  return {
    mode,
    configFile: false,
    root: import.meta.dirname,
    cacheDir: path.join(import.meta.dirname, '../../.cache/vite'),
    appType: 'mpa',
    logLevel: 'warn',
    plugins: [
      createWorkletsPlugin([WORKLET_LIBRARY_PATTERN, APP_SOURCE_PATTERN]),
    ],
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions,
    },
    define: {
      __DEV__: JSON.stringify(mode === 'development'),
      global: 'globalThis',
      'process.env.NODE_ENV': JSON.stringify(mode),
      'process.env.EXPO_OS': JSON.stringify('web'),
      'process.env': '{}',
    },
    oxc: {jsx: {runtime: 'automatic', development: mode === 'development'}},
    optimizeDeps: {
      rolldownOptions: {
        ...reactNativeOptions,
        resolve: {extensions},
        transform: {define: {'process.env.NODE_ENV': JSON.stringify(mode)}},
        plugins: [createWorkletsPlugin([WORKLET_LIBRARY_PATTERN])],
      },
    },
    build: {
      minify: mode !== 'development',
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        ...reactNativeOptions,
        input: ['index.html', 'app.html'].map(fileName =>
          path.join(import.meta.dirname, fileName),
        ),
      },
    },
  };
}
