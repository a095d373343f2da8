import { expect, it } from 'vitest';

import { findBundleViolations } from './bundle-rules';

const BUNDLE = { platform: 'ios', sizeBytes: 5_500_000, modulePaths: ['/index.ts'] };

function findViolationsWithModule(modulePath: string) {
  return findBundleViolations({ ...BUNDLE, modulePaths: [...BUNDLE.modulePaths, modulePath] });
}

it('accepts a bundle at the size limit', () => {
  expect(findBundleViolations(BUNDLE)).toEqual([]);
});

it('rejects a bundle one byte over the size limit', () => {
  expect(findBundleViolations({ ...BUNDLE, sizeBytes: 5_500_001 })).toEqual([
    'The ios bundle is 5500001 bytes, over the limit of 5500000.',
  ]);
});

it.each(['/dev/fake-billing.ts', '/test/fake-generator.ts'])('rejects %s', (modulePath) => {
  expect(findViolationsWithModule(modulePath)).toEqual([
    `The ios bundle holds the development module ${modulePath}.`,
  ]);
});

it.each(['/node_modules/expo/src/dev/menu.ts', '/device.ts'])('accepts %s', (modulePath) => {
  expect(findViolationsWithModule(modulePath)).toEqual([]);
});

it('rejects a source map whose paths do not start at the project root', () => {
  expect(findBundleViolations({ ...BUNDLE, modulePaths: ['/project/index.ts'] })).toEqual([
    expect.stringContaining('does not list the production entry'),
  ]);
});
