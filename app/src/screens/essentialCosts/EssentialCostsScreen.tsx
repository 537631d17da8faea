import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AgreementCard } from '@/components/AgreementCard';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAccount } from '@/hooks/useAccount';
import { useAgreements } from '@/hooks/useAgreements';
import { useEssentialCosts } from '@/hooks/useEssentialCosts';
import type { RootScreenProps } from '@/navigation/types';

import { MemberCostCard } from './MemberCostCard';

/** Both members' essential costs, and which changes to them are not yet agreed. */
export function EssentialCostsScreen({ navigation }: RootScreenProps<'EssentialCosts'>): ReactNode {
  const { t } = useTranslation('settings');
  const { refetch } = useAccount();
  const costs = useEssentialCosts();
  const { toReview, waiting } = useAgreements();

  return (
    <Screen onRefresh={refetch}>
      <ScreenHeader
        label={t('costs.label')}
        title={t('costs.title')}
        description={t('costs.description')}
      />
      <OfflineBanner />
      <AgreementCard agreements={toReview.filter(({ costUserId }) => costUserId !== null)} />
      {costs.map((cost) => (
        <MemberCostCard
          key={cost.userId}
          cost={cost}
          isWaiting={waiting.some(({ costUserId }) => costUserId === cost.userId)}
          onPress={() => navigation.navigate('EssentialCostEditor', { userId: cost.userId })}
        />
      ))}
    </Screen>
  );
}
