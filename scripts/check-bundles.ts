// Exports the production iOS and Android bundles, and checks their format, sources and size.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths.ts';
import { runExpo } from './run-expo.ts';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, '.data/bundles');
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const DEV_SOURCE_PATTERN =
  /^\/(app\/(dev|test)|server|screenshots|scripts)\/|\/node_modules\/(react-native-web|expo-image-manipulator)\//;

async function readJson<Result>(relativePath: string): Promise<Result> {
  return JSON.parse(await readFile(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

async function checkBundle(platform: string, bundlePath: string): Promise<void> {
  const bundle = await readFile(path.join(EXPORT_DIRECTORY, bundlePath));
  const { sources } = await readJson<{ sources: string[] }>(`${bundlePath}.map`);

  assert.equal(
    bundle.toString('hex', 0, 8),
    HERMES_MAGIC_NUMBER,
    `${platform}: not Hermes bytecode`,
  );
  // DEV_SOURCE_PATTERN can only match while source paths keep this form.
  assert.ok(sources.includes('/app/index.ts'), `${platform}: /app/index.ts is not a source`);
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  assert.deepEqual(devSources, [], `${platform}: the bundle contains ${devSources.join(', ')}`);
  assert.ok(
    bundle.length < MAX_BUNDLE_BYTES,
    `${platform}: the bundle has ${bundle.length} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
  );
  console.log(
    `${platform}: ${(bundle.length / 1e6).toFixed(2)} MB of Hermes bytecode, no dev code`,
  );
}

await runExpo(
  path.join(ROOT_DIRECTORY, 'app'),
  ['export', '--source-maps', '--output-dir', EXPORT_DIRECTORY],
  { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
);
const { fileMetadata } = await readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
  'metadata.json',
);
for (const platform of PLATFORMS) {
  const bundlePath = fileMetadata[platform]?.bundle;
  assert.ok(bundlePath, `${platform}: no bundle was exported`);
  await checkBundle(platform, bundlePath);
}
