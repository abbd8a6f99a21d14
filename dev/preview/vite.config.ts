import path from 'node:path';
import {defineConfig} from 'vite';
import {createWorkletsPlugin} from './workletsPlugin';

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

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: path.join(import.meta.dirname, '../../.cache/vite'),
  appType: 'mpa',
  logLevel: 'warn',
  plugins: [createWorkletsPlugin()],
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
      plugins: [createWorkletsPlugin()],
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
}));
