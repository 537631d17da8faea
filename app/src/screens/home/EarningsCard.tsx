import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Home } from '@/api/generated/api.schemas';
import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { MemberAmounts, type MemberAmount } from '@/components/MemberAmounts';
import { Text } from '@/components/Text';
import { useHousehold } from '@/hooks/useAccount';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { useMembers, type MemberProfile } from '@/hooks/useMembers';
import { calculateAdjustment } from '@/lib/shares';
import { spacing } from '@/theme';

/** Estimates an amount's width, so that the invite button wraps under a long one. */
const heroGlyphWidth = 18;

/** Both partners' earnings and their effect on the split, or a lone member's with an invite. */
export function EarningsCard({ earnings }: Pick<Home, 'earnings'>): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { splitEnabled } = useHousehold();
  const { self, partner } = useMembers();
  const { format, formatAmount } = useAmountFormat();

  function getColumn({ userId, memberIndex, label }: MemberProfile): MemberAmount {
    const amount = earnings.find((earning) => earning.userId === userId)?.amount ?? 0;
    return { memberIndex: memberIndex ?? 0, label, amount, formattedAmount: formatAmount(amount) };
  }

  const ownColumn = getColumn(self);
  if (!partner) {
    return (
      <HeroCard style={styles.loneCard}>
        <View
          style={[
            styles.loneAmount,
            { flexBasis: ownColumn.formattedAmount.length * heroGlyphWidth },
          ]}
        >
          <MemberAmounts
            members={[ownColumn]}
            fractionDigits={format.currencyDigits}
            showSplitBar={false}
          />
        </View>
        <Button
          label={t('invite')}
          size="compact"
          style={styles.invite}
          onPress={() => navigation.navigate('Invite')}
        />
      </HeroCard>
    );
  }

  const partnerColumn = getColumn(partner);
  const adjustment = calculateAdjustment(partnerColumn.amount - ownColumn.amount);
  const beneficiary = adjustment > 0 ? 'partner' : 'self';
  return (
    <HeroCard>
      <MemberAmounts members={[ownColumn, partnerColumn]} fractionDigits={format.currencyDigits} />
      {splitEnabled && (
        <Text variant="caption">
          {adjustment === 0
            ? t('effect.none')
            : t(`effect.${beneficiary}`, {
                amount: formatAmount(Math.abs(adjustment)),
                name: partner.name,
              })}
        </Text>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  loneCard: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // The amount takes the free width of a shared line. On a line of its own, the button fills it.
  loneAmount: { flexGrow: 1000 },
  invite: { flexGrow: 1 },
});
