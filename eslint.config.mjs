import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.*', 'test/**', 'e2e/**'];
const ENTRY_POINT_LAYERS = ['native', 'preview', 'test', 'scripts'];
const UI_LAYERS = ['screens', 'components', 'theme'];

/** For each directory of src/, the directories that it must not import. */
const FORBIDDEN_LAYERS = {
  domain: ['guidelines', 'pdf', 'storage', 'stores', ...UI_LAYERS, ...ENTRY_POINT_LAYERS],
  guidelines: ['pdf', 'storage', 'stores', ...UI_LAYERS, ...ENTRY_POINT_LAYERS],
  pdf: ['guidelines', 'storage', 'stores', ...UI_LAYERS, ...ENTRY_POINT_LAYERS],
  storage: ['guidelines', 'pdf', 'stores', ...UI_LAYERS, ...ENTRY_POINT_LAYERS],
  stores: [...UI_LAYERS, ...ENTRY_POINT_LAYERS],
  theme: ['storage', 'stores', 'screens', 'components', ...ENTRY_POINT_LAYERS],
  components: ['storage', 'stores', 'screens', ...ENTRY_POINT_LAYERS],
  screens: ['storage', ...ENTRY_POINT_LAYERS],
  navigation: ['storage', 'stores', ...ENTRY_POINT_LAYERS],
  native: ['storage', 'stores', 'preview', 'test', 'scripts'],
};

function restrictImports(files, layers) {
  const patterns = [
    {regex: `^(\\.\\.?/)+(${layers.join('|')})/`, message: 'This import violates the layers in docs/architecture.md.'},
    {regex: '^lucide-react-native$', message: 'Import each icon from its own module to keep the bundle small.'},
  ];
  return {files, ignores: TEST_FILES, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

export default defineConfig(
  {ignores: ['build/', 'ios/', 'android/']},
  js.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
      '@typescript-eslint/no-require-imports': ['error', {allow: ['\\.png$']}],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {'@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}]},
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      // Hermes lacks these; a dependency's type declarations can hide that from tsc.
      'no-restricted-globals': ['error', 'TextDecoder', 'crypto', 'Buffer', 'structuredClone', 'Iterator', 'fetch'],
      'no-restricted-properties': [
        'error',
        {property: 'toSorted'},
        {object: 'Object', property: 'groupBy'},
        {object: 'Map', property: 'groupBy'},
        {object: 'Promise', property: 'withResolvers'},
      ],
    },
  },
  restrictImports(['src/*.{ts,tsx}'], ENTRY_POINT_LAYERS),
  Object.entries(FORBIDDEN_LAYERS).map(([layer, layers]) => restrictImports([`src/${layer}/**`], layers)),
  {
    files: ['*.config.js', ...TEST_FILES],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
);
