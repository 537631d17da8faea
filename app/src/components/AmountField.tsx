import type { ReactNode } from 'react';

import { useAmountFormat } from '@/hooks/useAmountFormat';
import { parseAmountInput } from '@/lib/amountInput';
import { getCurrencySymbol } from '@/lib/amounts';

import { TextField, type TextFieldProps } from './TextField';

interface AmountFieldProps extends TextFieldProps {
  /** The text as typed. `useAmountSchema` turns it into an amount, or into `error`. */
  value: string;
}

/**
 * A field for an amount in the household's currency. Without the focus it shows how the text was
 * read ("12,5" as "$12.50"); `value` itself is never rewritten.
 */
export function AmountField(props: AmountFieldProps): ReactNode {
  const { format, formatShortAmount } = useAmountFormat();
  const result = parseAmountInput(props.value, format);

  return (
    <TextField
      displayValue={'amount' in result ? formatShortAmount(result.amount) : undefined}
      placeholder={getCurrencySymbol(format.currency, format.locale)}
      inputMode={format.currencyDigits === 0 ? 'numeric' : 'decimal'}
      // On iOS this gives the number pad, which has no return key, a Done button.
      returnKeyType="done"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
