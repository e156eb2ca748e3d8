import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import playwright from 'eslint-plugin-playwright';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Directories of src/ from the top layer down. A layer imports only from itself and below. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['store'],
  ['services'],
  ['i18n', 'types'],
  ['domain'],
  ['constants', 'utils', 'assets'],
];
const REACT_FREE_DIRECTORIES = ['domain', 'utils'];
const SCREEN_AREAS = ['calculate', 'search', 'school', 'compare', 'list', 'settings'];
const LODASH_INDEX = {
  name: 'lodash-es',
  message: 'Metro does not tree-shake. Import lodash-es/<function>.',
};
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];

function restrictDirectories(directories, message) {
  return directories.map(directory => ({ regex: `^(\\.\\./)+${directory}/`, message }));
}

function createImportRule(files, patterns) {
  const outsidePatterns = restrictDirectories(
    ['dev', 'test', 'scripts', 'data'],
    'src/ must not import from outside src/.',
  );
  return {
    files: [files],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [LODASH_INDEX], patterns: [...outsidePatterns, ...patterns] },
      ],
    },
  };
}

function getLayerPatterns(directory) {
  const layerIndex = LAYERS.findIndex(layer => layer.includes(directory));
  const patterns = restrictDirectories(
    LAYERS.slice(0, layerIndex).flat(),
    `src/${directory} must not import from a higher layer.`,
  );
  return REACT_FREE_DIRECTORIES.includes(directory)
    ? [...patterns, { regex: '^@?react', message: `src/${directory} must not depend on React.` }]
    : patterns;
}

const layerRules = LAYERS.flat().map(directory =>
  createImportRule(`src/${directory}/**`, getLayerPatterns(directory)),
);

const screenAreaRules = SCREEN_AREAS.map(area =>
  createImportRule(`src/screens/${area}/**`, [
    ...getLayerPatterns('screens'),
    ...restrictDirectories(
      SCREEN_AREAS.filter(otherArea => otherArea !== area),
      'A screen area must not import another. Move the shared code to src/components.',
    ),
  ]),
);

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'dist', 'test-results']),
  js.configs.recommended,
  { rules: { eqeqeq: 'error', curly: 'error', 'no-nested-ternary': 'error' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx,mts}'], extends: [tseslint.configs.recommended] },
  {
    files: ['App.tsx', '{src,dev,scripts}/**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    languageOptions: { globals: { global: 'readonly', window: 'readonly' } },
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        {
          globals: NETWORK_GLOBALS.map(name => ({ name, message: 'The app is offline.' })),
          checkGlobalObject: true,
          globalObjects: ['global'],
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'localeCompare', message: 'Slow on Hermes. Sort in the dataset build.' },
        { property: 'toUpperCase', message: 'Maps the Turkish i to I instead of İ.' },
      ],
    },
  },
  createImportRule('src/*', []),
  layerRules,
  screenAreaRules,
  { files: ['test/{unit,app}/**/*.{ts,tsx}'], extends: [jest.configs['flat/recommended']] },
  { files: ['test/browser/**/*.ts'], extends: [playwright.configs['flat/recommended']] },
);
