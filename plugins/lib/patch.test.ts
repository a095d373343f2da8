import { expect, it } from 'vitest';

import { findUnpatchedFiles } from './patch';

const PATCH = `diff --git a/engine.cpp b/engine.cpp
--- a/engine.cpp
+++ b/engine.cpp
@@ -1,3 +1,2 @@
 tokenize();
-log(prompt);
 decode();
@@ -9,3 +8,3 @@ void sample()
 sample();
-log(output);
+log(length);
 emit();
`;
const PATCHED_SOURCE = 'tokenize();\ndecode();\n\nsample();\nlog(length);\nemit();\n';

it('accepts a file with every hunk applied', () => {
  expect(findUnpatchedFiles(PATCH, () => PATCHED_SOURCE)).toEqual([]);
});

it('accepts a patch that was checked out with CRLF line endings', () => {
  expect(findUnpatchedFiles(PATCH.replaceAll('\n', '\r\n'), () => PATCHED_SOURCE)).toEqual([]);
});

it.each([
  ['still has a removed line', PATCHED_SOURCE.replace('decode', 'log(prompt);\ndecode')],
  ['lacks a replacement', PATCHED_SOURCE.replace('length', 'output')],
  ['is empty', ''],
])('reports a file that %s', (_description, source) => {
  expect(findUnpatchedFiles(PATCH, () => source)).toEqual(['engine.cpp']);
});
