// Expo compiles a plugin's own file; this hook compiles the TypeScript modules that it imports.
import 'tsx/cjs';

import { existsSync } from 'node:fs';
import path from 'node:path';

import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

import { MODEL_MANIFEST } from '../src/data/model-manifest';
import { withIosReleaseRequirement } from './lib/release-requirement';
import { MISSING_MODEL_REMEDY, stageModel } from './lib/stage-model';

const GROUP_NAME = 'Resources';
const RESOURCE_PATH = `Model/${MODEL_MANIFEST.fileName}`;
const MODEL_PATH = `ios/${RESOURCE_PATH}`;

/** Ships the weights as a resource at the root of the app bundle. */
const withIosModel: ConfigPlugin = (config) => {
  config = withXcodeProject(config, async (modConfig) => {
    const { projectRoot } = modConfig.modRequest;
    await stageModel({ projectRoot, platform: 'ios' }, MODEL_PATH);
    if (existsSync(path.join(projectRoot, MODEL_PATH))) {
      IOSConfig.XcodeUtils.ensureGroupRecursively(modConfig.modResults, GROUP_NAME);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: RESOURCE_PATH,
        groupName: GROUP_NAME,
        isBuildFile: true,
        project: modConfig.modResults,
      });
    }
    return modConfig;
  });
  return withIosReleaseRequirement(config, {
    name: 'model',
    filePath: MODEL_PATH,
    remedy: MISSING_MODEL_REMEDY,
  });
};

export default withIosModel;
