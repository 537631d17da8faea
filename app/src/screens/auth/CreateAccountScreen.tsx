import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { signUp } from '@/api/generated/api';
import { EmailField, NewPasswordField } from '@/components/CredentialFields';
import { FormField } from '@/components/FormField';
import { FormSubmit } from '@/components/FormSubmit';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import { useSession } from '@/context/SessionContext';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useLocale } from '@/i18n';

export function CreateAccountScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { language } = useLocale();
  const { startSession } = useSession();
  const { displayName, email, newPassword } = useFieldSchemas();
  const { control, submit, setFocus, formState } = useRequestForm({
    schema: z.object({ displayName, email, password: newPassword }),
    defaultValues: { displayName: '', email: '', password: '' },
    fieldsByCode: { email_taken: 'email' },
    onSubmit: async (values) => startSession(await signUp({ ...values, locale: language })),
  });
  const { discardSheet } = useUnsavedChangesGuard(formState.isDirty);

  return (
    <Screen>
      <ScreenHeader
        label={t('createAccount.label')}
        title={t('createAccount.title')}
        description={t('createAccount.description')}
      />
      <FormField
        control={control}
        name="displayName"
        label={t('fields.name')}
        hint={t('fields.nameHint')}
        autoComplete="given-name"
        autoCapitalize="words"
        onNext={() => setFocus('email')}
      />
      <EmailField control={control} name="email" onNext={() => setFocus('password')} />
      <NewPasswordField
        control={control}
        name="password"
        label={t('fields.password')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormSubmit control={control} label={t('createAccount.submit')} onPress={submit} />
      {discardSheet}
    </Screen>
  );
}
