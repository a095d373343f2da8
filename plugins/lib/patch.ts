/** Returns the files of a unified diff whose contents lack the result of one of its hunks. */
export function findUnpatchedFiles(
  patchText: string,
  readFile: (filePath: string) => string,
): string[] {
  const fileSections = normalizeLineEndings(patchText)
    .split(/^diff --git a\/\S+ b\//m)
    .slice(1);

  return fileSections.flatMap((section) => {
    const filePath = section.slice(0, section.indexOf('\n'));
    const contents = normalizeLineEndings(readFile(filePath));
    const hunks = section.split(/^@@.*\n/m).slice(1);
    return hunks.every((hunk) => contents.includes(getHunkResult(hunk))) ? [] : [filePath];
  });
}

function normalizeLineEndings(text: string): string {
  return text.replaceAll('\r\n', '\n');
}

/** Returns the context lines and added lines of `hunk`, without their markers. */
function getHunkResult(hunk: string): string {
  return hunk
    .split('\n')
    .filter((line) => line.startsWith(' ') || line.startsWith('+'))
    .map((line) => line.slice(1))
    .join('\n');
}
