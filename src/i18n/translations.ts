import { en } from './en';
import { FORMATTERS, type Formatters, type Language } from './formatters';
import { tr, type Strings } from './tr';

export interface Translation extends Formatters {
  strings: Strings;
}

export const TRANSLATIONS: Record<Language, Translation> = {
  tr: { strings: tr, ...FORMATTERS.tr },
  en: { strings: en, ...FORMATTERS.en },
};
