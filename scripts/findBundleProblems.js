const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const THEME_TOKEN = '--color-surface';
const TEST_LOGIN_DOMAIN = '@westcoast.example';
const FORBIDDEN_SOURCE = /^(dev|e2e|jest|server|node_modules\/react-native-web)\/|\.test\.[jt]sx?$/;

/** Returns the reasons that the bundle `code`, built from `sourcePaths`, must not be released. */
module.exports = function findBundleProblems(code, sourcePaths) {
  const problems = sourcePaths
    .map(sourcePath => path.relative(PROJECT_ROOT, sourcePath).replaceAll(path.sep, '/'))
    .filter(relativePath => FORBIDDEN_SOURCE.test(relativePath))
    .map(relativePath => `It includes ${relativePath}.`);
  if (code.includes(TEST_LOGIN_DOMAIN)) {
    problems.push(`It includes a test login (${TEST_LOGIN_DOMAIN}).`);
  }
  if (!code.includes(THEME_TOKEN)) {
    problems.push(`It lacks the theme token ${THEME_TOKEN}, so the app would be unstyled.`);
  }
  return problems;
};
