import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TOOLING = { regex: '(^|/)(dev|test|e2e|scripts)/', message: 'src/ must not import dev/ or test/.' };
const CLIENT = { regex: '^@/|(^|/)client/', message: 'The server must not import client/.' };

export default defineConfig([
  { ignores: ['dist/'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      'no-restricted-imports': ['error', { patterns: [CLIENT] }],
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['src/**'], rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING, CLIENT] }] } },
]);
