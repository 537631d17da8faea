import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetSettlement } from '@/api/generated/api';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { Mascot } from '@/components/Mascot';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useMembers } from '@/hooks/useMembers';
import type { RootScreenProps } from '@/navigation/types';
import { createThemedStyles, spacing } from '@/theme';

import { SettlementHeader } from './SettlementHeader';
import { SettlementSkeleton, SettlementSummary } from './SettlementSummary';
import { ShareSettlementButton } from './ShareSettlementButton';

/** What Confirm leads to. When the partner confirmed first, it shows their result and says so. */
export function SettlementResultScreen({
  navigation,
  route,
}: RootScreenProps<'SettlementResult'>): ReactNode {
  const { t } = useTranslation(['history', 'common']);
  const styles = useStyles();
  const { self, getMember } = useMembers();
  const query = useGetSettlement(route.params.settlementId);

  const footer = (
    <View style={styles.footer}>
      <Columns>
        {query.data && <ShareSettlementButton settlement={query.data} />}
        <Button label={t('common:done')} onPress={() => navigation.goBack()} />
      </Columns>
    </View>
  );

  return (
    <Screen footer={footer}>
      <QueryState query={query} skeleton={<SettlementSkeleton />}>
        {(settlement) => (
          <>
            <Mascot size={148} />
            <SettlementHeader settlement={settlement} align="center" />
            {settlement.settledBy !== self.userId && (
              <Banner
                tone="primary"
                message={t('confirmedFirst', { name: getMember(settlement.settledBy).name })}
              />
            )}
            <SettlementSummary settlement={settlement} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
