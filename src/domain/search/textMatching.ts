import { compact, deburr, uniq } from 'lodash-es';

/** Text prepared for matching. The dataset build precomputes it for every school. */
export interface SearchableText {
  /** Folded words, separated by single spaces. */
  searchText: string;
  /** `searchText` without its spaces. */
  compactSearchText: string;
}

export type TextMatcher = (candidate: SearchableText) => boolean;

const APOSTROPHES = /['’‘`´]/g;
/** Whitespace, and the punctuation of ASCII, Latin-1 and the General Punctuation block. */
const SEPARATORS = /[\s!-/:-@[-`{-~\u00a0-\u00bf\u2000-\u206f]+/;

/** Splits `text` into lower-case words without diacritics. İ, I, ı and i all become i. */
export function foldWords(text: string): string[] {
  return compact(deburr(text).toLowerCase().replace(APOSTROPHES, '').split(SEPARATORS));
}

export function createSearchableText(text: string): SearchableText {
  const words = foldWords(text);
  return { searchText: words.join(' '), compactSearchText: words.join('') };
}

/**
 * Matches a candidate that contains every word of `query`, in any order. A query word matches
 * inside one word ("urfa" in "Şanlıurfa"), or across several from the start of the first
 * ("hacibektas" in "Hacı Bektaş").
 */
export function createTextMatcher(query: string): TextMatcher {
  const wordMatchers = uniq(foldWords(query)).map(createWordMatcher);
  return candidate => wordMatchers.every(matchesWord => matchesWord(candidate));
}

function createWordMatcher(word: string): TextMatcher {
  const spanningPattern = new RegExp(`\\b${Array.from(word).join(' ?')}`);
  return ({ searchText, compactSearchText }) =>
    searchText.includes(word) ||
    (compactSearchText.includes(word) && spanningPattern.test(searchText));
}
