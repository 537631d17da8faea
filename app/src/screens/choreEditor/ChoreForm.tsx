import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChoreType } from '@/api/generated/api.schemas';
import { FormSubmit } from '@/components/FormSubmit';
import { Text } from '@/components/Text';
import { useMembers } from '@/hooks/useMembers';

import { ChoreFields } from './ChoreFields';
import { ChoreTemplates } from './ChoreTemplates';
import { RemoveChoreButton } from './RemoveChoreButton';
import { useChoreForm } from './useChoreForm';

/** The editor's fields and actions, for `choreType` or for a new chore. */
export function ChoreForm({ choreType }: { choreType: ChoreType | undefined }): ReactNode {
  const { t } = useTranslation(['chores', 'agreements', 'common']);
  const { partner } = useMembers();
  const form = useChoreForm(choreType);
  const { control, submit, discardSheet, goBackUnguarded } = form;
  const { dirtyFields } = form.formState;
  const needsAgreement = !choreType || dirtyFields.unitValue || dirtyFields.note;

  return (
    <>
      {!choreType && <ChoreTemplates form={form} />}
      <ChoreFields form={form} />
      {choreType && dirtyFields.unitValue && (
        <Text variant="caption">{t('editor.valueNotice')}</Text>
      )}
      {partner && needsAgreement && (
        <Text variant="caption">{t('agreements:notice', { name: partner.name })}</Text>
      )}
      <FormSubmit
        control={control}
        label={choreType ? t('common:save') : t('editor.create')}
        onPress={submit}
      />
      {choreType && <RemoveChoreButton choreType={choreType} onRemoved={goBackUnguarded} />}
      {discardSheet}
    </>
  );
}
