import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Settlement } from '@/api/generated/api.schemas';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { useShareColumns } from '@/components/ShareCard';
import { SplitBar } from '@/components/SplitBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useParties, type Parties, type Party } from '@/hooks/useParties';
import { isCalendarMonth } from '@/lib/dates';
import { getMemberColorNames, spacing } from '@/theme';

const statusTones = {
  replaced: 'neutral',
  reopened: 'warning',
  reopenRequested: 'warning',
  paid: 'success',
  selfPaid: 'primary',
  partnerPaid: 'primary',
  selfReceived: 'primary',
  partnerReceived: 'primary',
} as const;

/** A partner with nothing to pay or get back has nothing to mark. */
function isPartPaid(settlement: Settlement, { fieldSuffix }: Party): boolean {
  return (
    settlement[`paidAt${fieldSuffix}`] !== null || settlement[`outstanding${fieldSuffix}`] === 0
  );
}

/** An unpaid settlement has no status, because marking payments is optional. */
function getStatus(settlement: Settlement, parties: Parties): keyof typeof statusTones | null {
  if (settlement.state !== 'active') return settlement.state;
  if (settlement.reopenRequestedBy !== null) return 'reopenRequested';
  if (parties.every((party) => isPartPaid(settlement, party))) return 'paid';
  const party = parties.find(({ fieldSuffix }) => settlement[`paidAt${fieldSuffix}`] !== null);
  if (!party) return null;
  return `${party.role}${settlement[`outstanding${party.fieldSuffix}`] < 0 ? 'Received' : 'Paid'}`;
}

/** A settlement in History: its dates, its status and both shares. */
export function SettlementCard({ settlement }: { settlement: Settlement }): ReactNode {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const { formatDate, formatDateRange } = useDateFormat();
  const parties = useParties(settlement);
  const shares = useShareColumns(parties);
  const status = getStatus(settlement, parties);
  const isReplaced = status === 'replaced';
  const range = { start: settlement.periodStart, end: settlement.periodEnd };

  return (
    <Touchable
      onPress={() => navigation.navigate('SettlementDetail', { settlementId: settlement.id })}
    >
      <Card>
        <View style={styles.row}>
          <Text
            variant="bodyStrong"
            color={isReplaced ? 'textSecondary' : 'text'}
            style={styles.column}
          >
            {isCalendarMonth(range)
              ? formatDate(range.start, 'monthYear')
              : formatDateRange(range, { withYear: true })}
          </Text>
          {status && <Badge label={t(`status.${status}`)} tone={statusTones[status]} />}
        </View>
        <View style={styles.shares}>
          {shares.map(({ memberIndex, label, formattedAmount }, columnIndex) => {
            const align = columnIndex === 0 ? 'left' : 'right';
            return (
              <View key={memberIndex} style={styles.column}>
                <Text
                  variant="label"
                  color={getMemberColorNames(isReplaced ? null : memberIndex).color}
                  align={align}
                >
                  {label}
                </Text>
                <Text
                  variant="rowAmount"
                  color={isReplaced ? 'textSecondary' : 'text'}
                  align={align}
                  style={isReplaced && styles.replacedAmount}
                >
                  {formattedAmount}
                </Text>
              </View>
            );
          })}
        </View>
        {!isReplaced && <SplitBar parts={shares} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shares: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { flex: 1 },
  replacedAmount: { textDecorationLine: 'line-through' },
});
