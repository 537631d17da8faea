export const languagePreferences = ['system', 'en', 'ja'] as const;
export type LanguagePreference = (typeof languagePreferences)[number];
export type Language = Exclude<LanguagePreference, 'system'>;

export interface Locale {
  language: Language;
  /** The BCP 47 tag for `Intl`: the app's language with the device's region, such as `en-GB`. */
  languageTag: string;
}

interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

function isLanguage(code: string | null): code is Language {
  return code === 'en' || code === 'ja';
}

/** Resolves `system` to the first of `deviceLocales` that the app speaks, or else to English. */
export function resolveLocale(
  preference: LanguagePreference,
  deviceLocales: readonly DeviceLocale[],
): Locale {
  const candidates = [preference, ...deviceLocales.map(({ languageCode }) => languageCode)];
  const language = candidates.find(isLanguage) ?? 'en';
  const regionCode = deviceLocales[0]?.regionCode;
  return { language, languageTag: regionCode ? `${language}-${regionCode}` : language };
}
