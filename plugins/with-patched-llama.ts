// Expo compiles a plugin's own file; this hook compiles the TypeScript modules that it imports.
import 'tsx/cjs';

import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  CodeGenerator,
  withDangerousMod,
  withPodfile,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { withGradleProperty } from './lib/gradle';
import { findUnpatchedFiles } from './lib/patch';
import {
  withAndroidReleaseRequirement,
  withIosReleaseRequirement,
} from './lib/release-requirement';

/** The patch creates this file, and `npm ci` removes it together with the rest of the patch. */
const PATCH_MARKER = {
  name: 'llama.rn-patch',
  filePath: 'node_modules/llama.rn/PROMPT_LOGGING_REMOVED',
  remedy: 'Unpatched, llama.rn writes prompts to the system log. Use: npm run prebuild',
};

function assertPatchApplied(projectRoot: string): void {
  function readProjectFile(filePath: string): string {
    const absolutePath = path.join(projectRoot, filePath);
    return existsSync(absolutePath) ? readFileSync(absolutePath, 'utf8') : '';
  }

  const { version } = JSON.parse(readProjectFile('node_modules/llama.rn/package.json'));
  const patchPath = `patches/llama.rn+${version}.patch`;
  const patchText = readProjectFile(patchPath);
  if (patchText === '') {
    throw new Error(`${patchPath} is missing. Review the log statements of llama.rn ${version}.`);
  }

  const unpatchedFiles = findUnpatchedFiles(patchText, readProjectFile);
  if (unpatchedFiles.length > 0) {
    throw new Error(
      `${patchPath} is not applied to ${unpatchedFiles.join(', ')}. ${PATCH_MARKER.remedy}`,
    );
  }
}

const withSourceBuild: ConfigPlugin = (config) => {
  config = withGradleProperty(config, { name: 'rnllamaBuildFromSource', value: 'true' });
  return withPodfile(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: "ENV['RNLLAMA_BUILD_FROM_SOURCE'] = '1'",
      tag: 'llama-source-build',
      anchor: /^prepare_react_native_project!/,
      offset: 0,
      comment: '#',
    }).contents;
    return modConfig;
  });
};

/** Builds llama.rn from source, and only with the patch that stops it from logging prompts. */
const withPatchedLlama: ConfigPlugin = (config) => {
  for (const platform of ['android', 'ios'] as const) {
    config = withDangerousMod(config, [
      platform,
      (modConfig) => {
        assertPatchApplied(modConfig.modRequest.projectRoot);
        return modConfig;
      },
    ]);
  }
  config = withAndroidReleaseRequirement(config, PATCH_MARKER);
  config = withIosReleaseRequirement(config, PATCH_MARKER);
  return withSourceBuild(config);
};

export default withPatchedLlama;
