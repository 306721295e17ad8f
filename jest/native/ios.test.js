const fs = require('node:fs');
const appConfig = require('../../app.json');
const { version } = require('../../package.json');
const { listProjectFiles, readProjectFile, resolveProjectPath } = require('./projectFiles');

const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = readProjectFile('ios/Pitchwarden/Info.plist').replace(/>\s+</g, '><');
const project = readProjectFile('ios/Pitchwarden.xcodeproj/project.pbxproj');
const podfile = readProjectFile('ios/Podfile');
const fontFiles = listProjectFiles('src/assets/fonts', /\.ttf$/);

it('explains the camera and photo permissions, and no others', () => {
  const matches = infoPlist.matchAll(/NS(\w+)UsageDescription<\/key><string>(.*?)</g);

  expect(Object.fromEntries([...matches].map(match => match.slice(1)))).toEqual({
    Camera: expect.stringContaining('Pitchwarden'),
    PhotoLibrary: expect.stringContaining('Pitchwarden'),
    PhotoLibraryAdd: expect.stringContaining('Pitchwarden'),
  });
});

it('compiles only the camera permission handler', () => {
  expect(podfile).toContain("setup_permissions(['Camera'])");
});

it('refuses arbitrary HTTP loads', () => {
  expect(infoPlist).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
});

it.each(fontFiles)('registers and copies %s', fontFile => {
  expect(infoPlist).toContain(`<string>${fontFile}</string>`);
  expect(project).toContain(`/* ${fontFile} in Resources */,`);
});

it('registers the icon font and leaves copying it to its pod', () => {
  expect(infoPlist).toContain('<string>MaterialDesignIcons.ttf</string>');
  expect(project).not.toContain('MaterialDesignIcons.ttf in Resources');
});

it('compiles the scene delegate that the scene manifest names', () => {
  expect(infoPlist).toMatch(/UIApplicationSceneManifest.*\$\(PRODUCT_MODULE_NAME\)\.SceneDelegate/);
  expect(project).toContain('/* SceneDelegate.swift in Sources */,');
});

it('starts the component that index.js registers from the scene delegate only', () => {
  const moduleArgument = `withModuleName: "${appConfig.name}"`;

  expect(readProjectFile('ios/Pitchwarden/SceneDelegate.swift')).toContain(moduleArgument);
  expect(readProjectFile('ios/Pitchwarden/AppDelegate.swift')).not.toContain(moduleArgument);
});

it('raises the deployment target of every pod', () => {
  expect(podfile).toContain("['IPHONEOS_DEPLOYMENT_TARGET'] = min_ios_version_supported");
});

it.each([
  ['PRODUCT_BUNDLE_IDENTIFIER', 'uk.co.pitchwarden.app'],
  ['MARKETING_VERSION', version],
  ['DEVELOPMENT_TEAM', '$(PITCHWARDEN_APPLE_TEAM_ID)'],
])('sets %s to %s in both configurations', (setting, expectedValue) => {
  const matches = project.matchAll(new RegExp(`${setting} = "?(.*?)"?;`, 'g'));

  expect([...matches].map(match => match[1])).toEqual([expectedValue, expectedValue]);
});

it('has a 1024-pixel app icon with no alpha channel', () => {
  const png = fs.readFileSync(
    resolveProjectPath('ios/Pitchwarden/Images.xcassets/AppIcon.appiconset/AppIcon.png'),
  );

  const header = { width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25] };

  expect(header).toEqual({ width: 1024, height: 1024, colorType: PNG_COLOR_TYPE_RGB });
});
