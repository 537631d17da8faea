import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';

interface FormSubmitProps<Values extends FieldValues, Output> extends ButtonProps {
  control: Control<Values, unknown, Output>;
}

/** A form's button, which spins during the submit, under the error that belongs to no field. */
export function FormSubmit<Values extends FieldValues, Output>({
  control,
  ...props
}: FormSubmitProps<Values, Output>): ReactNode {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      {!!errors.root?.message && <Banner tone="error" message={errors.root.message} />}
      <Button loading={isSubmitting} style={styles.button} {...props} />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.xs } });
