import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormField } from '@/components/FormField';
import { FormSubmit } from '@/components/FormSubmit';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useSaveSettings, useUser } from '@/hooks/useAccount';
import { useEditForm } from '@/hooks/useEditForm';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';

export function DisplayNameScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const user = useUser();
  const saveMutation = useSaveSettings();
  const { displayName } = useFieldSchemas();
  const { control, submit, discardSheet } = useEditForm({
    schema: z.object({ displayName }),
    defaultValues: { displayName: user.displayName },
    onSubmit: (data) => saveMutation.mutateAsync({ data }),
  });

  return (
    <Screen>
      <ScreenHeader label={t('name.label')} title={t('name.title')} />
      <FormField
        control={control}
        name="displayName"
        label={t('auth:fields.name')}
        hint={t('auth:fields.nameHint')}
        autoFocus
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FormSubmit control={control} label={t('common:save')} onPress={submit} />
      {discardSheet}
    </Screen>
  );
}
