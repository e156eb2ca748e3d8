import { foldWords } from './foldWords';

/** An inverted index over a list of texts. The dataset build precomputes the one for schools. */
export interface TextIndex {
  textCount: number;
  /** Word number `n` of text number `i` has the position `i × stride + n`. */
  stride: number;
  /** The distinct folded words, in code unit order. The next two arrays are parallel to it. */
  words: string[];
  letterMasks: number[];
  positions: number[][];
}

/** One bit per letter. A word can contain a fragment only if it has all of the fragment's bits. */
export function getLetterMask(word: string): number {
  return Array.from(word).reduce((mask, letter) => mask | (1 << (letter.charCodeAt(0) % 31)), 0);
}

export function createTextIndex(texts: string[]): TextIndex {
  const foldedTexts = texts.map(foldWords);
  // The spare position keeps the last word of one text from adjoining the first of the next.
  const stride = foldedTexts.reduce((maxCount, words) => Math.max(maxCount, words.length), 0) + 1;
  const positionsByWord = new Map<string, number[]>();
  foldedTexts.forEach((words, textNumber) =>
    words.forEach((word, wordNumber) => {
      const positions = positionsByWord.get(word) ?? [];
      positions.push(textNumber * stride + wordNumber);
      positionsByWord.set(word, positions);
    }),
  );
  const words = Array.from(positionsByWord.keys()).sort();
  return {
    textCount: texts.length,
    stride,
    words,
    letterMasks: words.map(getLetterMask),
    positions: words.map(word => positionsByWord.get(word) ?? []),
  };
}
