import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { signUpBodyPasswordMin } from '@/api/generated/api.zod';

import { FormField, type FormFieldProps } from './FormField';

type CredentialFieldProps<Values extends FieldValues, Output> = Omit<
  FormFieldProps<Values, Output>,
  'label'
> & { label?: string };

/** A form's email field. iOS's password manager pairs it with the password by `textContentType`. */
export function EmailField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <FormField
      label={t('fields.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** A form's field for the existing password. */
export function PasswordField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <FormField
      label={t('fields.password')}
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** A form's field for choosing a password, for which a password manager offers to make one. */
export function NewPasswordField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <PasswordField
      label={t('fields.newPassword')}
      hint={t('fields.passwordHint', { min: signUpBodyPasswordMin })}
      autoComplete="new-password"
      {...props}
    />
  );
}
