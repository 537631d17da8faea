import { i18n, splitAccentSegments } from '.';

function listAccentPhrases(translation: string) {
  return splitAccentSegments(translation)
    .filter(({ isAccent }) => isAccent)
    .map(({ text }) => text);
}

it('finds an accent phrase at the start of a headline', () => {
  expect(listAccentPhrases('<accent>Saturday</accent> was busy.')).toEqual(['Saturday']);
});

it('keeps an accent tag in a display name as text', () => {
  const headline = i18n.t('Hello, {{name}}', { name: '<accent>x</accent>' });

  expect(listAccentPhrases(headline)).toEqual([]);
});

it('leaves other special characters in a display name unchanged', () => {
  expect(i18n.t('Hello, {{name}}', { name: "O'Neil & <3" })).toBe("Hello, O'Neil & <3");
});
