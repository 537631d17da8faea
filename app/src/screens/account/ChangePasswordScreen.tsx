import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { changePassword } from '@/api/generated/api';
import { NewPasswordField, PasswordField } from '@/components/CredentialFields';
import { FormSubmit } from '@/components/FormSubmit';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useEditForm } from '@/hooks/useEditForm';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { password, newPassword } = useFieldSchemas();
  const { control, submit, setFocus, discardSheet } = useEditForm({
    schema: z.object({ currentPassword: password, newPassword }),
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldsByCode: { password_incorrect: 'currentPassword' },
    getSuccessMessage: () => t('password.changed'),
    onSubmit: (values) => changePassword(values),
  });

  return (
    <Screen>
      <ScreenHeader
        label={t('password.label')}
        title={t('password.title')}
        description={t('password.description')}
      />
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('currentPassword')}
        onNext={() => setFocus('newPassword')}
      />
      <NewPasswordField
        control={control}
        name="newPassword"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FormSubmit control={control} label={t('password.submit')} onPress={submit} />
      {discardSheet}
    </Screen>
  );
}
