import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const UNUSED_VARIABLES = ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }];

export default defineConfig(
  globalIgnores(['**/dist/', '**/dist-native/', '**/.expo/', '**/test-results/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    // Tests and configuration are not type-checked, so the linter finds their undefined names.
    files: ['**/test/**/*.{ts,tsx}', '**/*.{js,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      'no-undef': 'error',
      // Fixtures must destructure their first parameter, even when they use nothing from it.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/src/**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true, allowNullish: false },
      ],
      // Entities and ports are classes only to carry decorators or serve as tokens. They are used structurally.
      '@typescript-eslint/no-unsafe-class-instance-assignment': 'off',
      '@typescript-eslint/no-misused-spread': 'off',
    },
  },
  { files: ['**/mobile/src/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { rules: { '@typescript-eslint/no-unused-vars': UNUSED_VARIABLES } },
);
