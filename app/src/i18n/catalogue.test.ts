import { en } from './en';
import { ja } from './ja';

function flattenCatalogue(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenCatalogue(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text = '') {
  const names = [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]);
  // A singular form may spell its count out.
  return [...new Set(names)].filter((name) => name !== 'count').sort();
}

const english = new Map(flattenCatalogue(en));
const japanese = new Map(flattenCatalogue(ja));

// Plural suffixes count too: without Intl.PluralRules, i18next looks up `_one` in Japanese as well.
it('has the same keys in English and Japanese', () => {
  expect([...japanese.keys()].sort()).toEqual([...english.keys()].sort());
});

it('uses the same placeholders in both languages', () => {
  const mismatchedKeys = [...english.keys()].filter(
    (key) => `${listPlaceholders(english.get(key))}` !== `${listPlaceholders(japanese.get(key))}`,
  );

  expect(mismatchedKeys).toEqual([]);
});

it('closes every accent tag', () => {
  const unbalancedTexts = [...english.values(), ...japanese.values()].filter(
    (text) => text.split('<accent>').length !== text.split('</accent>').length,
  );

  expect(unbalancedTexts).toEqual([]);
});

it('leaves the Japanese honorific to its formatter', () => {
  expect([...japanese.values()].filter((text) => text.includes('}}さん'))).toEqual([]);
});
