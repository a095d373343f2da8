import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { MODEL_MANIFEST } from '@/data/model-manifest';

import { dependencies } from '../../package.json';
import { createProjectCopy, PREBUILD_TIMEOUT_MS, type ProjectCopy } from './project-copy';

const MAIN_DIRECTORY = 'android/app/src/main';
const MODEL_PATH = `android/model_pack/src/main/assets/${MODEL_MANIFEST.fileName}`;

let project: ProjectCopy;
let manifest: string;
let buildScript: string;

beforeAll(async () => {
  project = await createProjectCopy();
  const { hasFailed, output } = await project.runPrebuild('android', { BUILD_TYPE: 'release' });
  if (hasFailed) throw new Error(output);
  manifest = await project.readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
  buildScript = await project.readText('android/app/build.gradle');
}, PREBUILD_TIMEOUT_MS);

afterAll(() => project.remove());

function findPermissions(manifestText: string, attributePattern = '') {
  const pattern = `<uses-permission[^>]*"android\\.permission\\.(\\w+)"[^>]*${attributePattern}`;
  return [...manifestText.matchAll(new RegExp(pattern, 'g'))].map((match) => match[1]);
}

describe('model', () => {
  it('puts the weights in the asset pack', () => {
    expect(readFileSync(project.resolvePath(MODEL_PATH)).equals(project.modelBytes)).toBe(true);
  });

  it('delivers the asset pack at install time', async () => {
    expect(await project.readText('android/model_pack/build.gradle')).toMatch(
      /com\.android\.asset-pack[^]*deliveryType = "install-time"/,
    );
  });

  it('adds the asset pack to the app', async () => {
    expect(await project.readText('android/settings.gradle')).toContain("include ':model_pack'");
    expect(buildScript).toContain('assetPacks = [":model_pack"]');
  });

  it('stores the weights uncompressed', () => {
    expect(buildScript).toContain('noCompress "gguf"');
  });

  it('adds the weights to debug builds', () => {
    expect(buildScript).toContain(
      'sourceSets.debug.assets.srcDir(rootProject.file("model_pack/src/main/assets"))',
    );
  });

  it('refuses a release APK, which would lack the asset pack', () => {
    expect(buildScript).toMatch(/hasTask\(":app:packageRelease"\)\) \{\s+throw/);
  });
});

it.each([MODEL_PATH, 'node_modules/llama.rn/PROMPT_LOGGING_REMOVED'])(
  'makes the release build require %s',
  (filePath) => {
    expect(buildScript).toContain(
      `graph.hasTask(":app:preReleaseBuild") && !rootProject.file("../${filePath}").isFile()`,
    );
    expect(existsSync(project.resolvePath(filePath))).toBe(true);
  },
);

it.each([
  'rnllamaBuildFromSource=true',
  'reactNativeArchitectures=arm64-v8a',
  'android.enableMinifyInReleaseBuilds=true',
  'AsyncStorage_db_size_in_MB=1024',
  'org.gradle.jvmargs=-Xmx6g -XX:MaxMetaspaceSize=1g',
])('sets the Gradle property %s', async (property) => {
  expect((await project.readText('android/gradle.properties')).split('\n')).toContain(property);
});

it("keeps llama.rn's classes through minification", async () => {
  expect(await project.readText('android/app/proguard-rules.pro')).toContain(
    '-keep class com.rnllama.** { *; }',
  );
});

it.each([
  'android:allowBackup="false"',
  'android:dataExtractionRules="@xml/data_extraction_rules"',
  'android:usesCleartextTraffic="false"',
  'android:screenOrientation="portrait"',
])('sets %s in the manifest', (attribute) => {
  expect(manifest).toContain(attribute);
});

it.each(['cloud-backup', 'device-transfer'])("excludes the app's data from %s", async (section) => {
  const rules = await project.readXml(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);
  const sectionBody = rules.match(new RegExp(`<${section}>(.*)</${section}>`))?.[1];
  for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
    expect(sectionBody).toContain(`<exclude domain="${domain}" path="." />`);
  }
});

it('blocks every permission of the template and the dependencies that the app does not use', () => {
  const libraryManifests = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
  const blockedPermissions = findPermissions(manifest, 'tools:node="remove"');
  const grantedPermissions = findPermissions([manifest, ...libraryManifests].join('')).filter(
    (permission) => !blockedPermissions.includes(permission),
  );

  expect(new Set(grantedPermissions)).toEqual(
    // expo-screen-capture registers a callback at startup that needs DETECT_SCREEN_CAPTURE.
    new Set(['DETECT_SCREEN_CAPTURE', 'INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE']),
  );
});

it.each(['tel', 'sms', 'https'])('can query apps that open %s: links', (scheme) => {
  expect(manifest.match(/<queries>.*<\/queries>/)?.[0]).toContain(`android:scheme="${scheme}"`);
});

it('disables the app switcher screenshot on Android 13 and later', async () => {
  expect(
    await project.readText(`${MAIN_DIRECTORY}/java/app/otherwise/journal/MainActivity.kt`),
  ).toMatch(/super\.onCreate[^}]*TIRAMISU\) \{\s+setRecentsScreenshotEnabled\(false\)/);
});

it.each([
  ['values', 'activityBackground', '#EEE7D7'],
  ['values', 'splashscreen_background', '#EEE7D7'],
  ['values-night', 'splashscreen_background', '#141618'],
])('sets %s/%s to %s', async (directory, name, color) => {
  expect(await project.readXml(`${MAIN_DIRECTORY}/res/${directory}/colors.xml`)).toContain(
    `<color name="${name}">${color}</color>`,
  );
});

it.each(['background', 'foreground', 'monochrome'])("generates the icon's %s layer", (layer) => {
  expect(readdirSync(project.resolvePath(`${MAIN_DIRECTORY}/res/mipmap-xxxhdpi`))).toContain(
    `ic_launcher_${layer}.webp`,
  );
});
