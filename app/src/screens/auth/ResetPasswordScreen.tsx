import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { confirmPasswordReset, useRequestPasswordReset } from '@/api/generated/api';
import { Button } from '@/components/Button';
import { NewPasswordField } from '@/components/CredentialFields';
import { FormField } from '@/components/FormField';
import { FormSubmit } from '@/components/FormSubmit';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useToast } from '@/components/Toast';
import { useSession } from '@/context/SessionContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useRequestForm } from '@/hooks/useRequestForm';
import { normalizeCode } from '@/lib/codes';
import type { RootScreenProps } from '@/navigation/types';

/** The second step of a password reset: takes the mailed code and a new password, and signs in. */
export function ResetPasswordScreen({ route }: RootScreenProps<'ResetPassword'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const { startSession } = useSession();
  const { newPassword } = useFieldSchemas();
  const { control, submit, setFocus } = useRequestForm({
    schema: z.object({
      code: z
        .string()
        .overwrite(normalizeCode)
        .regex(/^\d{6}$/, t('validation.resetCodeInvalid')),
      password: newPassword,
    }),
    defaultValues: { code: '', password: '' },
    fieldsByCode: { reset_code_invalid: 'code' },
    onSubmit: async (values) => startSession(await confirmPasswordReset({ email, ...values })),
  });
  const resendMutation = useRequestPasswordReset({
    mutation: {
      onSuccess: () => showToast({ message: t('resetPassword.resent') }),
      onError: showErrorToast,
    },
  });

  return (
    <Screen>
      <ScreenHeader
        label={t('forgotPassword.label')}
        title={t('resetPassword.title')}
        description={t('resetPassword.description', { email })}
      />
      <FormField
        control={control}
        name="code"
        label={t('resetPassword.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onNext={() => setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormSubmit control={control} label={t('resetPassword.submit')} onPress={submit} />
      <Button
        label={t('resetPassword.resend')}
        variant="text"
        size="compact"
        loading={resendMutation.isPending}
        onPress={() => resendMutation.mutate({ data: { email } })}
      />
    </Screen>
  );
}
