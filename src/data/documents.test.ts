import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import { PRIVACY_DOCUMENT } from './documents';

it('has the same text in PRIVACY.md as on the Privacy page', () => {
  const { title, lead, sections } = PRIVACY_DOCUMENT;
  const sectionBlocks = sections.flatMap((section) => [
    `## ${section.title}`,
    ...section.paragraphs,
  ]);

  const blocks = readFileSync('PRIVACY.md', 'utf8')
    .trim()
    .split(/(?:\r?\n){2}/);

  expect(blocks).toEqual([`# ${title}`, lead, ...sectionBlocks]);
});
