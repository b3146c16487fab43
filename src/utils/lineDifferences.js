/** Returns, for each of `lines`, whether `otherLines` lacks it at a corresponding index. */
export function markDifferingLines(lines, otherLines) {
  let suffixLength = 0;
  while (
    suffixLength < lines.length &&
    lines.at(-1 - suffixLength) === otherLines.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  const candidates = otherLines.slice(0, otherLines.length - suffixLength);
  const candidateSet = new Set(candidates);
  let searchIndex = 0;
  return lines.map((line, index) => {
    if (index >= lines.length - suffixLength) {
      return false;
    }
    const matchIndex = candidateSet.has(line) ? candidates.indexOf(line, searchIndex) : -1;
    searchIndex = Math.max(searchIndex, matchIndex + 1);
    return matchIndex === -1;
  });
}
