import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { useToast } from '@/components/Toast';
import { useIsOnline } from '@/hooks/useIsOnline';
import { sizes, spacing } from '@/theme';

/** Starts a drag on touch. Screen readers skip it, and get the row's move actions. */
export function DragHandle({ onDrag }: { onDrag: () => void }): ReactNode {
  const { t } = useTranslation('chores');
  const showToast = useToast();
  const isOnline = useIsOnline();
  return (
    <Pressable
      testID="drag-handle"
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPressIn={isOnline ? onDrag : undefined}
      onPress={isOnline ? undefined : () => showToast({ message: t('row.reorderOffline') })}
      style={styles.handle}
    >
      <Icon icon={GripVertical} color={isOnline ? 'textSecondary' : 'inactive'} size={18} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    marginRight: -spacing.card,
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
  },
});
