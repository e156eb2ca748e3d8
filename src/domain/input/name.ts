import type { ParseResult } from '../../utils/parseResult';
import { countCharacters, normalizeName } from '../../utils/text';

export type NameError = 'required' | 'tooLong';

/** Parses a result set label or a tag name of 1 to `maxLength` characters. */
export function parseName(text: string, maxLength: number): ParseResult<string, NameError> {
  const name = normalizeName(text);
  if (name === '') {
    return { value: null, error: 'required' };
  }
  if (countCharacters(name) > maxLength) {
    return { value: null, error: 'tooLong' };
  }
  return { value: name, error: null };
}
