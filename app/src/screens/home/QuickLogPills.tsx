import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChoreIcon } from '@/components/ChoreIcon';
import { Icon } from '@/components/Icon';
import { useChoreTypes } from '@/hooks/useChoreTypes';
import { useEntryWrites } from '@/hooks/useEntryWrites';
import { isChoreDue } from '@/lib/dueChores';
import { convertToEntryChore } from '@/outbox/entryWrites';
import { createThemedStyles, spacing } from '@/theme';

import { useQuickChores } from './useQuickChores';

/** A line of chores, each of which one tap logs once, now. */
export function QuickLogPills({ today }: { today: string }): ReactNode {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { logEntry } = useEntryWrites();
  const choreTypes = useQuickChores(useChoreTypes().data ?? [], today);
  if (choreTypes.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.pills}
    >
      {choreTypes.map((choreType) => {
        const isDue = isChoreDue(choreType, today);
        // The due mark takes no width, so that logging a chore moves none of its neighbours.
        const leading = (
          <View>
            <ChoreIcon name={choreType.icon} color={isDue ? 'warning' : 'text'} />
            {isDue && <View style={styles.dueMark} />}
          </View>
        );
        return (
          <Chip
            key={choreType.id}
            label={choreType.name}
            aria-label={t(isDue ? 'quickLogDue' : 'quickLog', { chore: choreType.name })}
            leading={leading}
            trailing={<Icon icon={Plus} color="primary" size={16} />}
            style={isDue && styles.duePill}
            onPress={() => void logEntry({ chore: convertToEntryChore(choreType) })}
          />
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  pills: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  duePill: { backgroundColor: colors.warningTint },
  dueMark: {
    position: 'absolute',
    top: -3,
    right: -4,
    width: 7,
    height: 7,
    borderRadius: 4,
    backgroundColor: colors.warning,
  },
}));
