const fs = require('node:fs');
const appConfig = require('../../app.json');
const { dependencies, version } = require('../../package.json');
const palette = require('../../src/theme/palette.json');
const { listProjectFiles, readProjectFile, resolveProjectPath } = require('./projectFiles');

const MAIN = 'android/app/src/main';
const manifest = readProjectFile(`${MAIN}/AndroidManifest.xml`);
const buildScript = readProjectFile('android/app/build.gradle');
const mainActivity = readProjectFile(`${MAIN}/java/uk/co/pitchwarden/app/MainActivity.kt`);

function listPermissions(xml, suffix = '') {
  const pattern = new RegExp(`"android\\.permission\\.(\\w+)"${suffix}`, 'g');
  return [...xml.matchAll(pattern)].map(match => match[1]);
}

const removedPermissions = listPermissions(manifest, ' tools:node="remove"');

it("keeps only network, notification and wake lock permissions from the libraries' manifests", () => {
  const libraryManifests = Object.keys(dependencies)
    .map(name => resolveProjectPath(`node_modules/${name}/android/src/main/AndroidManifest.xml`))
    .filter(fs.existsSync)
    .map(readProjectFile);

  const permissions = new Set(listPermissions([manifest, ...libraryManifests].join()));

  expect([...permissions].filter(name => !removedPermissions.includes(name)).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'WAKE_LOCK',
  ]);
});

it("removes the permissions in notifee's binary that Google Play restricts", () => {
  expect(removedPermissions).toEqual(
    expect.arrayContaining(['SCHEDULE_EXACT_ALARM', 'FOREGROUND_SERVICE']),
  );
});

it.each([
  ['turns off backup', 'android:allowBackup="false"'],
  ['turns off device transfer', 'android:dataExtractionRules="@xml/data_extraction_rules"'],
  ['resizes for the keyboard', 'android:windowSoftInputMode="adjustResize"'],
  ['keeps a phone in portrait', 'android:screenOrientation="portrait"'],
  ['keeps English text left to right', 'android:supportsRtl="false"'],
  ['launches with the launch theme', 'android:theme="@style/LaunchTheme"'],
])('%s in the manifest', (_behaviour, expectedAttribute) => {
  expect(manifest).toContain(expectedAttribute);
});

it('starts the component that index.js registers', () => {
  expect(mainActivity).toContain(`getMainComponentName(): String = "${appConfig.name}"`);
});

it('sets the fragment factory before the activity is restored', () => {
  expect(mainActivity).toMatch(/fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});

it('has a file for every drawable, mipmap and xml reference', () => {
  const resourcePaths = listProjectFiles(`${MAIN}/res`, /\.(xml|png)$/);
  const resourceNames = resourcePaths.map(file => file.replace(/(-[\w-]+)?[\\/](\w+).*/, '/$2'));
  const documents = resourcePaths
    .filter(file => file.endsWith('.xml') && !file.includes('rn_edit_text'))
    .map(file => readProjectFile(`${MAIN}/res/${file}`));

  const references = [manifest, ...documents].join().match(/(?<=@)(drawable|mipmap|xml)\/\w+/g);

  expect(resourceNames).toEqual(
    expect.arrayContaining([...references, 'drawable/ic_notification']),
  );
});

it('has an adaptive icon with a monochrome layer', () => {
  expect(readProjectFile(`${MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome');
});

it.each([
  ['values', 'light'],
  ['values-night', 'dark'],
])('matches the window background in %s to the %s theme', (directoryName, theme) => {
  expect(readProjectFile(`${MAIN}/res/${directoryName}/colors.xml`)).toContain(
    `"window_background">${palette[theme].background}<`,
  );
});

it('packages every font family as an asset', () => {
  const [, assetDirectory] = buildScript.match(/assets\.srcDir "(.+)"/);
  const familyNames = readProjectFile('tailwind.config.js').match(/Figtree-\w+/g);

  const fontFiles = listProjectFiles(`android/app/${assetDirectory}/fonts`, /\.ttf$/);

  expect(fontFiles.sort()).toEqual(familyNames.map(name => `${name}.ttf`).sort());
});

it('signs a release with the keystore from the environment', () => {
  expect(buildScript).toMatch(/release \{\s+signingConfig signingConfigs\.release/);
  expect(buildScript).toContain('storePassword System.getenv("PITCHWARDEN_KEYSTORE_PASSWORD")');
});

it.each([
  ['the version in package.json', `versionName "${version}"`],
  ["react-native-pdf's packaging rule", 'pickFirst "lib/*/libc++_shared.so"'],
  ["the photo picker's androidx.activity version", 'androidx.activity:activity:1.9.'],
])('builds with %s', (_requirement, expectedText) => {
  expect(buildScript).toContain(expectedText);
});
