// Expo compiles a plugin's own file; this hook compiles the TypeScript modules that it imports.
import 'tsx/cjs';

import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  CodeGenerator,
  withDangerousMod,
  withSettingsGradle,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { MODEL_MANIFEST } from '../src/data/model-manifest';
import { withAppGradleBlock, withGradleProperty } from './lib/gradle';
import { withAndroidReleaseRequirement } from './lib/release-requirement';
import { MISSING_MODEL_REMEDY, stageModel } from './lib/stage-model';

const PACK_NAME = 'model_pack';
const ASSETS_DIRECTORY = `${PACK_NAME}/src/main/assets`;
const MODEL_PATH = `android/${ASSETS_DIRECTORY}/${MODEL_MANIFEST.fileName}`;

const PACK_BUILD_SCRIPT = `apply plugin: "com.android.asset-pack"

assetPack {
    packName = "${PACK_NAME}"
    dynamicDelivery {
        deliveryType = "install-time"
    }
}
`;

const APP_BUILD_SCRIPT = `android {
    assetPacks = [":${PACK_NAME}"]
    androidResources {
        noCompress "gguf"
    }
    // Asset packs exist only in app bundles, so the debug APK holds the weights as a plain asset.
    sourceSets.debug.assets.srcDir(rootProject.file("${ASSETS_DIRECTORY}"))
}

gradle.taskGraph.whenReady { graph ->
    if (graph.hasTask(":app:packageRelease")) {
        throw new GradleException("A release APK cannot hold the model's asset pack. Run bundleRelease instead.")
    }
}`;

const withAssetPackModule: ConfigPlugin = (config) => {
  config = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await stageModel({ projectRoot, platform: 'android' }, MODEL_PATH);
      await writeFile(path.join(platformProjectRoot, PACK_NAME, 'build.gradle'), PACK_BUILD_SCRIPT);
      return modConfig;
    },
  ]);
  return withSettingsGradle(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: `include ':${PACK_NAME}'`,
      tag: 'model',
      anchor: /^include ':app'/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });
};

/** Ships the weights in an install-time asset pack, and in the assets of debug builds. */
const withAndroidModel: ConfigPlugin = (config) => {
  config = withAssetPackModule(config);
  config = withAppGradleBlock(config, { tag: 'model', source: APP_BUILD_SCRIPT });
  // Packaging may hold a whole asset in memory, and the template's heap is only 2 GB.
  config = withGradleProperty(config, {
    name: 'org.gradle.jvmargs',
    value: '-Xmx6g -XX:MaxMetaspaceSize=1g',
  });
  return withAndroidReleaseRequirement(config, {
    name: 'model',
    filePath: MODEL_PATH,
    remedy: MISSING_MODEL_REMEDY,
  });
};

export default withAndroidModel;
