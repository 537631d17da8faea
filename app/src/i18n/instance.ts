import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { escapeAccentTags } from './accent';
import { en } from './en';
import { addHonorific } from './honorific';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** The app's i18next instance. Components use `useTranslation`; other code calls `i18n.t`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, ja },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escape: escapeAccentTags },
});

// Japanese strings apply it as `{{name, honorific}}`.
i18n.services.formatter?.add('honorific', addHonorific);
