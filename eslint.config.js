const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { builtinModules } = require('node:module');

const TOOLING = { regex: '(^|/)(dev|test|e2e)/', message: 'Production code must not import dev/ or test/.' };
const SERVER = { regex: '^(\\.\\./)+server/', message: 'Only server/ may import server/.' };
const CLIENT = { regex: '^@/|(^|/)client/', message: 'shared/ must not import client/.' };
const ALIAS = { regex: '^@shared/', message: 'Use a relative import: the server tools have no aliases.' };
const NODE = {
  regex: `^(node:|(${builtinModules.join('|')})$)`,
  message: 'Node modules do not exist on the phone.',
};
const REACT = {
  regex: '^(react|expo|@react-|@expo/)',
  message: 'This layer must not import React, React Native or Expo.',
};
const CONTROLLER = { regex: '(^|/)controller/', message: 'shared/domain must not import shared/controller.' };
const PLATFORM = { regex: '(^|/)platform/', message: 'Only client/index.ts imports client/platform/.' };

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['server/', 'ios/', 'android/', '**/dist/', '**/.expo/', '**/*.generated.ts'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // tsc checks imports; these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{client,shared,dev}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['**/*.cjs', '*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['shared/**'], [TOOLING, SERVER, CLIENT, ALIAS, NODE, REACT]),
  restrictImports(['shared/domain/**'], [TOOLING, SERVER, CLIENT, ALIAS, NODE, REACT, CONTROLLER]),
  restrictImports(['client/**'], [TOOLING, SERVER, NODE, PLATFORM]),
  restrictImports(['client/services/**', 'client/stores/**'], [TOOLING, SERVER, NODE, PLATFORM, REACT]),
  restrictImports(['client/index.ts', 'client/platform/**'], [TOOLING, SERVER, NODE]),
]);
