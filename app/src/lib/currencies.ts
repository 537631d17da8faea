import currencyByRegion from 'country-to-currency';

import { getNumberFormatter } from './intl';

const currencies: Partial<Record<string, string>> = currencyByRegion;

/** The ISO 4217 codes that some country uses. Hermes has no `Intl` function that lists them. */
export const currencyCodes = [...new Set<string>(Object.values(currencyByRegion))].sort();

interface DeviceLocale {
  currencyCode: string | null;
  regionCode: string | null;
}

/** Returns the device's currency, or else its region's, or else US dollars. */
export function getDeviceCurrency({ currencyCode, regionCode }: DeviceLocale): string {
  return currencyCode ?? currencies[regionCode ?? ''] ?? 'USD';
}

/** Returns the name that `locale` writes after an amount: "Japanese yen", "Euros", "米ドル". */
export function getCurrencyName(currency: string, locale: string): string {
  const name = getNumberFormatter(locale, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  })
    .format(2)
    .replace('2', '')
    .trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
}
