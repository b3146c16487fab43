import { groupItems, sumValues } from '../src/utils/collections';

const splitIntoWords = (text) => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

function countCommonWords(expectedWords, actualWords) {
  const actualGroups = groupItems(actualWords, (word) => word);
  return sumValues([...groupItems(expectedWords, (word) => word)], ([word, occurrences]) =>
    Math.min(occurrences.length, actualGroups.get(word)?.length ?? 0),
  );
}

/** Returns the length of the longest common subsequence. */
function countOrderedWords(expectedWords, actualWords) {
  let lengths = new Array(actualWords.length + 1).fill(0);
  for (const expectedWord of expectedWords) {
    const nextLengths = [0];
    for (const [index, actualWord] of actualWords.entries()) {
      const matchedLength = lengths[index] + Number(expectedWord === actualWord);
      nextLengths.push(Math.max(matchedLength, lengths[index + 1], nextLengths[index]));
    }
    lengths = nextLengths;
  }
  return lengths.at(-1);
}

/**
 * Returns the fractions of the words of `expectedText` that `actualText` has in any order
 * (`recall`) and in the same order (`orderedRecall`). Case and punctuation are ignored.
 */
export function measureRecall(expectedText, actualText) {
  const expectedWords = splitIntoWords(expectedText);
  const actualWords = splitIntoWords(actualText);
  const wordCount = expectedWords.length;
  return {
    wordCount,
    recall: countCommonWords(expectedWords, actualWords) / wordCount,
    orderedRecall: countOrderedWords(expectedWords, actualWords) / wordCount,
  };
}
