import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync, readdirSync, rmSync} from 'node:fs';
import {parse as parsePlist} from 'plist';
import {fonts} from '../../src/theme';

const readText = path => readFileSync(path, 'utf8');
const readPackage = name => JSON.parse(readText(`node_modules/${name}/package.json`));
const runAutolinking = (...args) =>
  JSON.parse(
    execFileSync('npx', ['expo-modules-autolinking', ...args, '--json'], {encoding: 'utf8'}),
  );

const manifest = readText('android/app/src/main/AndroidManifest.xml');
const infoPlist = parsePlist(readText('ios/Roostline/Info.plist'));
const nativePackages = Object.keys(JSON.parse(readText('package.json')).dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`),
);

test.each([
  'ACCESS_FINE_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_BACKGROUND_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'WAKE_LOCK',
  'POST_NOTIFICATIONS',
  'VIBRATE',
])('Android declares %s', permission => {
  expect(manifest).toContain(`<uses-permission android:name="android.permission.${permission}"/>`);
});

test('Android gives the background library’s service the location type', () => {
  expect(
    readText('node_modules/react-native-background-actions/android/src/main/AndroidManifest.xml'),
  ).toContain('RNBackgroundActionsTask');
  expect(manifest).toContain(
    '"com.asterinet.react.bgactions.RNBackgroundActionsTask" android:foregroundServiceType="location"',
  );
});

test.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])(
  'Android has every icon at %s',
  density => {
    const files = ['mipmap', 'drawable'].flatMap(type =>
      readdirSync(`android/app/src/main/res/${type}-${density}`),
    );
    expect(files).toEqual([
      'ic_launcher.png',
      'ic_launcher_foreground.png',
      'ic_launcher_round.png',
      'ic_notification.png',
      'splash_logo.png',
    ]);
  },
);

test.each([
  'NSLocationWhenInUseUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
])('iOS explains %s', key => {
  expect(infoPlist[key]).toMatch(/\w+ \w+.*\.$/);
});

test('iOS allows background location and audio', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['location', 'audio']);
});

test('iOS supports both landscapes', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual(
    expect.arrayContaining([
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]),
  );
});

test('both systems offer to open GPX files', () => {
  expect(manifest).toContain('android:mimeType="application/gpx+xml"');
  expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([
    infoPlist.UTImportedTypeDeclarations[0].UTTypeIdentifier,
  ]);
});

test.each(Object.values(fonts))('the font %s is linked', font => {
  expect(existsSync(`src/assets/fonts/${font}.ttf`)).toBe(true);
  expect(infoPlist.UIAppFonts).toContain(`${font}.ttf`);
  expect(readText('ios/Roostline.xcodeproj/project.pbxproj')).toContain(
    `../src/assets/fonts/${font}.ttf`,
  );
});

test('Android has no second copy of the fonts, which Gradle rejects as duplicate assets', () => {
  expect(existsSync('android/app/src/main/assets/fonts')).toBe(false);
});

test('iOS names a scene delegate that Expo exports, as iOS 27 requires', () => {
  const [scene] =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  expect(readText('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift')).toContain(
    `@objc(${scene.UISceneDelegateClassName})`,
  );
});

test('the iOS privacy manifest declares location and health data', () => {
  const {NSPrivacyCollectedDataTypes} = parsePlist(readText('ios/Roostline/PrivacyInfo.xcprivacy'));
  expect(NSPrivacyCollectedDataTypes.map(entry => entry.NSPrivacyCollectedDataType)).toEqual(
    expect.arrayContaining([
      'NSPrivacyCollectedDataTypePreciseLocation',
      'NSPrivacyCollectedDataTypeHealth',
    ]),
  );
});

test('the Podfile includes the location permission handlers', () => {
  expect(readText('ios/Podfile')).toContain(
    "setup_permissions(['LocationAccuracy', 'LocationAlways', 'LocationWhenInUse'])",
  );
});

test('the geolocation patch is applied', () => {
  expect(
    readText('node_modules/@react-native-community/geolocation/ios/RNCGeolocation.mm'),
  ).toContain('pausesLocationUpdatesAutomatically = NO');
});

test('the maps patch, which keeps error responses out of the tile cache, is applied', () => {
  expect(
    readText('node_modules/react-native-maps/ios/AirMaps/AIRMapUrlTileCachedOverlay.m'),
  ).toContain('statusCode == 200');
});

test.each([
  ['android', 'android'],
  ['ios', 'apple'],
])('autolinking finds every native dependency on %s', (platform, expoPlatform) => {
  const {dependencies} = runAutolinking('react-native-config', '--platform', platform);
  const {modules} = runAutolinking('resolve', '--platform', expoPlatform);
  expect([...Object.keys(dependencies), ...modules.map(module => module.packageName)]).toEqual(
    expect.arrayContaining(nativePackages),
  );
});

test('codegen produces a specification for every library that declares one', () => {
  const outputDirectory = 'build/codegen';
  rmSync(outputDirectory, {recursive: true, force: true});
  execFileSync(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '-p',
    '.',
    '-t',
    'all',
    '-o',
    outputDirectory,
  ]);
  const expectedNames = nativePackages
    .map(name => readPackage(name).codegenConfig)
    .filter(config => config && !config.includesGeneratedCode)
    .map(config => config.name);
  const generatedPaths = readdirSync(outputDirectory, {recursive: true}).join('\n');
  expect(expectedNames.length).toBeGreaterThan(10);
  expect(expectedNames.filter(name => !generatedPaths.includes(name))).toEqual([]);
});
