import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveHousehold } from '@/api/generated/api';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useSetHousehold } from '@/hooks/useAccount';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useMembers } from '@/hooks/useMembers';

import { DepartureSummary } from './DepartureSummary';

export function LeaveHouseholdScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { partner } = useMembers();
  const getErrorMessage = useErrorMessage();
  const setHousehold = useSetHousehold();
  const departure = useLeaveHousehold({ mutation: { onSuccess: () => setHousehold(null) } });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen>
      <ScreenHeader label={t('leave.label')} title={t('leave.title')} />
      <DepartureSummary reason="leave">
        <Button
          label={t('leave.label')}
          variant="destructive"
          onPress={() => {
            departure.reset();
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
        loading={departure.isPending}
        error={departure.isError ? getErrorMessage(departure.error) : undefined}
        onConfirm={departure.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
