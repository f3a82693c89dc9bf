import { existsSync, readFileSync } from 'node:fs';

import appJson from '../../app.json';
import palettes from '../../src/shared/ui/theme/palettes.json';

const RESOURCES = 'android/app/src/main/res';

const readText = (path: string) => readFileSync(path, 'utf8');
const manifest = readText('android/app/src/main/AndroidManifest.xml');
const buildScript = readText('android/app/build.gradle');
const mainActivity = readText(
  'android/app/src/main/java/sg/renokira/app/MainActivity.kt',
);

test('the launcher shows the name RenoKira', () => {
  expect(readText(`${RESOURCES}/values/strings.xml`)).toContain(
    '"app_name">RenoKira<',
  );
});

test('the activity starts the component that index.js registers', () => {
  expect(mainActivity).toContain(
    `getMainComponentName(): String = "${appJson.name}"`,
  );
});

test("the application id is the package that the server's asset links name", () => {
  const [, applicationId] = /applicationId (".+")/.exec(buildScript)!;

  expect(readText('server/src/renokira/auth/passkeys/well_known.py')).toContain(
    `ANDROID_PACKAGE_NAME = ${applicationId}`,
  );
});

test('the manifest asks for the network and the camera only', () => {
  expect(manifest.match(/(?<=android\.permission\.)\w+/g)).toEqual([
    'INTERNET',
    'CAMERA',
  ]);
});

test('a device without a camera can install the app', () => {
  expect(manifest).toContain(
    '"android.hardware.camera" android:required="false"',
  );
});

test('the offline records stay out of cloud backups', () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

test('edge-to-edge is enabled on every Android version', () => {
  expect(readText('android/gradle.properties')).toMatch(
    /^edgeToEdgeEnabled=true$/m,
  );
});

test('the activity sets the react-native-screens fragment factory before it restores state', () => {
  expect(mainActivity).toMatch(
    /RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  );
});

test('only the debug build is signed with the debug key', () => {
  expect(
    buildScript.match(/\w+(?= \{\s+signingConfig signingConfigs\.debug)/g),
  ).toEqual(['debug']);
  expect(buildScript.match(/signingConfigs\.debug/g)).toHaveLength(1);
});

test('gradle.properties holds no signing property', () => {
  expect(readText('android/gradle.properties')).not.toContain(
    'RENOKIRA_UPLOAD',
  );
});

test.each([
  ['values', palettes.light.background],
  ['values-night', palettes.dark.background],
])("the launch background in %s is the theme's", (directory, color) => {
  expect(readText(`${RESOURCES}/${directory}/colors.xml`)).toContain(
    `"background">${color}<`,
  );
});

test.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])(
  'every icon layer exists at %s',
  density => {
    const missingPaths = ['', '_round', '_foreground', '_monochrome']
      .map(suffix => `${RESOURCES}/mipmap-${density}/ic_launcher${suffix}.png`)
      .filter(path => !existsSync(path));

    expect(missingPaths).toEqual([]);
  },
);
