import { rm, writeFile } from 'node:fs/promises';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import {
  computeSha256,
  createProjectCopy,
  MODEL_SOURCE_PATH,
  PREBUILD_TIMEOUT_MS,
  runXcodeRequirements,
  XCODE_PROJECT_PATH,
  type ProjectCopy,
} from './project-copy';

vi.setConfig({ testTimeout: PREBUILD_TIMEOUT_MS, hookTimeout: PREBUILD_TIMEOUT_MS });

let project: ProjectCopy;

beforeEach(async () => {
  project = await createProjectCopy();
});

afterEach(() => project.remove());

function createFailure(message: string) {
  return { hasFailed: true, output: expect.stringContaining(message) };
}

it('fails on weights of the wrong size, naming both sizes', async () => {
  await writeFile(project.resolvePath(MODEL_SOURCE_PATH), project.modelBytes.subarray(0, 100));
  expect(await project.runPrebuild('ios')).toEqual(
    createFailure(`wrong size in bytes: expected ${project.modelBytes.length}, actual 100.`),
  );
});

it('fails on weights with the wrong digest, naming both digests', async () => {
  const corruptBytes = Buffer.alloc(project.modelBytes.length);
  await writeFile(project.resolvePath(MODEL_SOURCE_PATH), corruptBytes);
  expect(await project.runPrebuild('android')).toEqual(
    createFailure(
      `expected ${computeSha256(project.modelBytes)}, actual ${computeSha256(corruptBytes)}.`,
    ),
  );
});

it.each(['android', 'ios'] as const)(
  'fails for %s when llama.rn is unpatched',
  async (platform) => {
    await project.revertPatch();
    expect(await project.runPrebuild(platform)).toEqual(createFailure('.patch is not applied to'));
  },
);

it('fails when there is no patch for the installed version of llama.rn', async () => {
  await writeFile(
    project.resolvePath('node_modules/llama.rn/package.json'),
    JSON.stringify({ name: 'llama.rn', version: '9.0.0' }),
  );
  expect(await project.runPrebuild('ios')).toEqual(
    createFailure('patches/llama.rn+9.0.0.patch is missing'),
  );
});

describe('without weights', () => {
  beforeEach(() => rm(project.resolvePath(MODEL_SOURCE_PATH)));

  it('fails for a release', async () => {
    expect(await project.runPrebuild('ios', { BUILD_TYPE: 'release' })).toEqual(
      createFailure(`${MODEL_SOURCE_PATH} is missing`),
    );
  });

  it.each(['android', 'ios'] as const)('warns for a development build on %s', async (platform) => {
    expect(await project.runPrebuild(platform)).toEqual({
      hasFailed: false,
      output: expect.stringContaining(`${MODEL_SOURCE_PATH} is missing`),
    });
  });

  it('generates an Xcode project that permits Debug and refuses Release', async () => {
    await project.runPrebuild('ios');
    expect(await project.readText(XCODE_PROJECT_PATH)).not.toContain('.gguf in Resources');
    expect(await runXcodeRequirements(project, 'Debug')).toEqual({ hasFailed: false, output: '' });
    expect(await runXcodeRequirements(project, 'Release')).toEqual(
      createFailure('A release build requires ios/Model/'),
    );
  });
});
