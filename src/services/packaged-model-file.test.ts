import { describe, expect, it, vi } from 'vitest';

import {
  createCopiedModelFile,
  createInPlaceModelFile,
  getCopyFileName,
  STORAGE_RESERVE_BYTES,
} from './packaged-model-file';

const MODEL = { sizeBytes: 1_000, sha256: 'a'.repeat(64) };
const COPY_NAME = getCopyFileName(MODEL);
const OUTDATED_NAME = getCopyFileName({ ...MODEL, sha256: 'b'.repeat(64) });
const REQUIRED_BYTES = MODEL.sizeBytes + STORAGE_RESERVE_BYTES;

function createVolume({
  files = {} as Record<string, number>,
  capacityBytes = REQUIRED_BYTES,
  packagedSize = MODEL.sizeBytes as number | null,
} = {}) {
  const volume = {
    files,
    capacityBytes,
    getPackagedSize: () => packagedSize,
    getFreeBytes: (): number =>
      Object.values(files).reduce((free, size) => free - size, volume.capacityBytes),
    listFiles: () => Object.entries(files).map(([name, sizeBytes]) => ({ name, sizeBytes })),
    copyPackagedFile: vi.fn(async (name: string) => {
      if (name in files) throw new Error('Destination already exists');
      files[name] = 0;
      await Promise.resolve();
      files[name] = MODEL.sizeBytes;
    }),
    renameFile: (sourceName: string, destinationName: string) => {
      if (destinationName in files) throw new Error('Destination already exists');
      files[destinationName] = files[sourceName]!;
      delete files[sourceName];
    },
    deleteFile: (name: string) => void delete files[name],
  };
  return volume;
}

describe.each([
  ['in-place model file', createInPlaceModelFile],
  ['copied model file', createCopiedModelFile],
])('%s', (_name, createModelFile) => {
  it('accepts packaged weights of the expected size', async () => {
    await expect(createModelFile(MODEL, createVolume()).prepare()).resolves.toBeUndefined();
  });

  it('reports a package without weights as missing', async () => {
    const modelFile = createModelFile(MODEL, createVolume({ packagedSize: null }));
    await expect(modelFile.prepare()).rejects.toMatchObject({ code: 'modelMissing' });
  });

  it('reports packaged weights of another size as damaged', async () => {
    const modelFile = createModelFile(MODEL, createVolume({ packagedSize: 999 }));
    await expect(modelFile.prepare()).rejects.toMatchObject({ code: 'modelDamaged' });
  });
});

it('needs no free space for weights that are read in place', () => {
  const modelFile = createInPlaceModelFile(MODEL, createVolume({ capacityBytes: 5 }));
  expect(modelFile.getStorage()).toEqual({ freeBytes: 5, missingBytes: 0 });
});

describe('copying', () => {
  it.each([
    ['an empty directory', {}],
    ['an outdated model of the same size', { [OUTDATED_NAME]: MODEL.sizeBytes }],
    ['a truncated copy', { [COPY_NAME]: 999 }],
  ])('leaves only the complete copy, starting from %s', async (_name, files) => {
    const volume = createVolume({ files });
    await createCopiedModelFile(MODEL, volume).prepare();
    expect(volume.files).toEqual({ [COPY_NAME]: MODEL.sizeBytes });
  });

  it('restarts a copy that the end of the process interrupted', async () => {
    const volume = createVolume();
    volume.copyPackagedFile.mockImplementationOnce((name) => {
      volume.files[name] = 400;
      return new Promise(() => {});
    });
    void createCopiedModelFile(MODEL, volume).prepare();
    await vi.waitFor(() => expect(volume.files).toEqual({ [`${COPY_NAME}.partial`]: 400 }));

    await createCopiedModelFile(MODEL, volume).prepare();
    expect(volume.files).toEqual({ [COPY_NAME]: MODEL.sizeBytes });
  });

  it('does not copy again when the copy is in place', async () => {
    const volume = createVolume({ files: { [COPY_NAME]: MODEL.sizeBytes } });
    await createCopiedModelFile(MODEL, volume).prepare();
    expect(volume.copyPackagedFile).not.toHaveBeenCalled();
  });

  it('copies once for concurrent calls', async () => {
    const volume = createVolume();
    const modelFile = createCopiedModelFile(MODEL, volume);
    await Promise.all([modelFile.prepare(), modelFile.prepare()]);
    expect(volume.copyPackagedFile).toHaveBeenCalledOnce();
  });

  it('discards a copy of the wrong size', async () => {
    const volume = createVolume();
    volume.copyPackagedFile.mockImplementationOnce(async (name) => void (volume.files[name] = 999));
    await expect(createCopiedModelFile(MODEL, volume).prepare()).rejects.toMatchObject({
      code: 'modelDamaged',
    });
    expect(volume.files).toEqual({});
  });

  it('reports a read error as damaged', async () => {
    const volume = createVolume();
    volume.copyPackagedFile.mockRejectedValueOnce(new Error('I/O error'));
    await expect(createCopiedModelFile(MODEL, volume).prepare()).rejects.toMatchObject({
      code: 'modelDamaged',
    });
  });
});

describe('storage', () => {
  it('refuses to copy when one byte is missing', async () => {
    const volume = createVolume({ capacityBytes: REQUIRED_BYTES - 1 });
    await expect(createCopiedModelFile(MODEL, volume).prepare()).rejects.toMatchObject({
      code: 'insufficientStorage',
    });
    expect(volume.copyPackagedFile).not.toHaveBeenCalled();
  });

  it('succeeds after the user frees the reported amount', async () => {
    const volume = createVolume({ capacityBytes: 300 });
    const modelFile = createCopiedModelFile(MODEL, volume);
    await expect(modelFile.prepare()).rejects.toThrow();

    volume.capacityBytes += modelFile.getStorage().missingBytes;
    await expect(modelFile.prepare()).resolves.toBeUndefined();
  });

  it('does not ask the user for the space that an outdated model occupies', () => {
    const volume = createVolume({
      files: { [OUTDATED_NAME]: 700 },
      capacityBytes: REQUIRED_BYTES - 50,
    });
    expect(createCopiedModelFile(MODEL, volume).getStorage().missingBytes).toBe(50);
  });

  it('needs no free space once the copy is in place', () => {
    const volume = createVolume({ files: { [COPY_NAME]: 1_000 }, capacityBytes: 1_005 });
    expect(createCopiedModelFile(MODEL, volume).getStorage()).toEqual({
      freeBytes: 5,
      missingBytes: 0,
    });
  });

  it('reports a volume that fills up during the copy, and releases the space', async () => {
    const volume = createVolume();
    volume.copyPackagedFile.mockImplementationOnce(async (name) => {
      volume.files[name] = 400;
      volume.capacityBytes = 400;
      throw new Error('ENOSPC');
    });
    await expect(createCopiedModelFile(MODEL, volume).prepare()).rejects.toMatchObject({
      code: 'insufficientStorage',
    });
    expect(volume.files).toEqual({});
  });
});
