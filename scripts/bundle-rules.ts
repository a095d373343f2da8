export const MAX_BUNDLE_BYTES = 5_500_000;

const DEVELOPMENT_DIRECTORIES = ['/dev/', '/test/'];
const ENTRY_MODULE_PATH = '/index.ts';

export interface Bundle {
  platform: string;
  sizeBytes: number;
  /** The source map's `sources`, in which "/" is the project root. */
  modulePaths: string[];
}

/** Returns one message for each rule that `bundle` breaks. */
export function findBundleViolations({ platform, sizeBytes, modulePaths }: Bundle): string[] {
  const violations = modulePaths
    .filter((modulePath) => DEVELOPMENT_DIRECTORIES.some((prefix) => modulePath.startsWith(prefix)))
    .map((modulePath) => `holds the development module ${modulePath}`);
  // Without this rule, a change in the format of `sources` would let every module pass.
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    violations.push(`does not list the production entry ${ENTRY_MODULE_PATH} in its source map`);
  }
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    violations.push(`is ${sizeBytes} bytes, over the limit of ${MAX_BUNDLE_BYTES}`);
  }
  return violations.map((violation) => `The ${platform} bundle ${violation}.`);
}
