import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useEssentialCosts } from '@/hooks/useEssentialCosts';
import { useMembers } from '@/hooks/useMembers';
import type { RootScreenProps } from '@/navigation/types';

import { CostForm } from './CostForm';

export function EssentialCostEditorScreen({
  navigation,
  route,
}: RootScreenProps<'EssentialCostEditor'>): ReactNode {
  const { t } = useTranslation(['settings', 'agreements', 'common']);
  const { partner } = useMembers();
  const cost = useEssentialCosts().find(({ userId }) => userId === route.params.userId);

  if (!cost) {
    return (
      <Screen>
        <EmptyState
          message={t('costs.memberLeft')}
          action={{ label: t('common:goBack'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        label={t('costs.label')}
        title={
          cost.member.isSelf
            ? t('costs.ownTitle')
            : t('costs.partnerTitle', { name: cost.member.name })
        }
        description={partner ? t('agreements:notice', { name: partner.name }) : undefined}
      />
      <CostForm cost={cost} />
    </Screen>
  );
}
