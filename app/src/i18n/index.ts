export { removeAccentTags, splitAccentSegments } from './accent';
export { I18nProvider, useLanguagePreference, useLocale } from './I18nProvider';
export { i18n } from './instance';
export { languagePreferences, type Language, type LanguagePreference, type Locale } from './locale';
