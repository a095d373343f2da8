import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cp, mkdtemp, readdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MODEL_MANIFEST } from '@/data/model-manifest';

import { writeSentenceModel } from '../engine/sentence-model';

const COPIED_PATHS = [
  'app.json',
  'package.json',
  'tsconfig.json',
  'assets',
  'patches',
  'plugins',
  'src/data',
  'node_modules/llama.rn',
];

export const MODEL_SOURCE_PATH = `models/${MODEL_MANIFEST.fileName}`;
export const XCODE_PROJECT_PATH = 'ios/Otherwise.xcodeproj/project.pbxproj';
export const PREBUILD_TIMEOUT_MS = 300_000;

export type ProjectCopy = Awaited<ReturnType<typeof createProjectCopy>>;

export function computeSha256(bytes: Buffer) {
  return createHash('sha256').update(bytes).digest('hex');
}

/**
 * Copies the project into a temporary directory, with a tiny model that its manifest describes.
 * llama.rn is a real copy, which patch-package may change; the other packages are symbolic links.
 */
export async function createProjectCopy() {
  const root = await mkdtemp(path.join(tmpdir(), 'otherwise-prebuild-'));
  const resolvePath = (relativePath: string) => path.join(root, relativePath);

  for (const copiedPath of COPIED_PATHS) {
    await cp(copiedPath, resolvePath(copiedPath), { recursive: true });
  }
  for (const name of await readdir('node_modules')) {
    if (name === 'llama.rn' || name === '.cache') continue;
    await symlink(path.resolve('node_modules', name), resolvePath(`node_modules/${name}`));
  }

  await writeSentenceModel(resolvePath(MODEL_SOURCE_PATH));
  const modelBytes = await readFile(resolvePath(MODEL_SOURCE_PATH));
  await writeFile(
    resolvePath('src/data/model-manifest.json'),
    JSON.stringify({
      ...MODEL_MANIFEST,
      sizeBytes: modelBytes.length,
      sha256: computeSha256(modelBytes),
    }),
  );

  function runCommand(command: string, commandArguments: string[], environment = {}) {
    const env = {
      ...process.env,
      BUILD_TYPE: '',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...environment,
    };
    return new Promise<{ hasFailed: boolean; output: string }>((resolve) => {
      execFile(command, commandArguments, { cwd: root, env }, (error, stdout, stderr) =>
        resolve({ hasFailed: error !== null, output: stdout + stderr }),
      );
    });
  }

  async function runPatchPackage(...flags: string[]) {
    const { hasFailed, output } = await runCommand(process.execPath, [
      'node_modules/patch-package/index.js',
      '--error-on-fail',
      ...flags,
    ]);
    if (hasFailed) throw new Error(`patch-package failed:\n${output}`);
  }

  await runPatchPackage();

  return {
    modelBytes,
    resolvePath,
    runCommand,
    revertPatch: () => runPatchPackage('--reverse'),
    runPrebuild: (platform: 'android' | 'ios', environment = {}) =>
      runCommand(
        process.execPath,
        ['node_modules/expo/bin/cli', 'prebuild', '--no-install', '--platform', platform],
        environment,
      ),
    readText: (relativePath: string) => readFile(resolvePath(relativePath), 'utf8'),
    /** Returns the XML file without whitespace between its tags. */
    readXml: async (relativePath: string) =>
      (await readFile(resolvePath(relativePath), 'utf8')).replace(/>\s+</g, '><'),
    remove: () => rm(root, { recursive: true }),
  };
}

/** Runs the scripts of the generated "Require …" build phases with Xcode's variables. */
export async function runXcodeRequirements(project: ProjectCopy, configuration: string) {
  const xcodeProject = await project.readText(XCODE_PROJECT_PATH);
  const scripts = [...xcodeProject.matchAll(/name = "Require [^}]*shellScript = (".*");/g)].map(
    (match) => JSON.parse(match[1]!),
  );
  return project.runCommand('sh', ['-c', scripts.join('\n')], {
    CONFIGURATION: configuration,
    SRCROOT: project.resolvePath('ios'),
  });
}
