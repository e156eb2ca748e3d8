import sortedIndex from 'lodash-es/sortedIndex';
import uniq from 'lodash-es/uniq';
import { foldWords } from './foldWords';
import { getLetterMask, type TextIndex } from './textIndex';

/** The positions of each word that starts with `prefix`. */
function findByPrefix({ words, positions }: TextIndex, prefix: string): number[][] {
  return positions.slice(sortedIndex(words, prefix), sortedIndex(words, `${prefix}\uffff`));
}

/** The indexed words that `fragment` starts with and continues past. */
function findLeadingWords(
  index: TextIndex,
  fragment: string,
): { positions: number[]; remainder: string }[] {
  const leadingWords = [];
  for (let length = 1; length < fragment.length; length += 1) {
    const prefix = fragment.slice(0, length);
    const wordIndex = sortedIndex(index.words, prefix);
    if (!index.words[wordIndex]?.startsWith(prefix)) {
      break;
    }
    if (index.words[wordIndex] === prefix) {
      leadingWords.push({
        positions: index.positions[wordIndex] ?? [],
        remainder: fragment.slice(length),
      });
    }
  }
  return leadingWords;
}

/** The end positions of the runs of adjacent words that spell `fragment`. The last may be partial. */
function findAcrossWords(
  index: TextIndex,
  fragment: string,
  isValidStart?: (position: number) => boolean,
): number[][] {
  return findLeadingWords(index, fragment).flatMap(({ positions, remainder }) => {
    const startPositions = isValidStart ? positions.filter(isValidStart) : positions;
    if (startPositions.length === 0) {
      return [];
    }
    const adjacencyFlags = new Uint8Array(index.textCount * index.stride);
    for (const position of startPositions) {
      adjacencyFlags[position + 1] = 1;
    }
    const isAdjacent = (position: number): boolean => adjacencyFlags[position] === 1;
    return [
      ...findByPrefix(index, remainder).map(endPositions => endPositions.filter(isAdjacent)),
      ...findAcrossWords(index, remainder, isAdjacent),
    ];
  });
}

/** Copies the flag of each text that has one of `positions`. */
function copyFlags(
  positions: number[],
  stride: number,
  source: Uint8Array,
  target: Uint8Array,
): void {
  for (const position of positions) {
    const textNumber = (position / stride) | 0;
    target[textNumber] = source[textNumber] as number;
  }
}

/** Returns null if no text contains `fragment`. */
function matchFragment(
  index: TextIndex,
  fragment: string,
  candidateFlags: Uint8Array,
): Uint8Array | null {
  const matchFlags = new Uint8Array(index.textCount);
  const fragmentMask = getLetterMask(fragment);
  const spanningPositions = findAcrossWords(index, fragment).flat();
  copyFlags(spanningPositions, index.stride, candidateFlags, matchFlags);

  let hasOccurrence = spanningPositions.length > 0;
  let wordIndex = 0;
  for (const wordMask of index.wordLetterMasks) {
    if ((wordMask & fragmentMask) === fragmentMask && index.words[wordIndex]?.includes(fragment)) {
      copyFlags(index.positions[wordIndex] ?? [], index.stride, candidateFlags, matchFlags);
      hasOccurrence = true;
    }
    wordIndex += 1;
  }
  return hasOccurrence ? matchFlags : null;
}

/** A shortcut for a query word of one letter, which occurs at most positions of the index. */
function matchLetter(index: TextIndex, letter: string, candidateFlags: Uint8Array): Uint8Array {
  const letterMask = getLetterMask(letter);
  const matchFlags = candidateFlags.slice();
  let textNumber = 0;
  for (const textMask of index.textLetterMasks) {
    if ((textMask & letterMask) === 0) {
      matchFlags[textNumber] = 0;
    }
    textNumber += 1;
  }
  return matchFlags;
}

/**
 * Returns one flag per text: 1 if it contains every word of `query`, in any order. A query word
 * matches inside one word ("urfa" in "Şanlıurfa"), or across adjacent words from the start of the
 * first ("hacibektas" in "Hacı Bektaş").
 */
export function matchTexts(index: TextIndex, query: string): Uint8Array {
  let matchFlags: Uint8Array = new Uint8Array(index.textCount).fill(1);
  for (const word of uniq(foldWords(query))) {
    const matchWord = /^[a-z]$/.test(word) ? matchLetter : matchFragment;
    const remainingFlags = matchWord(index, word, matchFlags);
    if (!remainingFlags) {
      return matchFlags.fill(0);
    }
    matchFlags = remainingFlags;
  }
  return matchFlags;
}
