import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

export default defineConfig(
  { ignores: ['dist/', '.data/'] },
  eslint.configs.recommended,
  tseslint.configs.strict,
  { rules: { curly: 'error', eqeqeq: 'error' } },
  {
    files: ['src/**'],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/dev/**', '**/test/**'], message: 'src/ must stand alone.' }] },
      ],
    },
  },
);
