import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/useAccount';

import { AccountSection } from './AccountSection';
import { HouseholdSection } from './HouseholdSection';
import { PairPortrait } from './PairPortrait';
import { PersonalSection } from './PersonalSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const { refetch } = useAccount();
  return (
    <Screen onRefresh={refetch}>
      <PairPortrait />
      <OfflineBanner />
      <HouseholdSection />
      <PersonalSection />
      <AccountSection />
      <Text variant="label" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
