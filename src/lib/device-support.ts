/** Phones sold as 6 GB report about 5.5 GiB, and phones sold as 4 GB at most 4 GiB. */
const MIN_REPORTED_MEMORY_BYTES = 4.5 * 2 ** 30;

export function isDeviceSupported(totalMemoryBytes: number | null): boolean {
  const isUnknown = totalMemoryBytes === null || totalMemoryBytes <= 0;
  return isUnknown || totalMemoryBytes >= MIN_REPORTED_MEMORY_BYTES;
}
