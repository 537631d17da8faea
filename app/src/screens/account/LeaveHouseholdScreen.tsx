import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveHousehold } from '@/api/generated/api';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAccount, useSetHousehold } from '@/hooks/useAccount';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useMembers } from '@/hooks/useMembers';

import { DepartureSummary } from './DepartureSummary';

export function LeaveHouseholdScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { partner } = useMembers();
  const getErrorMessage = useErrorMessage();
  const setHousehold = useSetHousehold();
  const { refetch: refetchAccount } = useAccount();
  const leaveMutation = useLeaveHousehold({
    // After a lost response the user has left, and the account then leads on to Pairing.
    mutation: { onSuccess: () => setHousehold(null), onError: () => void refetchAccount() },
  });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen>
      <ScreenHeader label={t('leave.label')} title={t('leave.title')} />
      <DepartureSummary reason="leave">
        <Button
          label={t('leave.label')}
          variant="destructive"
          onPress={() => {
            leaveMutation.reset();
            setIsConfirming(true);
          }}
        />
      </DepartureSummary>
      <ConfirmSheet
        visible={isConfirming}
        title={t('leave.confirmTitle')}
        message={
          partner
            ? t('leave.confirmMessage', { name: partner.name })
            : t('leave.confirmLastMessage')
        }
        confirmLabel={t('leave.confirm')}
        destructive
        loading={leaveMutation.isPending}
        error={leaveMutation.isError ? getErrorMessage(leaveMutation.error) : undefined}
        onConfirm={leaveMutation.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
