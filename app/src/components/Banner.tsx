import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { tones, type Tone } from './tones';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

/** An inline notice. With the `error` tone it is an alert, as for a failed save. */
export function Banner({
  message,
  tone = 'warning',
  icon = tone === 'error' ? CircleAlert : Info,
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { color, tint } = tones[tone];
  const isAlert = tone === 'error';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: colors[tint] }]}>
      <Icon icon={icon} color={color} size={18} />
      <View style={styles.body}>
        <Text
          role={isAlert ? 'alert' : undefined}
          variant="caption"
          color={color}
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="captionStrong" color={color} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('close')}
          color={color}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    borderRadius: radii.input,
  },
  body: { flex: 1 },
  message: { paddingVertical: 12 },
  action: {
    minHeight: sizes.touchTarget,
    marginTop: -20,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { marginHorizontal: -10 },
});
