const reactNativeConfig = require('@react-native/eslint-config/flat');

const OUTSIDE_APP = ['**/dev/**', '**/server/**', 'react-dom', 'react-native-web'];

/** Forbids `files` from importing the src/ directories in `layerNames`, and anything outside the app. */
function restrictImports(files, layerNames) {
  return {
    files,
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: OUTSIDE_APP, message: 'src/ must not import browser, dev or server code.' },
            ...layerNames.map(layerName => ({
              regex: `^(\\.\\./)+${layerName}/`,
              message: `src/${layerName} is a higher layer than this file.`,
            })),
          ],
        },
      ],
    },
  };
}

module.exports = [
  {
    ignores: ['android/', 'ios/', 'server/', 'build/', 'test-results/', 'src/api/generatedApi.ts'],
  },
  ...reactNativeConfig,
  // The Flow plugin does not load under ESLint 9, and the project has no Flow code.
  { rules: { 'ft-flow/define-flow-type': 'off', 'ft-flow/use-flow-type': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
  restrictImports(['src/**'], []),
  restrictImports(['src/{components,hooks}/**'], ['screens']),
  restrictImports(['src/{sync,store,api}/**'], ['screens', 'components', 'hooks']),
  restrictImports(['src/{services,utils}/**'], ['screens', 'components', 'hooks', 'sync', 'store']),
];
