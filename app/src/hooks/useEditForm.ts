import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/Toast';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';

import { useRequestForm, type RequestForm, type RequestFormOptions } from './useRequestForm';

interface EditFormOptions<Values extends FieldValues, Output> extends RequestFormOptions<
  Values,
  Output
> {
  /** The toast after a save. Defaults to "Saved." */
  getSuccessMessage?: (values: Output) => string;
}

export type EditForm<Values extends FieldValues, Output> = RequestForm<Values, Output> &
  ReturnType<typeof useUnsavedChangesGuard>;

/**
 * The form of a screen that edits something: a save goes back with a toast, and going back with
 * unsaved changes asks first, through the `discardSheet` that the screen renders.
 */
export function useEditForm<Values extends FieldValues, Output extends FieldValues>({
  getSuccessMessage,
  onSubmit,
  ...options
}: EditFormOptions<Values, Output>): EditForm<Values, Output> {
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useRequestForm({ ...options, onSubmit: saveAndGoBack });
  const { discardSheet, goBackUnguarded } = useUnsavedChangesGuard(form.formState.isDirty);

  async function saveAndGoBack(values: Output): Promise<void> {
    await onSubmit(values);
    showToast({ message: getSuccessMessage?.(values) ?? t('saved') });
    goBackUnguarded();
  }

  return { ...form, discardSheet, goBackUnguarded };
}
