import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '@/api/generated/api.schemas';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChoreIcon } from '@/components/ChoreIcon';
import { useDayAndTimeFormat } from '@/components/entryForm/useDayAndTimeFormat';
import { HeroAmount } from '@/components/HeroAmount';
import { HeroCard } from '@/components/HeroCard';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { useMembers } from '@/hooks/useMembers';
import { useIsEntryPending } from '@/hooks/useOutbox';
import { useThanks } from '@/hooks/useThanks';
import { getEntryAmount } from '@/outbox/pendingEntries';
import { spacing } from '@/theme';

/** What was done, by whom and for how much, with its thanks. */
export function EntrySummary({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation(['entries', 'sync']);
  const { format, formatAmount } = useAmountFormat();
  const formatDayAndTime = useDayAndTimeFormat();
  const { name, isSelf, color } = useMembers().getMember(entry.userId);
  const isPending = useIsEntryPending(entry.id);
  const thanks = useThanks(entry);
  const { choreName: chore, quantity } = entry;

  return (
    <>
      <ScreenHeader
        label={formatDayAndTime(entry.doneAt)}
        title={
          quantity === 1
            ? t('detail.title', { chore })
            : t('detail.titleWithQuantity', { chore, quantity })
        }
        accessory={isPending && <Badge label={t('sync:pending')} tone="warning" />}
      />
      <HeroCard>
        <View style={styles.heroRow}>
          <View style={styles.amount}>
            <Text variant="label" color={color}>
              {isSelf ? t('detail.ownEarned') : t('detail.earned', { name })}
            </Text>
            <HeroAmount fractionDigits={format.currencyDigits}>
              {formatAmount(getEntryAmount(entry))}
            </HeroAmount>
          </View>
          <ChoreIcon name={entry.choreIcon} color={color} size={40} />
        </View>
        <Text variant="caption">
          {t('detail.unitValue', { amount: formatAmount(entry.valueSnapshot) })}
        </Text>
      </HeroCard>
      {!!thanks.description && <Banner tone="primary" icon={Heart} message={thanks.description} />}
      {thanks.sendThanks && (
        <Button
          label={t('thanks.button', { name })}
          variant="accent"
          icon={Heart}
          onPress={thanks.sendThanks}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heroRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  amount: { flex: 1 },
});
