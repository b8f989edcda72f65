import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '*/test/**'];

const DEV = ['@weeklane/dev', '**/dev/**'];
const APP_BOUNDARY = [...DEV, '@weeklane/server', '**/server/**', 'node:*'];
const UI_LAYERS = ['**/screens/**', '**/components/**', '**/hooks/**', '**/context/**', '**/navigation/**'];
const REACT_NATIVE = ['react', 'react-native*', '@react-native*/**', 'expo*', '@expo/**'];

// Metro does no tree shaking, so it bundles all that an entry point exports.
const LARGE_ENTRY_POINTS = [
  {
    regex: '^(date-fns|date-fns/locale|date-fns-tz|chrono-node)$',
    message: 'This entry point bundles every function or locale. Import a subpath, such as date-fns/addDays.',
  },
  {
    regex: '^@expo/vector-icons(?!/createIconSet$)',
    message: 'This entry point bundles a full glyph map. Add the icon to app/src/styles/icons.ts.',
  },
];

function forbidImports(files, group) {
  const message = 'This import points against the layers in docs/architecture.md.';
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }, ...LARGE_ENTRY_POINTS] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '{app,dev}/{ios,android}/', '**/test-results/']),
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // The rules that need types are in .oxlintrc.json, because Oxlint runs them ten times as fast.
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['{app,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  forbidImports(['domain/**'], [...DEV, ...REACT_NATIVE, '@weeklane/*', '**/app/**', '**/server/**', 'node:*']),
  forbidImports(['server/**'], [...DEV, '@weeklane/app', '**/app/**']),
  forbidImports(['app/{index.ts,App.tsx}', 'app/src/**'], APP_BOUNDARY),
  forbidImports(['app/src/components/**'], [...APP_BOUNDARY, '**/screens/**']),
  forbidImports(['app/src/{hooks,context}/**'], [...APP_BOUNDARY, '**/screens/**', '**/components/**']),
  forbidImports(['app/src/services/**'], [...APP_BOUNDARY, ...UI_LAYERS]),
  forbidImports(['app/src/{store,sync}/**'], [...APP_BOUNDARY, ...UI_LAYERS, ...REACT_NATIVE]),
);
