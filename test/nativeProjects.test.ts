import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { version } from '../app.json';
import { ACTIVITY_STOPPED_EVENT } from '../src/hooks/useAppLock';

const rootDirectory = join(__dirname, '..');

function readText(path: string) {
  return readFileSync(join(rootDirectory, path), 'utf8');
}

const manifest = readText('android/app/src/main/AndroidManifest.xml');
const infoPlist = readText('ios/Threefold/Info.plist').replace(/>\s+</g, '><');
const xcodeProject = readText('ios/Threefold.xcodeproj/project.pbxproj');

describe('Android', () => {
  test('release builds refuse cleartext', () => {
    // The React Native Gradle plugin sets the placeholder to false for the release build type.
    expect(manifest).toContain('android:usesCleartextTraffic="${usesCleartextTraffic}"');
    expect(manifest).not.toContain('networkSecurityConfig');
    expect(readText('android/app/build.gradle')).not.toContain('usesCleartextTraffic');
  });

  test('release builds are not signed with the debug key', () => {
    expect(readText('android/app/build.gradle')).not.toContain('signingConfigs.debug');
  });

  test('app data is excluded from backups and device transfers', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  });

  test.each(['READ', 'WRITE'])('the %s_EXTERNAL_STORAGE permission is removed', access => {
    expect(manifest).toContain(`${access}_EXTERNAL_STORAGE" tools:node="remove"`);
  });

  test('the activity emits the event on which the app locks', () => {
    expect(readText('android/app/src/main/java/app/threefold/MainActivity.kt')).toContain(
      `emitDeviceEvent("${ACTIVITY_STOPPED_EVENT}")`,
    );
  });

  test('the camera permission is not declared, since the picker would then require it', () => {
    expect(manifest).not.toContain('permission.CAMERA');
  });
});

describe('iOS', () => {
  test('release builds refuse cleartext', () => {
    expect(infoPlist).toContain(
      '<key>NSAppTransportSecurity</key><dict>' +
        '<key>NSAllowsArbitraryLoads</key><false/>' +
        '<key>NSAllowsLocalNetworking</key><false/>' +
        '</dict>',
    );
  });

  test.each(['Camera', 'FaceID', 'Microphone', 'PhotoLibrary', 'PhotoLibraryAdd'])(
    'the %s permission has a purpose string',
    name => {
      expect(infoPlist).toContain(`<key>NS${name}UsageDescription</key><string>Threefold `);
    },
  );

  test.each(readdirSync(join(rootDirectory, 'src/assets/fonts')))(
    'the font %s is bundled and registered',
    fileName => {
      expect(xcodeProject).toContain(`${fileName} in Resources */,`);
      expect(infoPlist).toContain(`<string>${fileName}</string>`);
    },
  );

  test('both build configurations have the version in app.json', () => {
    const expectedSetting = `MARKETING_VERSION = ${version};`;

    expect(xcodeProject.match(/MARKETING_VERSION.*/g)).toEqual([expectedSetting, expectedSetting]);
  });
});
