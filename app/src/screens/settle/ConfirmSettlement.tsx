import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Period } from '@/api/generated/api.schemas';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Text } from '@/components/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useConfirmSettlement } from '@/hooks/useSettlements';
import { isBeforeStart } from '@/lib/periods';

import type { DraftValidation } from './useDraftValidation';

interface ConfirmSettlementProps {
  period: Period;
  validation: DraftValidation;
  onSubmit: () => void;
  onSettled: (settlementId: string) => void;
}

/** The Confirm button, with the reason it is blocked, the early-settlement question and its error. */
export function ConfirmSettlement({
  period,
  validation: { request, blockingReason },
  onSubmit,
  onSettled,
}: ConfirmSettlementProps): ReactNode {
  const { t } = useTranslation('settle');
  const { formatDate } = useDateFormat();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const confirmMutation = useConfirmSettlement(period.id);
  const [isConfirmingEarly, setIsConfirmingEarly] = useState(false);

  function getDisabledReason(): string | undefined {
    if (isBeforeStart(period)) return t('blocked.notStarted', { date: formatDate(period.start) });
    return isOnline ? blockingReason : t('blocked.offline');
  }

  function submitSettlement(): void {
    setIsConfirmingEarly(false);
    if (!request) return;
    Keyboard.dismiss();
    onSubmit();
    // A live event can unmount this form before the reply arrives, which would cancel a callback
    // of `mutate`. A failure is shown through `confirmMutation.error`.
    confirmMutation.mutateAsync(request).then(
      ({ id }) => {
        void notificationAsync(NotificationFeedbackType.Success);
        onSettled(id);
      },
      () => undefined,
    );
  }

  const disabledReason = getDisabledReason();
  return (
    <>
      {confirmMutation.error && (
        <Banner tone="error" message={getErrorMessage(confirmMutation.error)} />
      )}
      {disabledReason && (
        <Text variant="caption" align="center">
          {disabledReason}
        </Text>
      )}
      <Button
        label={t('confirm')}
        accessibilityHint={disabledReason}
        disabled={disabledReason !== undefined}
        loading={confirmMutation.isPending}
        onPress={period.hasEnded ? submitSettlement : () => setIsConfirmingEarly(true)}
      />
      <ConfirmSheet
        visible={isConfirmingEarly}
        title={t('early.title')}
        message={
          period.daysLeft === 0
            ? t('early.lastDay')
            : t('early.message', { count: period.daysLeft })
        }
        confirmLabel={t('early.confirm')}
        cancelLabel={t('early.cancel')}
        onConfirm={submitSettlement}
        onCancel={() => setIsConfirmingEarly(false)}
      />
    </>
  );
}
