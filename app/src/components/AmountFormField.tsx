import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { AmountField } from './AmountField';
import { useFieldProps, type FormFieldProps } from './FormField';

/** An `AmountField` bound to react-hook-form. The form's schema uses `useAmountSchema`. */
export function AmountFormField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactNode {
  return <AmountField {...useFieldProps(props)} />;
}
