import { foldWords } from './foldWords';

/** An inverted index over a list of texts. The dataset build precomputes the one for schools. */
export interface TextIndex {
  textCount: number;
  /** Word number `n` of text number `i` has the position `i × stride + n`. */
  stride: number;
  /** The distinct folded words, in code unit order. The next two arrays are parallel to it. */
  words: string[];
  wordLetterMasks: number[];
  positions: number[][];
  /** One per text. */
  textLetterMasks: number[];
}

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** Bits 1–26 stand for the letters a–z in `text`, and bit 0 for any other character. */
export function getLetterMask(text: string): number {
  return Array.from(text).reduce((mask, letter) => mask | (1 << (LETTERS.indexOf(letter) + 1)), 0);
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
    wordLetterMasks: words.map(getLetterMask),
    positions: words.map(word => positionsByWord.get(word) ?? []),
    textLetterMasks: foldedTexts.map(textWords => getLetterMask(textWords.join(''))),
  };
}
