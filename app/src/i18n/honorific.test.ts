import { i18n } from './instance';

it.each([
  ['健太', '健太さんの報酬'],
  ['みーちゃん', 'みーちゃんの報酬'],
  ['以前のパートナー', '以前のパートナーの報酬'],
])('words the Japanese name %s as %s', (name, expectedText) => {
  expect(i18n.t('entries:detail.earned', { name, lng: 'ja' })).toBe(expectedText);
});
