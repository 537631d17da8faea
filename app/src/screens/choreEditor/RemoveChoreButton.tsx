import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChoreType } from '@/api/generated/api.schemas';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useToast } from '@/components/Toast';
import { useRemoveChoreTypeMutation } from '@/hooks/useChoreTypeMutations';
import { useErrorMessage } from '@/hooks/useErrorMessage';

interface RemoveChoreButtonProps {
  choreType: ChoreType;
  onRemoved: () => void;
}

/** Archives a chore that has been logged and deletes one that has not, after saying which. */
export function RemoveChoreButton({ choreType, onRemoved }: RemoveChoreButtonProps): ReactNode {
  const { t } = useTranslation('chores');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { mutate, reset, isPending, error } = useRemoveChoreTypeMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, name, lastDoneDate } = choreType;
  const removal = lastDoneDate === null ? 'delete' : 'archive';

  function handleRemoved(): void {
    setIsConfirming(false);
    showToast({ message: t(`${removal}.done`, { name }) });
    onRemoved();
  }

  return (
    <>
      <Button
        label={t(`${removal}.action`)}
        variant="destructiveText"
        onPress={() => {
          reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t(`${removal}.title`, { name })}
        message={t(`${removal}.message`)}
        confirmLabel={t(`${removal}.confirm`)}
        destructive={removal === 'delete'}
        loading={isPending}
        error={error ? getErrorMessage(error) : undefined}
        onConfirm={() => mutate({ id }, { onSuccess: handleRemoved })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
