const vm = require('node:vm');
const { transformFileSync } = require('@babel/core');

const METRO_URL = 'http://192.168.1.20:8081/index.bundle?platform=ios';

/** Compiles getApiUrl.ts with the project's Babel configuration, and returns its result. */
function getCompiledApiUrl(envName, configuredUrl) {
  jest.replaceProperty(process, 'env', { ...process.env, PITCHWARDEN_API_URL: configuredUrl });
  const { code } = transformFileSync(require.resolve('../src/services/native/getApiUrl.ts'), {
    envName,
  });
  const NativeModules = { SourceCode: { getConstants: () => ({ scriptURL: METRO_URL }) } };
  const context = { exports: {}, require: () => ({ NativeModules }), URL };
  vm.runInNewContext(code, context);
  return context.exports.getApiUrl();
}

it('inlines an HTTPS address without its trailing slash', () => {
  expect(getCompiledApiUrl('production', 'https://parks.test/api/')).toBe('https://parks.test/api');
});

it.each([undefined, '', 'parks.test', 'http://parks.test'])(
  'fails a release build when PITCHWARDEN_API_URL is %j',
  configuredUrl => {
    expect(() => getCompiledApiUrl('production', configuredUrl)).toThrow('must be an https: URL');
  },
);

it('accepts an HTTP address in a debug build', () => {
  expect(getCompiledApiUrl('development', 'http://parks.test:4000')).toBe('http://parks.test:4000');
});

it("defaults a debug build to port 3000 on Metro's host", () => {
  expect(getCompiledApiUrl('development', undefined)).toBe('http://192.168.1.20:3000');
});
