import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

import { withAppGradleBlock } from './gradle';

/**
 * A file without which the native build of a release fails. Prebuild cannot enforce this alone:
 * one generated project builds both debug and release, and files can change after prebuild.
 */
interface ReleaseRequirement {
  name: string;
  /** Relative to the project root, with forward slashes. */
  filePath: string;
  /** Ends the error message. Must contain no quotes, `$` or backticks. */
  remedy: string;
}

function formatMessage({ filePath, remedy }: ReleaseRequirement): string {
  return `A release build requires ${filePath}. ${remedy}`;
}

export const withAndroidReleaseRequirement: ConfigPlugin<ReleaseRequirement> = (
  config,
  requirement,
) =>
  withAppGradleBlock(config, {
    tag: `require-${requirement.name}`,
    source: `gradle.taskGraph.whenReady { graph ->
    if (graph.hasTask(":app:preReleaseBuild") && !rootProject.file("../${requirement.filePath}").isFile()) {
        throw new GradleException("${formatMessage(requirement)}")
    }
}`,
  });

export const withIosReleaseRequirement: ConfigPlugin<ReleaseRequirement> = (config, requirement) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const phaseName = `Require ${requirement.name}`;
    if (project.pbxItemByComment(phaseName, 'PBXShellScriptBuildPhase')) return modConfig;

    const { buildPhase } = project.addBuildPhase([], 'PBXShellScriptBuildPhase', phaseName, null, {
      shellPath: '/bin/sh',
      shellScript:
        `if [ "$CONFIGURATION" != Debug ] && [ ! -f "$SRCROOT/../${requirement.filePath}" ]; ` +
        `then echo "error: ${formatMessage(requirement)}"; exit 1; fi`,
    });
    buildPhase.alwaysOutOfDate = 1;
    return modConfig;
  });
