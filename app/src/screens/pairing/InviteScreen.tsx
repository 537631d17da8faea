import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Mascot } from '@/components/Mascot';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAccount } from '@/hooks/useAccount';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useMembers } from '@/hooks/useMembers';
import type { RootScreenProps } from '@/navigation/types';

import { InviteCode } from './InviteCode';

/** Shows the invite code, and turns into a welcome when the partner joins. */
export function InviteScreen({ navigation }: RootScreenProps<'Invite'>): ReactNode {
  const { t } = useTranslation('pairing');
  const isShortWindow = useIsShortWindow();
  const { refetch } = useAccount();
  const { partner } = useMembers();

  return (
    <Screen onRefresh={refetch}>
      <ScreenHeader
        label={partner ? t('invite.joinedLabel', { name: partner.name }) : t('invite.label')}
        title={t(partner ? 'invite.joinedTitle' : 'invite.title')}
        description={partner ? t('invite.joinedHint') : undefined}
      />
      <View style={styles.mascot}>
        <Mascot size={isShortWindow ? 110 : 200} />
      </View>
      {!partner && <InviteCode />}
      <Button
        label={t('invite.goHome')}
        variant={partner ? 'primary' : 'text'}
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ mascot: { flexGrow: 1, justifyContent: 'center' } });
