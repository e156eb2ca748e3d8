import sortedIndex from 'lodash-es/sortedIndex';
import uniq from 'lodash-es/uniq';
import { foldWords } from './foldWords';
import { getLetterMask, type TextIndex } from './textIndex';

/** The positions of each word that contains `fragment`. */
function findInsideWords(
  { words, letterMasks, positions }: TextIndex,
  fragment: string,
): number[][] {
  const fragmentMask = getLetterMask(fragment);
  const matches: number[][] = [];
  // An indexed loop: on Hermes it is three times as fast as `filter`.
  for (let wordIndex = 0; wordIndex < words.length; wordIndex += 1) {
    const hasAllLetters = ((letterMasks[wordIndex] ?? 0) & fragmentMask) === fragmentMask;
    if (hasAllLetters && words[wordIndex]?.includes(fragment)) {
      matches.push(positions[wordIndex] ?? []);
    }
  }
  return matches;
}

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

/**
 * Keeps the `textNumbers` whose text contains every word of `query`, in any order. A query word
 * matches inside one word ("urfa" in "Şanlıurfa"), or across adjacent words from the start of the
 * first ("hacibektas" in "Hacı Bektaş").
 */
export function filterByText(index: TextIndex, query: string, textNumbers: number[]): number[] {
  const { stride, textCount } = index;
  const queryWords = uniq(foldWords(query));
  const matchedWordCounts = new Uint16Array(textCount);

  for (const [previousWordCount, word] of queryWords.entries()) {
    let hasMatch = false;
    for (const positions of findInsideWords(index, word).concat(findAcrossWords(index, word))) {
      for (const position of positions) {
        const textNumber = (position - (position % stride)) / stride;
        if (matchedWordCounts[textNumber] === previousWordCount) {
          matchedWordCounts[textNumber] = previousWordCount + 1;
          hasMatch = true;
        }
      }
    }
    if (!hasMatch) {
      return [];
    }
  }
  return textNumbers.filter(textNumber => matchedWordCounts[textNumber] === queryWords.length);
}
