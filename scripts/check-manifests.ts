// Generates the native projects in a copy of the app, and checks the permissions that they declare.
import assert from 'node:assert/strict';
import { cp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths.ts';
import { runExpo } from './run-expo.ts';

/** Inside the repository, so that the copy resolves the installed packages. */
const PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, '.data/prebuild');

const EXPECTED_ANDROID_PERMISSIONS = [
  'INTERNET',
  'VIBRATE',
  // expo-image-picker requires it for the camera below Android 10.
  'WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // expo-dev-client adds it, with a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function readProjectFile(relativePath: string): Promise<string> {
  return readFile(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

function listMatches(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

await rm(PROJECT_DIRECTORY, { recursive: true, force: true });
for (const name of ['app.json', 'package.json', 'assets']) {
  const sourcePath = path.join(ROOT_DIRECTORY, 'app', name);
  await cp(sourcePath, path.join(PROJECT_DIRECTORY, name), { recursive: true });
}
await runExpo(PROJECT_DIRECTORY, ['prebuild', '--no-install'], { CI: '1' });

const androidManifest = await readProjectFile('android/app/src/main/AndroidManifest.xml');
assert.deepEqual(
  listMatches(androidManifest, /"android\.permission\.(\w+)"(?! tools:node="remove")/g),
  EXPECTED_ANDROID_PERMISSIONS,
);
assert.match(androidManifest, /android:scheme="toile"/);
assert.match(androidManifest, /android:allowBackup="false"/);
assert.doesNotMatch(androidManifest, /usesCleartextTraffic="true"/);

const infoPlist = await readProjectFile('ios/Toile/Info.plist');
assert.deepEqual(listMatches(infoPlist, /<key>(\w+UsageDescription)</g), EXPECTED_IOS_USAGE_KEYS);
assert.match(infoPlist, /<string>toile<\/string>/);
assert.match(infoPlist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);

console.log('The iOS and Android manifests declare only the expected permissions');
