import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChoreType, ChoreTypeRequest } from '@/api/generated/api.schemas';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import { useSaveChoreTypeMutation } from '@/hooks/useChoreTypeMutations';
import { useFormErrorHandler } from '@/hooks/useErrorMessage';
import { useMembers } from '@/hooks/useMembers';
import { generateId } from '@/lib/ids';

import { ChoreFields } from './ChoreFields';
import { ChoreTemplates } from './ChoreTemplates';
import { RemoveChoreButton } from './RemoveChoreButton';
import { useChoreForm } from './useChoreForm';

/** The editor's fields and actions, for `choreType` or for a new chore. */
export function ChoreForm({ choreType }: { choreType: ChoreType | undefined }): ReactNode {
  const { t } = useTranslation(['chores', 'common']);
  const showToast = useToast();
  const { partner } = useMembers();
  const form = useChoreForm(choreType);
  const { isDirty, dirtyFields, errors } = form.formState;
  const { discardSheet, goBackUnguarded } = useUnsavedChangesGuard(isDirty);
  const handleError = useFormErrorHandler(form);
  const saveMutation = useSaveChoreTypeMutation();
  // One id for every attempt, so that a retry after a lost response adds one chore.
  const [id] = useState(() => choreType?.id ?? generateId());
  const needsAgreement = !choreType || dirtyFields.unitValue || dirtyFields.note;

  function saveChoreType(data: ChoreTypeRequest): void {
    saveMutation.mutate(
      { id, data },
      {
        onError: handleError,
        onSuccess: ({ name }) => {
          showToast({ message: choreType ? t('common:saved') : t('editor.created', { name }) });
          goBackUnguarded();
        },
      },
    );
  }

  return (
    <>
      {!choreType && <ChoreTemplates form={form} />}
      <ChoreFields form={form} />
      {choreType && dirtyFields.unitValue && (
        <Text variant="caption">{t('editor.valueNotice')}</Text>
      )}
      {partner && needsAgreement && (
        <Text variant="caption">{t('editor.agreementNotice', { name: partner.name })}</Text>
      )}
      {!!errors.root?.message && <Banner tone="error" message={errors.root.message} />}
      <Button
        label={choreType ? t('common:save') : t('editor.create')}
        loading={saveMutation.isPending}
        onPress={() => void form.handleSubmit(saveChoreType)()}
      />
      {choreType && <RemoveChoreButton choreType={choreType} onRemoved={goBackUnguarded} />}
      {discardSheet}
    </>
  );
}
