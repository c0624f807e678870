import {readFileSync} from 'node:fs';
import app from '../../app.json';
import {version} from '../../package.json';
import {readSettings} from '../../src/config/settings';

const read = path => readFileSync(path, 'utf8');
const manifest = read('android/app/src/main/AndroidManifest.xml');

test('the root Gradle file pins one version of play-services-location', () => {
  expect(read('android/build.gradle')).toMatch(
    /playServicesLocationVersion = "[\d.]+"/,
  );
});

test('backup and device transfer are off', () => {
  expect(manifest).toMatch(
    /allowBackup="false"\s+android:dataExtractionRules="@xml\/data_extraction_rules"/,
  );
  expect(
    read('android/app/src/main/res/xml/data_extraction_rules.xml'),
  ).toMatch(/<device-transfer>\s+<exclude domain="root"/);
  expect(read('ios/Lotseal/AppDelegate.swift')).toContain(
    'isExcludedFromBackup = true',
  );
});

test('Android asks for the network, location and the camera alone', () => {
  const asked = [...manifest.matchAll(/android\.permission\.(\w+)" \/>/g)].map(
    ([, name]) => name,
  );
  expect(asked).toEqual([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
  ]);
});

test('a release is not signed with the debug key, and allows no cleartext', () => {
  expect(read('android/app/build.gradle')).toMatch(
    /release \{\s+signingConfig signingConfigs\.release/,
  );
  expect(read('ios/Lotseal/Info.plist')).not.toContain(
    'NSAppTransportSecurity',
  );
});

test('encrypted storage, as installed, cannot fall back to plain preferences', () => {
  const source =
    'android/src/main/java/com/emeraldsanto/encryptedstorage/RNEncryptedStorageModule.java';
  expect(
    read(`node_modules/react-native-encrypted-storage/${source}`),
  ).not.toContain('context.getSharedPreferences');
});

test('the app, the package and the iOS project have one version', () => {
  expect(app.version).toBe(version);
  expect(read('ios/Lotseal.xcodeproj/project.pbxproj')).toContain(
    `MARKETING_VERSION = ${version};`,
  );
});

test('a build names the settings that it lacks, and works out the rest', () => {
  expect(readSettings({apiKey: 'key'})).toEqual({
    missing: ['LOTSEAL_FIREBASE_PROJECT_ID'],
  });
  expect(readSettings({apiKey: 'key', projectId: 'acme'}).functionsUrl).toBe(
    'https://europe-west1-acme.cloudfunctions.net',
  );
});
