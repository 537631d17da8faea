import { getCurrencyName, getDeviceCurrency } from './currencies';

it.each([
  [{ currencyCode: 'CHF', regionCode: 'DE' }, 'CHF'],
  [{ currencyCode: null, regionCode: 'JP' }, 'JPY'],
  [{ currencyCode: null, regionCode: null }, 'USD'],
])('gives the device %j the currency %s', (deviceLocale, expectedCurrency) => {
  expect(getDeviceCurrency(deviceLocale)).toBe(expectedCurrency);
});

it.each([
  ['EUR', 'en-GB', 'Euros'],
  ['USD', 'ja-JP', '米ドル'],
])('names %s in %s', (currency, locale, expectedName) => {
  expect(getCurrencyName(currency, locale)).toBe(expectedName);
});
