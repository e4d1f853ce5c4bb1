import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { runExpo } from '@/scripts/lib/expoCli';
import { projectPath } from '@/scripts/lib/project';

import { TempFolder } from '../support/tempFolder';

const copy = new TempFolder();
const read = file => fs.readFileSync(copy.at(`android/${file}`), 'utf8');
let linked, main, release, libraries;

function autolinking(command) {
  const cli = projectPath('node_modules/expo/bin/autolinking');
  return JSON.parse(
    execFileSync(process.execPath, [cli, command, '--platform', 'android', '--json'], {
      cwd: copy.root,
      encoding: 'utf8',
    })
  );
}

async function manifestAt(file) {
  return (await XML.parseXMLAsync(fs.readFileSync(file, 'utf8'))).manifest || {};
}

const permissionsOf = manifest => (manifest['uses-permission'] ?? []).map(({ $ }) => $);
const shortName = permission => permission['android:name'].replace('android.permission.', '');

beforeAll(async () => {
  for (const entry of ['app.json', 'package.json', 'assets', 'plugins', 'modules']) {
    fs.cpSync(projectPath(entry), copy.at(entry), { recursive: true });
  }
  fs.symlinkSync(projectPath('node_modules'), copy.at('node_modules'));
  runExpo(['prebuild', '--platform', 'android', '--no-install'], copy.root);

  linked = autolinking('resolve').modules.flatMap(({ projects }) => projects ?? []);
  const others = Object.values(autolinking('react-native-config').dependencies).map(
    ({ platforms }) => platforms.android
  );
  const files = [
    ...linked,
    ...others,
    { sourceDir: projectPath('node_modules/react-native/ReactAndroid') },
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(file => fs.existsSync(file));
  libraries = await Promise.all(files.map(manifestAt));
  main = await manifestAt(copy.at('android/app/src/main/AndroidManifest.xml'));
  release = await manifestAt(copy.at('android/app/src/release/AndroidManifest.xml'));
});
afterAll(() => copy.dispose());

test('the module is autolinked', () => {
  const classes = linked.flatMap(({ modules }) => modules.map(({ classifier }) => classifier));
  expect(classes).toContain('app.storagecleaner.bridge.StorageBridgeModule');
});

test('a release has no permission beyond storage, and a development build keeps INTERNET', () => {
  expect(libraries.length).toBeGreaterThan(10);
  const asked = new Set([main, ...libraries].flatMap(permissionsOf).map(shortName));
  expect(asked).toContain('INTERNET');
  for (const permission of permissionsOf(release)) {
    if (permission['tools:node'] === 'remove') asked.delete(shortName(permission));
    else asked.add(shortName(permission));
  }
  expect([...asked].sort()).toEqual([
    'MANAGE_EXTERNAL_STORAGE',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('read and write access ends at Android 10, which gets legacy storage', () => {
  const readWrite = permissionsOf(main).filter(permission =>
    shortName(permission).endsWith('_STORAGE')
  );
  expect(readWrite).toMatchObject(
    Array(2).fill({ 'android:maxSdkVersion': '29', 'tools:replace': 'android:maxSdkVersion' })
  );
  expect(main.application[0].$['android:requestLegacyExternalStorage']).toBe('true');
});

test('backup and transfer are off', () => {
  expect(main.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  const rules = read('app/src/main/res/xml/data_extraction_rules.xml');
  expect(rules).toMatch(
    /<cloud-backup>[^]*exclude domain="database"[^]*<device-transfer>[^]*exclude domain="database"/
  );
});

test('a release is for Android 8 up, minified, signed from the environment, with its own icons', () => {
  expect(read('gradle.properties').split('\n')).toEqual(
    expect.arrayContaining(['android.minSdkVersion=26', 'android.enableMinifyInReleaseBuilds=true'])
  );
  expect(read('app/build.gradle')).toContain("storeFile file(System.getenv('RELEASE_KEYSTORE'))");
  expect(read('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
  expect(read('app/src/main/res/values/styles.xml')).toContain('splashscreen_logo');
});
