import type { ModelManifest } from '@/data/model-manifest';
import { createSerialQueue } from '@/lib/serial-queue';

import { GeneratorError } from './generator';
import type { ModelFile } from './model-file';

/** Free space that must remain after the copy, so that the journal can still be saved. */
export const STORAGE_RESERVE_BYTES = 100_000_000;

type ModelIdentity = Pick<ModelManifest, 'sizeBytes' | 'sha256'>;

/** Read access to the weights inside the app package. */
export interface PackageOperations {
  /** Returns null when the build holds no weights. */
  getPackagedSize(): number | null;
  getFreeBytes(): number;
}

/** Operations on the directory that holds the copy and nothing else. */
export interface CopyOperations extends PackageOperations {
  listFiles(): { name: string; sizeBytes: number }[];
  copyPackagedFile(destinationName: string): Promise<void>;
  renameFile(sourceName: string, destinationName: string): void;
  deleteFile(name: string): void;
}

/** Names the copy by digest: two versions of a model can share a file name and a size. */
export function getCopyFileName(model: ModelIdentity): string {
  return `${model.sha256}.gguf`;
}

function assertPackagedSize(model: ModelIdentity, operations: PackageOperations): void {
  const sizeBytes = operations.getPackagedSize();
  if (sizeBytes === null) throw new GeneratorError('modelMissing');
  if (sizeBytes !== model.sizeBytes) throw new GeneratorError('modelDamaged');
}

/** Weights that the engine reads directly from the app package (iOS). */
export function createInPlaceModelFile(
  model: ModelIdentity,
  operations: PackageOperations,
): ModelFile {
  return {
    prepare: async () => assertPackagedSize(model, operations),
    getStorage: () => ({ freeBytes: operations.getFreeBytes(), missingBytes: 0 }),
  };
}

/** Weights that are copied out of the app package once, to give them a file path (Android). */
export function createCopiedModelFile(model: ModelIdentity, operations: CopyOperations): ModelFile {
  const copyName = getCopyFileName(model);
  const temporaryName = `${copyName}.partial`;
  const runSerially = createSerialQueue();

  function hasCompleteFile(name: string): boolean {
    return operations
      .listFiles()
      .some((file) => file.name === name && file.sizeBytes === model.sizeBytes);
  }

  function deleteAllFiles(): void {
    for (const file of operations.listFiles()) operations.deleteFile(file.name);
  }

  function getMissingBytes(): number {
    if (hasCompleteFile(copyName)) return 0;
    const reclaimableBytes = operations.listFiles().reduce((sum, file) => sum + file.sizeBytes, 0);
    const availableBytes = operations.getFreeBytes() + reclaimableBytes;
    return Math.max(0, model.sizeBytes + STORAGE_RESERVE_BYTES - availableBytes);
  }

  async function installCopy(): Promise<void> {
    assertPackagedSize(model, operations);
    // Whatever is here is an outdated model, a truncated copy or an interrupted one.
    deleteAllFiles();
    if (getMissingBytes() > 0) throw new GeneratorError('insufficientStorage');

    await operations.copyPackagedFile(temporaryName);
    if (!hasCompleteFile(temporaryName)) throw new GeneratorError('modelDamaged');
    operations.renameFile(temporaryName, copyName);
  }

  async function prepareCopy(): Promise<void> {
    if (hasCompleteFile(copyName)) return;
    try {
      await installCopy();
    } catch (error) {
      deleteAllFiles();
      throw error;
    }
  }

  /** Native file errors carry no usable code, so the free space tells a full volume apart. */
  function toGeneratorError(error: unknown): GeneratorError {
    if (error instanceof GeneratorError) return error;
    const isVolumeFull = operations.getFreeBytes() < model.sizeBytes + STORAGE_RESERVE_BYTES;
    return new GeneratorError(isVolumeFull ? 'insufficientStorage' : 'modelDamaged');
  }

  return {
    prepare: () =>
      runSerially(prepareCopy).catch((error: unknown) => {
        throw toGeneratorError(error);
      }),
    getStorage: () => ({ freeBytes: operations.getFreeBytes(), missingBytes: getMissingBytes() }),
  };
}
