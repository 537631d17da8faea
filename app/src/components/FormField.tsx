import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Makes the return key read "next" and run this, with the keyboard left open. */
  onNext?: () => void;
}

/** Returns the props that bind a text input to the form's field `name`. */
export function useFieldProps<Values extends FieldValues, Output>({
  control,
  name,
  onNext,
  ...props
}: FormFieldProps<Values, Output>): TextFieldProps & { value: string } {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return {
    ref,
    onChangeText: onChange,
    onBlur,
    error: error?.message,
    ...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext }),
    ...props,
    value,
  };
}

/** A `TextField` bound to react-hook-form. The schema's messages must be translated text. */
export function FormField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactNode {
  return <TextField {...useFieldProps(props)} />;
}
