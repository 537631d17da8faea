import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChoreType } from '@/api/generated/api.schemas';
import { ChoreIcon } from '@/components/ChoreIcon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useMembers } from '@/hooks/useMembers';
import type { CalendarDate } from '@/lib/dates';
import { isChoreDue } from '@/lib/dueChores';
import { spacing } from '@/theme';

interface ChoreRowProps {
  choreType: ChoreType;
  today: CalendarDate;
  /** Whether this user's change to the chore waits for the partner's agreement. */
  isWaiting: boolean;
  handle: ReactNode;
  onPress: () => void;
  /** Absent on the first row, as `onMoveDown` is on the last. */
  onMoveUp?: () => void;
  onMoveDown?: () => void;
}

/** A chore type with its value and status. */
export function ChoreRow(props: ChoreRowProps): ReactNode {
  const { choreType, today, isWaiting, handle, onPress, onMoveUp, onMoveDown } = props;
  const { t } = useTranslation(['chores', 'agreements']);
  const { formatAmount } = useAmountFormat();
  const { formatDaysAgo } = useDateFormat();
  const { partner } = useMembers();
  const { name, icon, note, unitValue, active, lastDoneDate } = choreType;
  const isDue = isChoreDue(choreType, today);
  const color = active ? 'text' : 'textSecondary';
  const moveActions = [
    { name: 'moveUp', label: t('row.moveUp'), run: onMoveUp },
    { name: 'moveDown', label: t('row.moveDown'), run: onMoveDown },
  ].filter(({ run }) => run);

  function describeStatus(): string {
    if (!active) return t('row.inactive');
    if (lastDoneDate === null) return isDue ? t('row.dueNeverDone') : note || t('row.neverDone');
    return t(isDue ? 'row.due' : 'row.done', { when: formatDaysAgo(lastDoneDate, today) });
  }

  return (
    <View testID="chore-row" style={styles.row}>
      <Touchable
        onPress={onPress}
        accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moveActions.find((action) => action.name === nativeEvent.actionName)?.run?.()
        }
        style={styles.button}
      >
        <IconTile tint={active ? 'cardMuted' : 'background'}>
          <ChoreIcon name={icon} color={active ? 'text' : 'inactive'} />
        </IconTile>
        <View style={styles.content}>
          <View style={styles.titles}>
            <Text variant="bodyStrong" color={color}>
              {name}
            </Text>
            <Text variant="caption" color={isDue ? 'warning' : undefined} numberOfLines={2}>
              {describeStatus()}
            </Text>
            {isWaiting && partner && (
              <Text variant="caption" color="primary">
                {t('agreements:waiting', { name: partner.name })}
              </Text>
            )}
          </View>
          <Text variant="rowAmount" color={color}>
            {formatAmount(unitValue)}
          </Text>
        </View>
      </Touchable>
      {handle}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { flex: 1, paddingVertical: 11, flexDirection: 'row', alignItems: 'center', gap: 12 },
  // An amount that leaves the titles less than their basis wraps under them.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
