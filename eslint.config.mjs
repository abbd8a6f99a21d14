import javascript from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

// Layers of mobile/src, highest first. A layer imports values only from itself and later layers.
const MOBILE_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['context'],
  ['features'],
  ['sync'],
  ['services', 'catalogue'],
  ['platform', 'theme', 'utils'],
];

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\./)+(dev|e2e|bench)/|^@voltagora/(dev|e2e|bench)|/testing/',
  message: 'Production code must not import development or test code.',
};
const OTHER_WORKSPACE_IMPORTS = {
  regex: '^(\\.\\./)+(mobile|server|domain)/|^@voltagora/(mobile|server)',
  message: 'Workspaces share code only through @voltagora/domain.',
};
const DEVICE_IMPORTS = {
  regex:
    '^(react-native-(keychain|camera-kit|maps|sensors|webview|permissions|geolocation-service|background-fetch)|@notifee/|@sentry/|@dr\\.pogodin/|@react-native-community/netinfo|@react-native-async-storage/)|platform/native',
  message:
    'Only platform/native imports a device library; use PlatformServices.',
  allowTypeImports: true,
};
const UI_FRAMEWORK_IMPORTS = {
  regex: '^(react|react-native|react-redux|@reduxjs/toolkit)$',
  message: 'catalogue/ and sync/ must not depend on React or Redux.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [DEVELOPMENT_IMPORTS, OTHER_WORKSPACE_IMPORTS, ...patterns]},
      ],
    },
  };
}

function createUpwardImportPattern(layerIndex) {
  const higherModules = [
    'App',
    'store',
    'runtime',
    ...MOBILE_LAYERS.slice(0, layerIndex).flat(),
  ];
  return {
    regex: `^(\\.\\./)+(${higherModules.join('|')})(/|$)`,
    message:
      'A layer must not import values from a higher layer; see docs/architecture.md.',
    allowTypeImports: true,
  };
}

export default typescript.config(
  {
    ignores: [
      '**/dist',
      '**/build',
      '**/.cache',
      'mobile/android',
      'mobile/ios',
    ],
  },
  javascript.configs.recommended,
  {files: ['mobile/**/*.{js,ts,tsx}', 'dev/**/*.tsx'], extends: [reactNative]},
  {files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.strict]},
  {files: ['**/*.{js,cjs,mjs}'], languageOptions: {globals: globals.node}},
  {
    files: ['**/*.{ts,tsx}'],
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({project: 'tsconfig.base.json'}),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      // RTK Query uses void for an endpoint without an argument or a result.
      '@typescript-eslint/no-invalid-void-type': 'off',
      'no-void': ['error', {allowAsStatement: true}],
      curly: 'error',
      eqeqeq: ['error', 'smart'],
    },
  },
  restrictImports(['{domain,server}/src/**', 'mobile/index.js'], []),
  restrictImports(['mobile/src/**'], [DEVICE_IMPORTS]),
  ...MOBILE_LAYERS.flatMap((directories, layerIndex) =>
    directories.map(directory =>
      restrictImports(
        [`mobile/src/${directory}/**`],
        [
          DEVICE_IMPORTS,
          createUpwardImportPattern(layerIndex),
          ...(['catalogue', 'sync'].includes(directory)
            ? [UI_FRAMEWORK_IMPORTS]
            : []),
        ],
      ),
    ),
  ),
  restrictImports(
    ['mobile/src/platform/native/**'],
    [createUpwardImportPattern(MOBILE_LAYERS.length - 1)],
  ),
  {
    // Built-ins that Hermes lacks. Tests run on Node, where they exist.
    files: ['{domain,mobile}/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'structuredClone',
        'TextDecoder',
        'URL',
        'Buffer',
      ],
      'no-restricted-properties': [
        'error',
        {property: 'toSorted'},
        {property: 'formatToParts'},
        {property: 'groupBy'},
        {object: 'Intl', property: 'PluralRules'},
        {object: 'Intl', property: 'RelativeTimeFormat'},
        {object: 'Intl', property: 'ListFormat'},
        {object: 'Intl', property: 'Segmenter'},
      ],
    },
  },
  {
    // react-native-web renders such text; React Native reports an error.
    files: ['mobile/src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement:not([openingElement.name.name=/Text$|^Caption$/])) > ' +
            ':matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/])',
          message: 'A string must be a child of a text component.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
);
