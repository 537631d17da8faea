import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { changeEmail } from '@/api/generated/api';
import { EmailField, PasswordField } from '@/components/CredentialFields';
import { FormSubmit } from '@/components/FormSubmit';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useSetUser, useUser } from '@/hooks/useAccount';
import { useEditForm } from '@/hooks/useEditForm';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';

export function ChangeEmailScreen(): ReactNode {
  const { t } = useTranslation('account');
  const user = useUser();
  const setUser = useSetUser();
  const { email, password } = useFieldSchemas();
  const { control, submit, setFocus, discardSheet } = useEditForm({
    schema: z.object({ email, password }),
    defaultValues: { email: '', password: '' },
    fieldsByCode: { email_taken: 'email', password_incorrect: 'password' },
    getSuccessMessage: () => t('email.changed'),
    onSubmit: async (values) => setUser(await changeEmail(values)),
  });

  return (
    <Screen>
      <ScreenHeader
        label={t('email.label')}
        title={t('email.title')}
        description={t('email.description', { email: user.email })}
      />
      <EmailField
        control={control}
        name="email"
        label={t('email.newEmail')}
        onNext={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('currentPassword')}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FormSubmit control={control} label={t('email.submit')} onPress={submit} />
      {discardSheet}
    </Screen>
  );
}
