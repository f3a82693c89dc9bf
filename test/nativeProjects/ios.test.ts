import { readFileSync } from 'node:fs';

import appJson from '../../app.json';
import packageJson from '../../package.json';

const PNG_COLOR_TYPE_RGB = 2;

const readText = (path: string) => readFileSync(`ios/${path}`, 'utf8');
const infoPlist = readText('RenoKira/Info.plist');
const privacyManifest = readText('RenoKira/PrivacyInfo.xcprivacy');
const xcodeProject = readText('RenoKira.xcodeproj/project.pbxproj');

/** Returns the setting's value in the Debug and Release configurations. */
function getBuildSetting(name: string) {
  return xcodeProject.match(new RegExp(`(?<=\\s${name} = "?)[^";]+`, 'g'));
}

test('the home screen shows the name RenoKira', () => {
  expect(infoPlist).toMatch(/CFBundleDisplayName<\/key>\s+<string>RenoKira</);
});

test('the scene delegate starts the component that index.js registers', () => {
  expect(readText('RenoKira/SceneDelegate.swift')).toContain(
    `withModuleName: "${appJson.name}"`,
  );
});

test('Info.plist names the scene delegate, as the iOS 27 SDK requires', () => {
  expect(infoPlist).toMatch(
    /UISceneDelegateClassName<\/key>\s+<string>\$\(PRODUCT_MODULE_NAME\)\.SceneDelegate</,
  );
});

test('the scene delegate is compiled into the app', () => {
  expect(xcodeProject).toContain('/* SceneDelegate.swift in Sources */,');
});

test.each([
  ['PRODUCT_BUNDLE_IDENTIFIER', 'sg.renokira.app'],
  ['MARKETING_VERSION', packageJson.version],
  ['CODE_SIGN_ENTITLEMENTS', 'RenoKira/RenoKira.entitlements'],
  ['TARGETED_DEVICE_FAMILY', '1'],
])('both configurations set %s to %s', (name, value) => {
  expect(getBuildSetting(name)).toEqual([value, value]);
});

test('the project holds no signing team', () => {
  expect(getBuildSetting('DEVELOPMENT_TEAM')).toBeNull();
});

test('only the camera and the photo library have a usage description', () => {
  expect(infoPlist.match(/\w+(?=UsageDescription<)/g)).toEqual([
    'NSCamera',
    'NSPhotoLibrary',
  ]);
});

test('no string in Info.plist is empty', () => {
  expect(infoPlist).not.toContain('<string></string>');
});

test('the Podfile compiles the camera permission handler', () => {
  expect(readText('Podfile')).toMatch(
    /react-native-permissions\/scripts\/setup\.rb[^]+^setup_permissions\(\['Camera'\]\)/m,
  );
});

test('the passkey domain is an associated domain', () => {
  expect(readText('RenoKira/RenoKira.entitlements')).toContain(
    'webcredentials:$(PASSKEY_RP_ID)',
  );
});

test('the privacy manifest declares what the server stores', () => {
  expect(
    privacyManifest.match(
      /(?<=<string>NSPrivacyCollectedDataType(?!Purpose))\w+/g,
    ),
  ).toEqual([
    'EmailAddress',
    'UserID',
    'PhotosorVideos',
    'OtherUserContent',
    'OtherFinancialInfo',
  ]);
});

test('the privacy manifest declares no tracking', () => {
  expect(privacyManifest).not.toMatch(/Tracking<\/key>\s+<true/);
});

test('the privacy manifest is copied into the app', () => {
  expect(xcodeProject).toContain('/* PrivacyInfo.xcprivacy in Resources */,');
});

test('the launch screen shows the logo', () => {
  expect(readText('RenoKira/LaunchScreen.storyboard')).toContain(
    'image="LaunchLogo"',
  );
});

test('the icon is 1024 pixels square without an alpha channel, as the App Store requires', () => {
  const png = readFileSync(
    'ios/RenoKira/Images.xcassets/AppIcon.appiconset/icon.png',
  );

  expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([
    1024,
    1024,
    PNG_COLOR_TYPE_RGB,
  ]);
});
