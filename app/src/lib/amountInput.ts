import { getCurrencySymbol, type Amount, type AmountFormat } from './amounts';
import { normalizeNumberText } from './characters';
import { getNumberFormatter } from './intl';

/** Why a text is not a number. */
type InvalidAmountCause = 'negative' | 'other_currency' | 'characters' | 'separators';

export type AmountInputError =
  | { error: 'empty' | 'too_many_decimals' | 'too_large' | 'too_small' }
  | { error: 'invalid'; cause: InvalidAmountCause };

type AmountInputResult = { amount: Amount } | AmountInputError;

/** Inclusive bounds. */
export interface AmountLimits {
  min?: Amount;
  max?: Amount;
}

type DecimalSeparator = '.' | ',';

interface DecimalNumber {
  wholeDigits: string;
  fractionDigits: string;
}

/** Units that people write and `Intl` does not list as symbols. */
const currencyWords: Record<string, string[]> = {
  JPY: ['円', 'yen'],
  CNY: ['元'],
  TWD: ['元'],
  KRW: ['원'],
  INR: ['Rs.', 'Rs'],
  CHF: ['Fr.'],
};

const currencySignPattern = /[$¢-¥\u20a0-\u20c0円元원]/;

/** Plain digits, groups of three under one separator, or Indian groups ("1,20,000"). */
const wholePartPattern = /^(\d*|[1-9]\d{0,2}([.,' ])\d{3}(\2\d{3})*|[1-9]\d?(,\d{2})+,\d{3})$/;

function removeCurrency(text: string, { currency, locale }: AmountFormat): string {
  const units = [
    currency,
    getCurrencySymbol(currency, locale),
    getCurrencySymbol(currency, locale, 'symbol'),
    getCurrencySymbol(currency, 'en-001', 'symbol'),
    ...(currencyWords[currency] ?? []),
  ].sort((first, second) => second.length - first.length);
  const prefix = units.find((unit) => text.startsWith(unit)) ?? '';
  const remainder = text.slice(prefix.length);
  const suffix = units.find((unit) => remainder.endsWith(unit)) ?? '';
  return remainder.slice(0, remainder.length - suffix.length).trim();
}

function findInvalidCharacters(text: string): InvalidAmountCause | null {
  if (/^[-▲△]|-$|^\(.*\)$/.test(text)) return 'negative';
  if (currencySignPattern.test(text)) return 'other_currency';
  return /^[\d.,' ]*$/.test(text) && /\d/.test(text) ? null : 'characters';
}

function readDecimalNumber(text: string, separator: DecimalSeparator): DecimalNumber | null {
  const [wholePart = '', fractionDigits = '', ...extraParts] = text.split(separator);
  const isWellFormed =
    extraParts.length === 0 && wholePartPattern.test(wholePart) && /^\d*$/.test(fractionDigits);
  return isWellFormed ? { wholeDigits: wholePart.replace(/\D/g, ''), fractionDigits } : null;
}

/** The locale's separator decides; the other one counts only where the locale's cannot read `text`. */
function readLocalizedNumber(text: string, format: AmountFormat): DecimalNumber | null {
  const sample = normalizeNumberText(getNumberFormatter(format.locale, {}).format(10_000.5));
  const separator = sample.endsWith(',5') ? ',' : '.';
  const otherSeparator = separator === ',' ? '.' : ',';

  // With three minor digits, "1.255" could be either reading in a locale that never writes ".".
  const isAmbiguous =
    format.currencyDigits === 3 &&
    !sample.includes(otherSeparator) &&
    text.includes(otherSeparator) &&
    /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
  if (isAmbiguous) return null;

  const number = readDecimalNumber(text, separator);
  if (!number) return readDecimalNumber(text, otherSeparator);
  // A spreadsheet writes ¥1,500 as "1500.00". Three zeros are kept: they may be a thousands group.
  return /^00?$/.test(number.fractionDigits) ? { ...number, fractionDigits: '' } : number;
}

/**
 * Reads a typed or pasted amount into minor units, with digit strings only, so no cent is lost to
 * floating point. Text with no single reading gives an error, never a rounded or partial value.
 */
export function parseAmountInput(
  inputText: string,
  format: AmountFormat,
  { min = 0, max = Number.MAX_SAFE_INTEGER }: AmountLimits = {},
): AmountInputResult {
  const normalizedText = normalizeNumberText(inputText);
  if (normalizedText === '') return { error: 'empty' };

  // "1.200,-" is how a price tag writes a whole amount.
  const text = removeCurrency(normalizedText, format).replace(/(\d[.,])--?$/, '$1');
  const cause = findInvalidCharacters(text);
  if (cause) return { error: 'invalid', cause };

  const number = readLocalizedNumber(text, format);
  if (!number) return { error: 'invalid', cause: 'separators' };
  if (number.fractionDigits.length > format.currencyDigits) return { error: 'too_many_decimals' };

  const amount = Number(
    number.wholeDigits + number.fractionDigits.padEnd(format.currencyDigits, '0'),
  );
  if (amount > max) return { error: 'too_large' };
  return amount < min ? { error: 'too_small' } : { amount };
}
