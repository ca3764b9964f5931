import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const SOURCE_DIRECTORY = 'apps/mobile/src';
const VIEW_LAYERS = ['screens', 'components', 'navigation'];
const DATA_LAYERS = ['database', 'sync', 'services'];

/** Type-only imports are allowed in any direction: they add no runtime dependency. */
function restrictImports(layers, forbiddenLayers) {
  return {
    files: layers.map((layer) => `${SOURCE_DIRECTORY}/${layer}/**`),
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: `^(@|(\\.\\./)*\\.\\.)/(${forbiddenLayers.join('|')})(/|$)`,
              allowTypeImports: true,
              message: 'Imports point one way: screen → hook → store → database, sync or services.',
            },
          ],
        },
      ],
    },
  };
}

export default defineConfig([
  globalIgnores([
    'apps/backend/',
    '**/dist/',
    '**/.expo/',
    '**/test-results/',
    `${SOURCE_DIRECTORY}/database/migrations/`,
    `${SOURCE_DIRECTORY}/types/api.generated.ts`,
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } } },
    rules: {
      // tsc reports these, and each rule parses every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.png$'] }],
    },
  },
  {
    files: [`${SOURCE_DIRECTORY}/**`, 'apps/mobile/index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@test|(\\.\\.?/)+(dev|test|e2e))(/|$)',
              message: 'Production code does not import development or test code.',
            },
          ],
        },
      ],
    },
  },
  restrictImports(VIEW_LAYERS, ['store', ...DATA_LAYERS, 'platform/native']),
  restrictImports(['hooks'], ['screens', ...DATA_LAYERS, 'platform/native']),
  restrictImports(['store'], [...VIEW_LAYERS, 'hooks', 'platform/native']),
  restrictImports(['sync'], [...VIEW_LAYERS, 'hooks', 'store', 'platform/native']),
  restrictImports(['database'], [...VIEW_LAYERS, 'hooks', 'store', 'sync', 'services']),
  restrictImports(['services'], [...VIEW_LAYERS, 'hooks', 'store', 'sync', 'database']),
  restrictImports(
    ['platform', 'utils', 'constants', 'config'],
    [...VIEW_LAYERS, 'hooks', 'store', ...DATA_LAYERS],
  ),
  {
    // Playwright names the callback that yields a fixture `use`, which is not React's hook, and
    // requires a destructuring pattern even for a fixture without dependencies.
    files: ['apps/mobile/e2e/**', 'apps/mobile/benchmarks/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['apps/mobile/dev/index.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  prettierConfig,
]);
