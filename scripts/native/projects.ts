import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import packageJson from '../../package.json';
import { PACKAGE_MIME_TYPE } from '../../src/domain/packageArchive';
import { fonts } from '../../src/theme/tokens';
import type { NativePlatform } from './bundle';

/** Android grants these at installation, without asking the user. */
const INSTALL_TIME_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'INTERNET', 'VIBRATE', 'WAKE_LOCK'];

const FONT_FILES = Object.values(fonts).map(fontName => `${fontName}.ttf`);

function assertFileContains(filePath: string, expectedTexts: string[]): void {
  const content = readFileSync(filePath, 'utf8');
  for (const expected of expectedTexts) {
    assert.ok(content.includes(expected), `${filePath} does not contain ${expected}`);
  }
}

function listNativeDependencies(): string[] {
  return Object.keys(packageJson.dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(entry => /\.podspec$|^expo-module\.config\.json$/.test(entry)),
  );
}

function runAutolinking<Result>(command: string, platform: string): Result {
  const flags = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', flags, { encoding: 'utf8' }));
}

function listLinkedPackages(platform: NativePlatform): string[] {
  const { dependencies } = runAutolinking<{ dependencies: object }>('react-native-config', platform);
  const { modules } = runAutolinking<{ modules: { packageName: string }[] }>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return [...Object.keys(dependencies), ...modules.map(module => module.packageName)];
}

export function checkAutolinking(platform: NativePlatform): void {
  const linkedPackages = listLinkedPackages(platform);
  assert.deepEqual(
    listNativeDependencies().filter(name => !linkedPackages.includes(name)),
    [],
  );
}

export function checkIosProject(): void {
  const infoPath = 'ios/Cutaway/Info.plist';
  assertFileContains(infoPath, ['CFBundleDocumentTypes', '<string>cadpkg</string>', PACKAGE_MIME_TYPE, ...FONT_FILES]);
  assertFileContains(
    'ios/Cutaway.xcodeproj/project.pbxproj',
    FONT_FILES.map(fileName => `${fileName} in Resources`),
  );
  assert.doesNotMatch(readFileSync(infoPath, 'utf8'), /UsageDescription/, `${infoPath} declares a permission`);
}

/** Returns the permissions that the manifests request, less those that the app's manifest removes. */
function listMergedPermissions(manifestPaths: string[]): string[] {
  const elements = manifestPaths.flatMap(
    manifestPath => readFileSync(manifestPath, 'utf8').match(/<uses-permission[^>]*>/g) ?? [],
  );
  const getPermission = (element: string) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(element)![1];
  const removed = elements.filter(element => element.includes('tools:node="remove"')).map(getPermission);
  return elements.map(getPermission).filter(permission => !removed.includes(permission));
}

export function checkAndroidProject(): void {
  const manifestPath = 'android/app/src/main/AndroidManifest.xml';
  assertFileContains(manifestPath, [
    'android:allowBackup="false"',
    'android.intent.action.SEND',
    ...[PACKAGE_MIME_TYPE, 'application/octet-stream'].map(
      type => `android:scheme="content" android:mimeType="${type}"`,
    ),
  ]);
  assertFileContains('android/app/build.gradle', ['signingConfig signingConfigs.release']);
  assert.deepEqual(
    FONT_FILES.filter(fileName => !existsSync(`android/app/src/main/assets/fonts/${fileName}`)),
    [],
  );

  const libraryManifests = listLinkedPackages('android')
    .map(name => `node_modules/${name}/android/src/main`)
    .flatMap(directory => [`${directory}/AndroidManifest.xml`, `${directory}/AndroidManifestNew.xml`])
    .filter(existsSync);
  const permissions = listMergedPermissions([manifestPath, ...libraryManifests]);
  assert.deepEqual(
    permissions.filter(permission => !INSTALL_TIME_PERMISSIONS.includes(permission)),
    [],
  );
}
