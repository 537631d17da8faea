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
  const request = useRequestReopen();
  const [isAsking, setIsAsking] = useState(false);

  function closeSheet(): void {
    setIsAsking(false);
    request.reset();
  }

  function sendRequest(): void {
    request.mutate(settlement.id, {
      onSuccess: () => {
        closeSheet();
        showToast({ message: t('reopen.sent', { name }) });
      },
    });
  }

  return (
    <>
      {settlement.canRequestReopen && settlement.reopenRequestedBy === null && (
        <Button label={t('reopen.ask')} variant="text" onPress={() => setIsAsking(true)} />
      )}
      <ConfirmSheet
        visible={isAsking}
        title={t('reopen.askTitle')}
        message={t('reopen.askMessage', { name })}
        confirmLabel={t('reopen.askConfirm')}
        loading={request.isPending}
        error={request.error ? getErrorMessage(request.error) : undefined}
        onConfirm={sendRequest}
        onCancel={closeSheet}
      />
    </>
  );
}
