interface ModelStorage {
  /** Free space on the volume that holds the app's data. */
  freeBytes: number;
  /** Space that the user must free before `prepare` can succeed; 0 when there is enough. */
  missingBytes: number;
}

/** The weights that ship inside the app. */
export interface ModelFile {
  /**
   * Makes the weights readable by the engine. Rejects with a `GeneratorError` whose code is
   * `insufficientStorage`, `modelMissing` or `modelDamaged`.
   */
  prepare(): Promise<void>;
  getStorage(): ModelStorage;
}
