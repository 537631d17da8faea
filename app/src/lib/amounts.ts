import { normalizeNumberText } from './characters';
import { getNumberFormatter } from './intl';

/** An integer in the currency's minor unit: 150 is ¥150, or $1.50. */
export type Amount = number;

export interface AmountFormat {
  /** A BCP 47 tag, which decides the separators and the symbol's position. */
  locale: string;
  currency: string;
  /** The household's stored digits. They win over the phone's own, so both phones agree. */
  currencyDigits: number;
}

/** The largest income, budget or essential cost. */
export const MAX_INPUT_AMOUNT: Amount = 100_000_000;

const minusSign = '−';

function formatWithDigits(amount: Amount, format: AmountFormat, fractionDigits: number): string {
  const text = getNumberFormatter(format.locale, {
    style: 'currency',
    currency: format.currency,
    currencyDisplay: 'narrowSymbol',
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(Math.abs(amount) / 10 ** format.currencyDigits);
  // The bundled fonts have the half-width yen sign only.
  return (amount < 0 ? minusSign : '') + text.replace('￥', '¥');
}

function countSignificantDigits(amount: Amount, { currencyDigits }: AmountFormat): number {
  return amount % 10 ** currencyDigits === 0 ? 0 : currencyDigits;
}

/** "$1,180.00", "¥118,000", "−$50.00". */
export function formatAmount(amount: Amount, format: AmountFormat): string {
  return formatWithDigits(amount, format, format.currencyDigits);
}

/** Omits a zero fraction and never rounds: "$200", "$25.50". */
export function formatShortAmount(amount: Amount, format: AmountFormat): string {
  return formatWithDigits(amount, format, countSignificantDigits(amount, format));
}

/** "+$30.00", "−$30.00"; zero has no sign. */
export function formatSignedAmount(amount: Amount, format: AmountFormat): string {
  return (amount > 0 ? '+' : '') + formatAmount(amount, format);
}

/**
 * The text of a field that is being edited: "3000", "19.99". It has no group separators, because
 * deleting a digit of "3,000" would leave "3,00", which reads as a decimal comma.
 */
export function formatAmountInput(amount: Amount, format: AmountFormat): string {
  const fractionDigits = countSignificantDigits(amount, format);
  return getNumberFormatter(format.locale, {
    useGrouping: false,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(amount / 10 ** format.currencyDigits);
}

/** The minor-unit digits that this phone's `Intl` gives a currency, within the API's 0–3. */
export function getCurrencyDigits(currency: string): number {
  const zeroText = getNumberFormatter('en-US', { style: 'currency', currency }).format(0);
  return Math.min(/0\.(0+)/.exec(zeroText)?.[1]?.length ?? 0, 3);
}

/** The currency's symbol as `locale` writes it: "$", "US$", "zł". */
export function getCurrencySymbol(
  currency: string,
  locale: string,
  currencyDisplay: 'symbol' | 'narrowSymbol' = 'narrowSymbol',
): string {
  const text = getNumberFormatter(locale, {
    style: 'currency',
    currency,
    currencyDisplay,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(0);
  return normalizeNumberText(text).replace('0', '').trim();
}
