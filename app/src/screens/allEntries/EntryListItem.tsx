import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Entry, Period } from '@/api/generated/api.schemas';
import { Badge } from '@/components/Badge';
import { EntryRow } from '@/components/EntryRow';
import { RowGroupItem } from '@/components/RowGroupItem';
import { Text } from '@/components/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { spacing } from '@/theme';

interface EntryListItemProps {
  entry: Entry;
  /** Set on the first entry of a period, which carries its heading. */
  period: Period | undefined;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  today: string;
}

/** An entry's slice of its day's card, under the headings that it opens. */
export const EntryListItem = memo(function EntryListItem({
  entry,
  period,
  isFirstOfDay,
  isLastOfDay,
  today,
}: EntryListItemProps): ReactNode {
  const { t } = useTranslation('entries');
  const { formatPeriod, formatRelativeDay } = useDateFormat();
  return (
    <>
      {period && (
        <View style={styles.periodHeading}>
          <Text role="heading" variant="title">
            {formatPeriod(period, { withYear: true })}
          </Text>
          {period.state === 'settled' && <Badge label={t('list.settled')} />}
        </View>
      )}
      {isFirstOfDay && (
        <Text role="heading" variant="label" style={styles.dayHeading}>
          {formatRelativeDay(entry.localDate, today)}
        </Text>
      )}
      <RowGroupItem isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <EntryRow entry={entry} />
      </RowGroupItem>
    </>
  );
});

const styles = StyleSheet.create({
  periodHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.screen,
  },
  dayHeading: { marginTop: spacing.md, marginBottom: spacing.sm + 2 },
});
