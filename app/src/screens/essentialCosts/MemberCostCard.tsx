import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import type { MemberCost } from '@/hooks/useEssentialCosts';
import { useMembers } from '@/hooks/useMembers';

interface MemberCostCardProps {
  cost: MemberCost;
  /** The user changed these costs, and the partner has not agreed yet. */
  isWaiting: boolean;
  onPress: () => void;
}

/** One member's monthly amount over its items. The whole card opens the editor. */
export function MemberCostCard({ cost, isWaiting, onPress }: MemberCostCardProps): ReactNode {
  const { t } = useTranslation(['settings', 'agreements']);
  const { formatAmount } = useAmountFormat();
  const { partner } = useMembers();
  const { member, monthlyAmount, items } = cost;

  return (
    <Touchable onPress={onPress}>
      <Card>
        <View style={styles.line}>
          <Avatar
            name={member.name}
            memberIndex={member.memberIndex}
            photo={member.photoSource}
            size={46}
          />
          <View style={styles.fill}>
            <Text variant="label" color={member.color}>
              {member.isSelf ? t('costs.ownCosts') : t('costs.partnerCosts', { name: member.name })}
            </Text>
            <View style={styles.total}>
              <Text variant="rowAmount" style={styles.amount}>
                {formatAmount(monthlyAmount)}
              </Text>
              <Text variant="caption">{t('costs.perMonth')}</Text>
            </View>
          </View>
          <Icon icon={ChevronRight} color="textSecondary" size={16} />
        </View>
        {items.length > 0 && <Divider />}
        {items.map(({ label, amount }, index) => (
          <View key={index} style={styles.line}>
            <Text variant="caption" color="text" style={styles.fill}>
              {label}
            </Text>
            <Text variant="ledger">{formatAmount(amount)}</Text>
          </View>
        ))}
        {isWaiting && partner && (
          <Text variant="caption" color="primary">
            {t('agreements:waiting', { name: partner.name })}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  amount: { fontSize: 30, lineHeight: 34 },
});
