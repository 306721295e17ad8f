const path = require('node:path');
const findBundleProblems = require('./findBundleProblems');

const STYLED_CODE = '{"--color-surface":{}}';

function resolveSources(...relativePaths) {
  return relativePaths.map(relativePath => path.resolve(__dirname, '..', relativePath));
}

it('accepts a styled bundle of app and library code', () => {
  const sourcePaths = resolveSources('src/App.tsx', 'node_modules/library/dev/index.js');

  expect(findBundleProblems(STYLED_CODE, sourcePaths)).toEqual([]);
});

it('reports a module from dev/', () => {
  expect(findBundleProblems(STYLED_CODE, resolveSources('dev/fakes/FakeNotifier.ts'))).toEqual([
    'It includes dev/fakes/FakeNotifier.ts.',
  ]);
});

it('reports a test login', () => {
  expect(findBundleProblems(`${STYLED_CODE}"admin@westcoast.example"`, [])).toEqual([
    expect.stringContaining('test login'),
  ]);
});

it('reports missing styles', () => {
  expect(findBundleProblems('', [])).toEqual([expect.stringContaining('unstyled')]);
});
