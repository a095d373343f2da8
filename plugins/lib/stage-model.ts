import { createHash } from 'node:crypto';
import { constants, createReadStream, existsSync } from 'node:fs';
import { copyFile, mkdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { WarningAggregator } from 'expo/config-plugins';

import { MODEL_MANIFEST } from '../../src/data/model-manifest';

const SOURCE_PATH = `models/${MODEL_MANIFEST.fileName}`;

export const MISSING_MODEL_REMEDY = `Put the weights at ${SOURCE_PATH} and run prebuild again.`;

async function computeSha256(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  return hash.digest('hex');
}

function assertManifestValue<Value>(description: string, expected: Value, actual: Value): void {
  if (actual !== expected) {
    throw new Error(
      `${SOURCE_PATH} has the wrong ${description}: expected ${expected}, actual ${actual}.`,
    );
  }
}

/**
 * Verifies the weights against the manifest and copies them to `destinationPath`, which is
 * relative to `projectRoot`. Native projects use this copy, so a later change in models/ cannot
 * ship unverified. Missing weights are a warning, or an error when `BUILD_TYPE` is `release`.
 */
export async function stageModel(
  { projectRoot, platform }: { projectRoot: string; platform: 'android' | 'ios' },
  destinationPath: string,
): Promise<void> {
  const source = path.join(projectRoot, SOURCE_PATH);
  const destination = path.join(projectRoot, destinationPath);
  await rm(path.dirname(destination), { recursive: true, force: true });
  await mkdir(path.dirname(destination), { recursive: true });

  if (!existsSync(source)) {
    const problem = `${SOURCE_PATH} is missing`;
    if (process.env.BUILD_TYPE === 'release') {
      throw new Error(`${problem}, and BUILD_TYPE is "release". ${MISSING_MODEL_REMEDY}`);
    }
    WarningAggregator.addWarningForPlatform(
      platform,
      'model',
      `${problem}. Debug builds will have no model, and release builds will fail.`,
    );
    return;
  }

  assertManifestValue('size in bytes', MODEL_MANIFEST.sizeBytes, (await stat(source)).size);
  assertManifestValue('SHA-256', MODEL_MANIFEST.sha256, await computeSha256(source));
  await copyFile(source, destination, constants.COPYFILE_FICLONE);
}
