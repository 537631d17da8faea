import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useLocale } from '@/i18n';
import { parseAmountInput, type AmountInputError, type AmountLimits } from '@/lib/amountInput';
import {
  formatAmount,
  formatAmountInput,
  formatShortAmount,
  formatSignedAmount,
  MAX_INPUT_AMOUNT,
  type Amount,
  type AmountFormat,
} from '@/lib/amounts';

import { useHousehold } from './useAccount';

export interface AmountFormatters {
  format: AmountFormat;
  formatAmount: (amount: Amount) => string;
  formatShortAmount: (amount: Amount) => string;
  formatSignedAmount: (amount: Amount) => string;
  formatAmountInput: (amount: Amount) => string;
}

export type AmountSchema = z.ZodType<Amount, string>;

const exampleAmount: Amount = 1250;

/** Returns the amount functions, bound to the household's currency and the user's locale. */
export function useAmountFormat(): AmountFormatters {
  const { currency, currencyDigits } = useHousehold();
  const format = { locale: useLocale().languageTag, currency, currencyDigits };

  return {
    format,
    formatAmount: (amount) => formatAmount(amount, format),
    formatShortAmount: (amount) => formatShortAmount(amount, format),
    formatSignedAmount: (amount) => formatSignedAmount(amount, format),
    formatAmountInput: (amount) => formatAmountInput(amount, format),
  };
}

function describeError(
  result: AmountInputError,
  format: AmountFormat,
  { min, max }: Required<AmountLimits>,
  t: TFunction<'formats'>,
): string {
  const reason = result.error === 'invalid' ? result.cause : result.error;
  const hasNoDecimals = reason === 'too_many_decimals' && format.currencyDigits === 0;
  return t(`amountError.${hasNoDecimals ? 'no_decimals' : reason}`, {
    currency: format.currency,
    digits: format.currencyDigits,
    example: formatAmountInput(exampleAmount, format),
    min: formatShortAmount(min, format),
    max: formatShortAmount(max, format),
  });
}

/** Returns a schema from an `AmountField`'s text to minor units. Its messages name the cause. */
export function useAmountSchema({
  min = 0,
  max = MAX_INPUT_AMOUNT,
}: AmountLimits = {}): AmountSchema {
  const { t } = useTranslation('formats');
  const { format } = useAmountFormat();

  return z.string().transform((text, context) => {
    const result = parseAmountInput(text, format, { min, max });
    if ('amount' in result) return result.amount;
    context.addIssue(describeError(result, format, { min, max }, t));
    return z.NEVER;
  });
}
