import { Platform, type TextStyle } from 'react-native';

import type { Language } from '@/i18n';

import { fonts } from './fonts';

const english = {
  headline: { fontFamily: fonts.serif, fontSize: 36, lineHeight: 40, letterSpacing: -0.4 },
  sheetHeadline: { fontFamily: fonts.serif, fontSize: 34, lineHeight: 38, letterSpacing: -0.4 },
  title: { fontFamily: fonts.serif, fontSize: 24, lineHeight: 28 },
  quote: { fontFamily: fonts.serifItalic, fontSize: 20, lineHeight: 26 },
  heroAmount: { fontFamily: fonts.serif, fontSize: 42, lineHeight: 46 },
  rowAmount: { fontFamily: fonts.serif, fontSize: 24, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  ledger: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 21 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof english;

/** The text variants, and the style that a headline's accent phrase adds to its colour. */
export type Typography = Record<TextVariant | 'accent', TextStyle>;

const mincho = Platform.select({
  ios: 'Hiragino Mincho ProN',
  android: 'serif',
  default: '"Hiragino Mincho ProN", "Yu Mincho", "Noto Serif CJK JP", serif',
});

/**
 * The bundled fonts have no kana or kanji. Japanese uses the system's Mincho for serif text and
 * its sans-serif where the weight matters, with taller lines and no italics.
 */
const japanese: Typography = {
  ...english,
  headline: { fontFamily: mincho, fontSize: 26, lineHeight: 36, fontWeight: '600' },
  sheetHeadline: { fontFamily: mincho, fontSize: 21, lineHeight: 30, fontWeight: '600' },
  title: { fontFamily: mincho, fontSize: 19, lineHeight: 28, fontWeight: '600' },
  quote: { fontFamily: mincho, fontSize: 16, lineHeight: 26 },
  body: { ...english.body, lineHeight: 23 },
  bodyMedium: { fontSize: 15, lineHeight: 23, fontWeight: '500' },
  bodyStrong: { fontSize: 15, lineHeight: 23, fontWeight: '600' },
  caption: { ...english.caption, lineHeight: 20 },
  captionStrong: { fontSize: 13, lineHeight: 20, fontWeight: '600' },
  label: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 17, letterSpacing: 0.6 },
  accent: {},
};

export const typographies: Record<Language, Typography> = {
  en: { ...english, accent: { fontFamily: fonts.serifItalic } },
  ja: japanese,
};
