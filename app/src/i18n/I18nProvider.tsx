import { useLocales } from 'expo-localization';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { usePreference } from '@/preferences/usePreference';

import { i18n } from './instance';
import { languagePreferences, resolveLocale, type LanguagePreference, type Locale } from './locale';

interface LanguageSetting {
  languagePreference: LanguagePreference;
  setLanguagePreference: (preference: LanguagePreference) => void;
}

const LocaleContext = createContext<Locale>({ language: 'en', languageTag: 'en-US' });
const LanguageSettingContext = createContext<LanguageSetting | null>(null);

/** Keeps i18next on the device's language, or on the stored override. */
export function I18nProvider({ children }: PropsWithChildren): ReactNode {
  const [languagePreference, setLanguagePreference] = usePreference(
    'preference.language',
    languagePreferences,
  );
  const { language, languageTag } = resolveLocale(languagePreference ?? 'system', useLocales());
  const locale = useMemo(() => ({ language, languageTag }), [language, languageTag]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  if (!languagePreference) return null;
  return (
    <LanguageSettingContext value={{ languagePreference, setLanguagePreference }}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </LanguageSettingContext>
  );
}

/** Returns the language on screen and the tag by which to format amounts and dates. */
export function useLocale(): Locale {
  return useContext(LocaleContext);
}

/** Returns the stored choice between the device's language, English and Japanese. */
export function useLanguagePreference(): LanguageSetting {
  const setting = useContext(LanguageSettingContext);
  if (!setting) throw new Error('useLanguagePreference requires an I18nProvider ancestor');
  return setting;
}
