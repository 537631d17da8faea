import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requestPasswordReset } from '@/api/generated/api';
import { EmailField } from '@/components/CredentialFields';
import { FormSubmit } from '@/components/FormSubmit';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useRequestForm } from '@/hooks/useRequestForm';
import type { RootScreenProps } from '@/navigation/types';

/** The first step of a password reset: asks for the address to which the code is mailed. */
export function ForgotPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation('auth');
  const { email } = useFieldSchemas();
  const { control, submit } = useRequestForm({
    schema: z.object({ email }),
    defaultValues: { email: route.params.email },
    onSubmit: async (values) => {
      await requestPasswordReset(values);
      navigation.navigate('ResetPassword', values);
    },
  });

  return (
    <Screen>
      <ScreenHeader
        label={t('forgotPassword.label')}
        title={t('forgotPassword.title')}
        description={t('forgotPassword.description')}
      />
      <EmailField control={control} name="email" returnKeyType="send" onSubmitEditing={submit} />
      <FormSubmit control={control} label={t('forgotPassword.submit')} onPress={submit} />
    </Screen>
  );
}
