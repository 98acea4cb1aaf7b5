import {XMLParser} from 'fast-xml-parser';
import {existsSync, readFileSync} from 'node:fs';
import {dependencies} from '../package.json';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function readXml(path: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: name => name === 'uses-permission',
  });
  return parser.parse(readFileSync(path, 'utf8'));
}

function readPermissions(manifestPath: string): {name: string; node?: string}[] {
  return existsSync(manifestPath) ? (readXml(manifestPath).manifest['uses-permission'] ?? []) : [];
}

function listLibraryManifestPaths(): string[] {
  return Object.keys(dependencies).flatMap(name =>
    ['android/src/main/AndroidManifest.xml', 'android/src/main/AndroidManifestNew.xml'].map(
      manifestPath => `node_modules/${name}/${manifestPath}`,
    ),
  );
}

function readInfoPlistKeys(): string[] {
  return readXml('ios/BeerScoresheet/Info.plist').plist.dict.key;
}

test('the Android release manifest removes every permission that it or a library declares', () => {
  const manifestPaths = [MANIFEST_PATH, 'android/app/src/release/AndroidManifest.xml', ...listLibraryManifestPaths()];
  const permissions = manifestPaths.flatMap(readPermissions);
  const removedNames = permissions.filter(({node}) => node === 'remove').map(({name}) => name);

  expect(permissions.filter(({name}) => !removedNames.includes(name))).toEqual([]);
});

test('the Android permission check reads the manifests of the libraries', () => {
  expect(listLibraryManifestPaths().flatMap(readPermissions)).toContainEqual({
    name: 'android.permission.WRITE_EXTERNAL_STORAGE',
  });
});

test('the Android manifest disables backup', () => {
  expect(readXml(MANIFEST_PATH).manifest.application).toMatchObject({
    allowBackup: 'false',
    fullBackupContent: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('the Android %s rules exclude every storage domain', section => {
  const rules = readXml('android/app/src/main/res/xml/data_extraction_rules.xml')['data-extraction-rules'];

  expect(rules[section]).toEqual({exclude: BACKUP_DOMAINS.map(domain => ({domain, path: '.'}))});
});

test('the Android release build does not use the debug signing key', () => {
  expect(readFileSync('android/app/build.gradle', 'utf8')).not.toContain('signingConfigs.debug');
});

test('Info.plist declares no permission', () => {
  const keys = readInfoPlistKeys();

  expect(keys).toContain('CFBundleIdentifier');
  expect(keys.filter(key => key.endsWith('UsageDescription'))).toEqual([]);
});

test('Info.plist exposes the documents directory to neither iCloud Drive nor file sharing', () => {
  expect(readInfoPlistKeys().filter(key => /Ubiquitous|FileSharing|OpeningDocumentsInPlace/.test(key))).toEqual([]);
});

test('the Xcode project has no entitlements, which iCloud storage requires', () => {
  expect(readFileSync('ios/BeerScoresheet.xcodeproj/project.pbxproj', 'utf8')).not.toContain('CODE_SIGN_ENTITLEMENTS');
});
