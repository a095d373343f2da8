import { readFileSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { MODEL_MANIFEST } from '@/data/model-manifest';

import {
  createProjectCopy,
  PREBUILD_TIMEOUT_MS,
  runXcodeRequirements,
  XCODE_PROJECT_PATH,
  type ProjectCopy,
} from './project-copy';

const MODEL_PATH = `ios/Model/${MODEL_MANIFEST.fileName}`;

let project: ProjectCopy;

beforeAll(async () => {
  project = await createProjectCopy();
  const { hasFailed, output } = await project.runPrebuild('ios', { BUILD_TYPE: 'release' });
  if (hasFailed) throw new Error(output);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => project.remove());

it('copies the weights into the project', () => {
  expect(readFileSync(project.resolvePath(MODEL_PATH)).equals(project.modelBytes)).toBe(true);
});

it('adds the weights to the bundle resources', async () => {
  const xcodeProject = await project.readText(XCODE_PROJECT_PATH);
  expect(xcodeProject).toContain(`path = "Model/${MODEL_MANIFEST.fileName}"`);
  expect(xcodeProject.match(/isa = PBXResourcesBuildPhase;[^}]*/)?.[0]).toContain(
    MODEL_MANIFEST.fileName,
  );
});

it('builds llama.rn from source', async () => {
  expect(await project.readText('ios/Podfile')).toMatch(
    /^ENV\['RNLLAMA_BUILD_FROM_SOURCE'\] = '1'$[^]*use_native_modules!/m,
  );
});

it('targets phones and tablets', async () => {
  expect(await project.readText(XCODE_PROJECT_PATH)).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
});

it.each(['increased-memory-limit', 'extended-virtual-addressing'])(
  'has the %s entitlement',
  async (name) => {
    expect(await project.readXml('ios/Otherwise/Otherwise.entitlements')).toContain(
      `<key>com.apple.developer.kernel.${name}</key><true/>`,
    );
  },
);

it.each([
  ['RCTAsyncStorageExcludeFromBackup', '<true/>'],
  ['NSAllowsArbitraryLoads', '<false/>'],
  ['NSFaceIDUsageDescription', '<string>Otherwise uses Face ID to unlock your journal.</string>'],
  ['LSApplicationQueriesSchemes', '<array><string>tel</string><string>sms</string></array>'],
  ['RCTRootViewBackgroundColor', `<integer>${0xffeee7d7}</integer>`],
  [
    'UISupportedInterfaceOrientations',
    '<array><string>UIInterfaceOrientationPortrait</string><string>UIInterfaceOrientationPortraitUpsideDown</string></array>',
  ],
])('sets %s in Info.plist', async (key, value) => {
  expect(await project.readXml('ios/Otherwise/Info.plist')).toContain(`<key>${key}</key>${value}`);
});

describe('privacy manifest', () => {
  const readPrivacyManifest = () => project.readXml('ios/Otherwise/PrivacyInfo.xcprivacy');

  it('declares no tracking', async () => {
    expect(await readPrivacyManifest()).toContain('<key>NSPrivacyTracking</key><false/>');
  });

  it('declares no collected data', async () => {
    expect(await readPrivacyManifest()).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
  });

  it.each(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'])(
    'declares the use of %s APIs',
    async (category) => {
      expect(await readPrivacyManifest()).toContain(`NSPrivacyAccessedAPICategory${category}`);
    },
  );
});

describe('release build', () => {
  it('passes its requirements with the weights and the patch', async () => {
    expect(await runXcodeRequirements(project, 'Release')).toEqual({
      hasFailed: false,
      output: '',
    });
  });

  it.each([MODEL_PATH, 'node_modules/llama.rn/PROMPT_LOGGING_REMOVED'])(
    'fails when %s disappears after prebuild',
    async (filePath) => {
      const originalPath = project.resolvePath(filePath);
      await rename(originalPath, `${originalPath}.moved`);
      onTestFinished(() => rename(`${originalPath}.moved`, originalPath));

      expect(await runXcodeRequirements(project, 'Release')).toEqual({
        hasFailed: true,
        output: expect.stringContaining(`error: A release build requires ${filePath}`),
      });
    },
  );
});
