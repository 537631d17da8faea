import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetSettlementPreview } from '@/api/generated/api';
import type { Period, SettlementPreview } from '@/api/generated/api.schemas';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { useToast } from '@/components/Toast';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useSetSkipped } from '@/hooks/useSettlements';

import { SettleForm } from './SettleForm';
import { SettleSkeleton } from './SettleSkeleton';

interface PeriodContentProps {
  period: Period;
  /** Keeps the screen on a period; undefined lets it move on to the next one that waits. */
  onSelect: (periodId: string | undefined) => void;
}

/** The form of an open period, or what became of one that is skipped or settled. */
export function PeriodContent({ period, onSelect }: PeriodContentProps): ReactNode {
  const { t } = useTranslation(['settle', 'common']);
  const navigation = useNavigation();
  const { formatPeriod } = useDateFormat();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const previewQuery = useGetSettlementPreview(period.id);
  const skipMutation = useSetSkipped(period.id);

  function unskipPeriod(): void {
    skipMutation.mutateAsync(false).then(() => onSelect(period.id), showErrorToast);
  }

  function skipPeriod(): void {
    skipMutation.mutateAsync(true).then(() => {
      onSelect(undefined);
      showToast({
        message: t('skip.done', { period: formatPeriod(period) }),
        action: { label: t('common:undo'), onPress: unskipPeriod },
      });
    }, showErrorToast);
  }

  function openResult(settlementId: string): void {
    navigation.navigate('SettlementResult', { settlementId });
    onSelect(undefined);
  }

  function renderPreview(preview: SettlementPreview): ReactNode {
    const { settlementId, reopenedSettlementId, user1Id, user2Id } = preview;
    if (preview.period.state === 'settled') {
      return (
        <EmptyState
          message={t('settled.message')}
          action={
            settlementId
              ? { label: t('settled.action'), onPress: () => openResult(settlementId) }
              : undefined
          }
        />
      );
    }
    return (
      <SettleForm
        // Typed figures belong to one pair, and a correction starts from the stored ones.
        key={[user1Id, user2Id, reopenedSettlementId].join()}
        preview={preview}
        // Pins the period, so that the screen keeps it when the partner confirms first.
        onEdit={() => onSelect(period.id)}
        onSettled={openResult}
        secondaryAction={
          period.hasEnded &&
          reopenedSettlementId === null && (
            <Button
              label={t('skip.action')}
              variant="text"
              size="compact"
              loading={skipMutation.isPending}
              onPress={skipPeriod}
            />
          )
        }
      />
    );
  }

  if (period.state === 'skipped') {
    return (
      <EmptyState
        message={t('skip.message')}
        description={t('skip.description')}
        action={{ label: t('skip.undo'), loading: skipMutation.isPending, onPress: unskipPeriod }}
      />
    );
  }
  return (
    <QueryState query={previewQuery} skeleton={<SettleSkeleton />}>
      {renderPreview}
    </QueryState>
  );
}
