import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Entry } from '@/api/generated/api.schemas';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useMembers } from '@/hooks/useMembers';
import { useIsEntryPending } from '@/hooks/useOutbox';
import { useThanks } from '@/hooks/useThanks';
import { getEntryAmount } from '@/outbox/pendingEntries';
import { sizes, spacing, useTheme } from '@/theme';

import { Badge } from './Badge';
import { ChoreIcon } from './ChoreIcon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The width that a row needs for everything but its amount, margins included. */
const minWidthWithoutAmount = 245;
const amountGlyphWidth = 11;

function ThanksMark({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation('entries');
  const { colors } = useTheme();
  const { name } = useMembers().getMember(entry.userId);
  const { description, sendThanks } = useThanks(entry);

  if (sendThanks) {
    const label = t('thanks.rowButton', { name, chore: entry.choreName });
    return <IconButton icon={Heart} label={label} color="textSecondary" onPress={sendThanks} />;
  }
  if (!description) return null;
  return (
    <View accessible role="img" aria-label={description} style={styles.thanked}>
      <Heart size={sizes.icon} color={colors.secondary} fill={colors.secondary} />
    </View>
  );
}

/** An entry in a list. It opens the entry, and takes one-tap thanks for the partner's. */
export const EntryRow = memo(function EntryRow({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation(['entries', 'sync']);
  const navigation = useNavigation();
  const { formatAmount } = useAmountFormat();
  const { formatTime } = useDateFormat();
  const author = useMembers().getMember(entry.userId);
  const isPending = useIsEntryPending(entry.id);
  const { width, fontScale } = useWindowDimensions();

  const { choreName: chore, quantity } = entry;
  const title = quantity === 1 ? chore : t('titleWithQuantity', { chore, quantity });
  const time = formatTime(entry.doneAt);
  const amount = formatAmount(getEntryAmount(entry));
  const isAmountInline =
    width / fontScale >= minWidthWithoutAmount + amount.length * amountGlyphWidth;
  const openEntry = (): void => navigation.navigate('EntryDetail', { entryId: entry.id });

  // Buttons cannot nest, so the row's target is split around the thanks button.
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[title, author.label, time, amount].join(', ')}
        onPress={openEntry}
        style={styles.summary}
      >
        <IconTile tint={author.tint}>
          <ChoreIcon name={entry.choreIcon} color={author.color} />
        </IconTile>
        <View style={styles.titles}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption">{`${author.label} · ${time}`}</Text>
          {!isAmountInline && <Text variant="rowAmount">{amount}</Text>}
        </View>
      </Touchable>
      {isPending ? (
        <Badge label={t('sync:pending')} tone="warning" />
      ) : (
        <ThanksMark entry={entry} />
      )}
      {isAmountInline && (
        <Touchable aria-hidden tabIndex={-1} onPress={openEntry} style={styles.amount}>
          <Text variant="rowAmount">{amount}</Text>
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  titles: { flex: 1, paddingRight: spacing.xs },
  thanked: { width: sizes.touchTarget, alignItems: 'center' },
  amount: {
    minWidth: 54,
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
  },
});
