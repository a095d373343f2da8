import { describe, expect, it } from 'vitest';

import { isDeviceSupported } from './device-support';

const GIB = 2 ** 30;

describe('isDeviceSupported', () => {
  it.each([3.7 * GIB, 4 * GIB, 4.5 * GIB - 1])('refuses %d bytes', (byteCount) => {
    expect(isDeviceSupported(byteCount)).toBe(false);
  });

  it.each([4.5 * GIB, 5.5 * GIB, 12 * GIB])('accepts %d bytes', (byteCount) => {
    expect(isDeviceSupported(byteCount)).toBe(true);
  });

  it.each([null, 0, -1])('accepts the unknown value %s', (byteCount) => {
    expect(isDeviceSupported(byteCount)).toBe(true);
  });
});
