import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const SOURCE_FILES = ['{apps,packages}/*/src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'];
const HERMES_FILES = ['apps/mobile/src/**', 'packages/core/src/**'];

const DEV_CODE = {
  regex: '(^|/)(dev|e2e|test|bench)/',
  message: 'Production source must not import development code.',
};
const BARRELS = {
  regex: '^(lucide-react-native|date-fns|date-fns/locale)$',
  allowTypeImports: true,
  message: 'Metro does not tree-shake: import the single module.',
};
const OUTSIDE_CORE = {
  regex: '(^node:|/apps/)',
  message: 'packages/core has no I/O and no dependency on an app.',
};
const PLATFORM_ADAPTERS = { regex: '/platform/', message: 'Only index.js imports the native adapters.' };
const SCREENS = {
  regex: '/screens/',
  allowTypeImports: true,
  message: 'Only navigation and other screens import a screen.',
};
const HOOKS = { regex: '/(hooks|components)/', message: 'Services and stores do not depend on React code.' };
const SERVER_ACCESS = {
  regex: '(^axios$|^@tanstack/|/services/(apiClient|sendRequest)$|/hooks/api/use)',
  allowTypeImports: true,
  message: 'A screen reaches the server through hooks/queries.',
};
const ROUTES = { regex: '/routes$', message: 'Only registerModules.ts imports a routes file.' };
const MODULES = { regex: '/modules/', message: 'The database layer does not depend on a module.' };

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEV_CODE, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/build',
    '**/dist',
    'apps/mobile/{android,ios}',
    'test-results',
    '**/*.json',
    '**/*.otf',
  ]),
  eslint.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      // Playwright reads a fixture's dependencies from this pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  { files: ['apps/mobile/*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: SOURCE_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'dev/preview/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    // Hermes lacks these, while Node and Chromium have them.
    files: HERMES_FILES,
    rules: {
      'no-restricted-globals': ['error', 'structuredClone', 'TextDecoder', 'crypto', 'Iterator', 'Buffer'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(signDisplay|fontWeight|textTransform)$/]',
          message: 'This property misbehaves on a phone; see LOOK.md.',
        },
      ],
    },
  },
  restrictImports(['packages/core/src/**'], [BARRELS, OUTSIDE_CORE]),
  restrictImports(['apps/mobile/src/**'], [BARRELS, PLATFORM_ADAPTERS]),
  restrictImports(['apps/mobile/src/screens/**'], [BARRELS, PLATFORM_ADAPTERS, SERVER_ACCESS]),
  restrictImports(['apps/mobile/src/{components,hooks}/**'], [BARRELS, PLATFORM_ADAPTERS, SCREENS]),
  restrictImports(['apps/mobile/src/{services,store}/**'], [BARRELS, PLATFORM_ADAPTERS, SCREENS, HOOKS]),
  restrictImports(['apps/server/src/**'], [ROUTES], ['apps/server/src/modules/registerModules.ts']),
  restrictImports(['apps/server/src/db/**'], [MODULES]),
);
