import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Settlement } from '@/api/generated/api.schemas';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useToast } from '@/components/Toast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useMembers } from '@/hooks/useMembers';
import { useRequestReopen } from '@/hooks/useSettlements';

/** Asks the partner to reopen `settlement`, after saying what that means. */
export function ReopenButton({ settlement }: { settlement: Settlement }): ReactNode {
  const { t } = useTranslation('history');
  const name = useMembers().partner?.name;
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const reopenMutation = useRequestReopen();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet(): void {
    setIsConfirming(false);
    reopenMutation.reset();
  }

  function sendRequest(): void {
    reopenMutation.mutate(settlement.id, {
      onSuccess: () => {
        closeSheet();
        showToast({ message: t('reopen.sent', { name }) });
      },
    });
  }

  return (
    <>
      {settlement.canRequestReopen && settlement.reopenRequestedBy === null && (
        <Button label={t('reopen.ask')} variant="text" onPress={() => setIsConfirming(true)} />
      )}
      <ConfirmSheet
        visible={isConfirming}
        title={t('reopen.askTitle')}
        message={t('reopen.askMessage', { name })}
        confirmLabel={t('reopen.askConfirm')}
        loading={reopenMutation.isPending}
        error={reopenMutation.error ? getErrorMessage(reopenMutation.error) : undefined}
        onConfirm={sendRequest}
        onCancel={closeSheet}
      />
    </>
  );
}
