import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { deleteAccount } from '@/api/generated/api';
import { PasswordField } from '@/components/CredentialFields';
import { FormSubmit } from '@/components/FormSubmit';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useSession } from '@/context/SessionContext';
import { useUser } from '@/hooks/useAccount';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useRequestForm } from '@/hooks/useRequestForm';

import { ConsequenceList } from './ConsequenceList';
import { DepartureSummary } from './DepartureSummary';

/** Deletes the account of a user with or without a household. The password is the confirmation. */
export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { householdId } = useUser();
  const { signOut } = useSession();
  const { password } = useFieldSchemas();
  const { control, submit } = useRequestForm({
    schema: z.object({ password }),
    defaultValues: { password: '' },
    fieldsByCode: { password_incorrect: 'password' },
    onSubmit: async (values) => {
      await deleteAccount(values);
      await signOut();
    },
  });

  // The return key does not submit: only the labelled button deletes.
  const form = (
    <>
      <PasswordField
        control={control}
        name="password"
        hint={t('delete.passwordHint')}
        returnKeyType="done"
      />
      <FormSubmit
        control={control}
        label={t('delete.submit')}
        variant="destructive"
        onPress={submit}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader label={t('delete.label')} title={t('delete.title')} />
      {householdId ? (
        <DepartureSummary reason="deleteAccount">{form}</DepartureSummary>
      ) : (
        <>
          <ConsequenceList consequences={[t('consequences.accountDeleted')]} />
          {form}
        </>
      )}
    </Screen>
  );
}
