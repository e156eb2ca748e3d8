import compact from 'lodash-es/compact';
import deburr from 'lodash-es/deburr';

const APOSTROPHES = /['’‘`´]/g;
/** Whitespace, and the punctuation of ASCII, Latin-1 and the General Punctuation block. */
const SEPARATORS = /[\s!-/:-@[-`{-~\u00a0-\u00bf\u2000-\u206f]+/;

/** Splits `text` into lower-case words without diacritics. İ, I, ı and i all become i. */
export function foldWords(text: string): string[] {
  return compact(deburr(text).toLowerCase().replace(APOSTROPHES, '').split(SEPARATORS));
}
