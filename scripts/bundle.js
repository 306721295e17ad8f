// Builds the Android and iOS release bundles and their Hermes bytecode. Needs no native SDK.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const findBundleProblems = require('./findBundleProblems');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build', 'bundles');
// These bundles are only checked. Gradle and Xcode build their own, and require the real address.
const UNRESOLVABLE_API_URL = 'https://pitchwarden.invalid';
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName, ...segments) {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), ...segments);
}

function buildBundle(platform, bundlePath) {
  const cliArguments = [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ];
  execFileSync(process.execPath, cliArguments, {
    cwd: PROJECT_ROOT,
    env: { PITCHWARDEN_API_URL: UNRESOLVABLE_API_URL, ...process.env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const problems = findBundleProblems(fs.readFileSync(bundlePath, 'utf8'), sources);
  if (problems.length > 0) {
    console.error([`${bundlePath} cannot be released.`, ...problems].join('\n'));
    process.exit(1);
  }
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermesc = resolvePackageFile('hermes-compiler', 'hermesc', HERMESC_PATHS[process.platform]);
  // The flags of the Gradle and Xcode release builds.
  const flags = ['-O', '-output-source-map', '-w', '-emit-binary'];
  execFileSync(hermesc, [...flags, '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

// Sequential, because loading metro.config.js empties NativeWind's output for every platform.
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  checkBundle(bundlePath);
  compileBytecode(bundlePath, bytecodePath);
  const megabytes = fs.statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
}
