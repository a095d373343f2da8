import {
  AndroidConfig,
  CodeGenerator,
  withAppBuildGradle,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Sets `name` to `value` in android/gradle.properties. */
export const withGradleProperty: ConfigPlugin<{ name: string; value: string }> = (
  config,
  { name, value },
) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(modConfig.modResults, name, value);
    return modConfig;
  });

/** Adds the Groovy `source` to android/app/build.gradle, replacing a block with the same `tag`. */
export const withAppGradleBlock: ConfigPlugin<{ tag: string; source: string }> = (
  config,
  { tag, source },
) =>
  withAppBuildGradle(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: source,
      tag,
      anchor: /^dependencies \{/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
