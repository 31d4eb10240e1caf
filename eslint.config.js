import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs } from 'typescript-eslint';

const outside = (...folders) => ({
  regex: `^(@salver/|(\\.\\./)+)(${folders.join('|')})/`,
  message: 'client/ and server/ import core/, and never each other, dev/, test/ or bench/.',
});
const clientAlias = { regex: '^@/', message: 'The @/ alias belongs to the app.' };
const restrict = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'test-results/', 'playwright-report/']),
  expo,
  {
    rules: {
      // The type check and the test runners already fail on an import that does not resolve.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...Object.assign({}, ...configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{core,client,server,dev,bench}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['{core,client,server}/**/*.{ts,tsx}'],
    ignores: ['server/commands/**', 'server/main.ts'],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['core/**/*.ts'],
    rules: {
      ...restrict(outside('client', 'server', 'dev', 'test', 'bench'), clientAlias, {
        regex: '^(node:|react|expo)',
        message: 'core/ is pure: no I/O and no React.',
      }),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'core/ reads no clock: take `now` as an argument.',
        },
      ],
    },
  },
  {
    files: ['server/**/*.ts'],
    rules: restrict(outside('client', 'dev', 'test', 'bench'), clientAlias),
  },
  {
    files: ['client/**/*.{ts,tsx}'],
    rules: restrict(outside('server', 'dev', 'test', 'bench'), {
      regex: '^(zod|@salver/core/api/(routes/|table|fields|socket))',
      allowTypeImports: true,
      message: 'The app imports only the types of the route table, which keeps zod out of it.',
    }),
  },
  {
    // Expo inlines environment variables into the app alone.
    files: ['{server,dev/backend,test,bench}/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    // Playwright's fixtures take a callback named `use`, which is no React hook.
    files: ['test/browser/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
