import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';

import { dependencies } from '../../package.json';
import { LICENCE_TEXTS, LICENCES } from './licences';
import { MODEL_MANIFEST } from './model-manifest';

it.each(Object.keys(dependencies))('lists %s under the licence that it declares', (name) => {
  const { license } = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'));
  const notice = LICENCES.find((candidate) => candidate.name === name);
  expect(license.split(' AND ')).toContain(notice?.licence);
});

it('has the text of exactly the licences in use', () => {
  const identifiers = [...LICENCES.map((notice) => notice.licence), MODEL_MANIFEST.licence];
  expect(new Set(Object.keys(LICENCE_TEXTS))).toEqual(new Set(identifiers));
});
