import { resolveLocale } from './locale';

const german = { languageCode: 'de', regionCode: 'DE' };
const japanese = { languageCode: 'ja', regionCode: 'JP' };

it('follows the first device language that the app speaks', () => {
  expect(resolveLocale('system', [german, japanese]).language).toBe('ja');
});

it('falls back to English with the device region', () => {
  expect(resolveLocale('system', [german])).toEqual({ language: 'en', languageTag: 'en-DE' });
});

it('prefers the override to the device language', () => {
  expect(resolveLocale('en', [japanese]).language).toBe('en');
});
