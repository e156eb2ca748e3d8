import { useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';
import type { Language } from '../i18n/formatters';
import { TRANSLATIONS, type Translation } from '../i18n/translations';
import { createRequiredContext } from './createRequiredContext';
import { useStoredValue } from './useStoredValue';

const [TranslationContext, useTranslation] =
  createRequiredContext<Translation>('TranslationContext');
export { useTranslation };

function getDeviceLanguage(): Language {
  return findBestLanguageTag<Language>(['tr', 'en'])?.languageTag ?? 'en';
}

/** Android keeps the app running while the user changes the device language. */
function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function TranslationProvider({ children }: PropsWithChildren): ReactNode {
  const { language } = useStoredValue('settings');
  const deviceLanguage = useSyncExternalStore(subscribeToAppState, getDeviceLanguage);
  const translation = TRANSLATIONS[language === 'system' ? deviceLanguage : language];
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}
