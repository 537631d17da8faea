import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { useUser } from '@/hooks/useAccount';
import { usePushPermission } from '@/hooks/usePushPermission';
import { spacing } from '@/theme';

import { SettingSwitch } from './SettingSwitch';

/** The notifications switch, with a hint while it is on but the OS does not allow them. */
export function NotificationsRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { pushEnabled } = useUser();
  const { status, requestPermission } = usePushPermission();
  const hintActions = {
    denied: { label: t('notifications.openSettings'), onPress: () => Linking.openSettings() },
    undetermined: { label: t('notifications.allow'), onPress: requestPermission },
  };

  return (
    <>
      <SettingSwitch
        setting="pushEnabled"
        savedValue={pushEnabled}
        label={t('notifications.label')}
      />
      {pushEnabled && (status === 'denied' || status === 'undetermined') && (
        <View style={styles.hint}>
          <Banner
            icon={BellOff}
            message={t(`notifications.${status}`)}
            action={hintActions[status]}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingBottom: spacing.md } });
