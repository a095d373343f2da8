import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { MODEL_MANIFEST } from '@/data/model-manifest';

import type { ModelFile } from './model-file';
import {
  createCopiedModelFile,
  createInPlaceModelFile,
  getCopyFileName,
  type CopyOperations,
  type PackageOperations,
} from './packaged-model-file';

interface NativeModelFile extends ModelFile {
  /** The values of llama.rn's `model` and `is_model_asset` parameters. */
  location: { path: string; isBundleAsset: boolean };
  /** False in a development build that was made without the weights. */
  isBundled(): boolean;
}

function createCopyOperations(
  packagedFile: File,
  directory: Directory,
): Omit<CopyOperations, keyof PackageOperations> {
  return {
    listFiles: () =>
      directory.exists
        ? directory.list().map((file) => ({ name: file.name, sizeBytes: file.size ?? 0 }))
        : [],
    copyPackagedFile: async (destinationName) => {
      directory.create({ idempotent: true });
      await packagedFile.copy(new File(directory, destinationName));
    },
    renameFile: (sourceName, destinationName) =>
      new File(directory, sourceName).rename(destinationName),
    deleteFile: (name) => new File(directory, name).delete(),
  };
}

export function createNativeModelFile(): NativeModelFile {
  // `Paths.bundle` is the app bundle on iOS, and on Android the assets, asset packs included.
  const packagedFile = new File(Paths.bundle, MODEL_MANIFEST.fileName);
  const isBundled = (): boolean => packagedFile.exists;
  const packageOperations: PackageOperations = {
    getPackagedSize: () => (isBundled() ? packagedFile.size : null),
    getFreeBytes: () => Paths.availableDiskSpace,
  };

  if (Platform.OS === 'ios') {
    return {
      ...createInPlaceModelFile(MODEL_MANIFEST, packageOperations),
      location: { path: MODEL_MANIFEST.fileName, isBundleAsset: true },
      isBundled,
    };
  }

  // Not the cache directory, which the system may empty while the engine has the file mapped.
  const directory = new Directory(Paths.document, 'model');
  return {
    ...createCopiedModelFile(MODEL_MANIFEST, {
      ...packageOperations,
      ...createCopyOperations(packagedFile, directory),
    }),
    location: {
      path: new File(directory, getCopyFileName(MODEL_MANIFEST)).uri,
      isBundleAsset: false,
    },
    isBundled,
  };
}
