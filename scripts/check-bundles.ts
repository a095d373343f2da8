/** Exports the production entry for iOS and Android, and checks each Hermes bundle. */
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { findBundleViolations, MAX_BUNDLE_BYTES, type Bundle } from './bundle-rules';
import { runExpo } from './run-expo';
import { runScript } from './run-script';

const OUTPUT_DIRECTORY = 'output/bundles';
const PLATFORMS = ['ios', 'android'];

async function readJson<Value>(filePath: string): Promise<Value> {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function readBundle(platform: string): Promise<Bundle> {
  const { fileMetadata } = await readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
    path.join(OUTPUT_DIRECTORY, 'metadata.json'),
  );
  const bundleName = fileMetadata[platform]?.bundle;
  if (!bundleName?.endsWith('.hbc')) {
    throw new Error(`${OUTPUT_DIRECTORY}/metadata.json lists no Hermes bundle for ${platform}.`);
  }
  const bundlePath = path.join(OUTPUT_DIRECTORY, bundleName);
  const { sources } = await readJson<{ sources: string[] }>(`${bundlePath}.map`);
  return { platform, sizeBytes: (await stat(bundlePath)).size, modulePaths: sources };
}

async function checkBundles(): Promise<void> {
  await runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);

  const bundles = await Promise.all(PLATFORMS.map(readBundle));
  for (const { platform, sizeBytes, modulePaths } of bundles) {
    console.log(
      `${platform}: ${sizeBytes} of ${MAX_BUNDLE_BYTES} bytes, ${modulePaths.length} modules`,
    );
  }
  for (const violation of bundles.flatMap(findBundleViolations)) {
    console.error(violation);
    process.exitCode = 1;
  }
}

runScript(checkBundles);
