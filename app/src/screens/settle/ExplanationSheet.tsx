import type { LucideIcon } from 'lucide-react-native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { PromptCard } from '@/components/PromptCard';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import type { Parties } from '@/hooks/useParties';
import type { Amount } from '@/lib/amounts';
import { calculateAdjustment } from '@/lib/shares';
import { spacing } from '@/theme';

interface ExplanationSheetProps {
  visible: boolean;
  parties: Parties;
  isIncomplete: boolean;
  onClose: () => void;
}

interface StepProps {
  icon: LucideIcon;
  title: string;
  text: string;
}

/** The sample value of cooking. */
const exampleChoreValue: Amount = 300;

function Step({ icon, title, text }: StepProps): ReactNode {
  return (
    <View style={styles.step}>
      <IconTile tint="primaryTint">
        <Icon icon={icon} color="primary" />
      </IconTile>
      <View style={styles.stepText}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text color="textSecondary">{text}</Text>
      </View>
    </View>
  );
}

/** The share formula in plain language, with the couple's own figures. */
export function ExplanationSheet({
  visible,
  parties: [self, partner],
  isIncomplete,
  onClose,
}: ExplanationSheetProps): ReactNode {
  const { t } = useTranslation('settle');
  const { formatShortAmount } = useAmountFormat();
  const { name } = partner;

  function describeAdjustment(
    step: 'costs' | 'chores',
    ownAmount: Amount,
    partnerAmount: Amount,
  ): string {
    const values = {
      name,
      ownAmount: formatShortAmount(ownAmount),
      partnerAmount: formatShortAmount(partnerAmount),
      difference: formatShortAmount(Math.abs(ownAmount - partnerAmount)),
      adjustment: formatShortAmount(calculateAdjustment(Math.abs(ownAmount - partnerAmount))),
    };
    const higherRole = ownAmount > partnerAmount ? 'self' : 'partner';
    return t(`explanation.${step}.${ownAmount === partnerAmount ? 'equal' : higherRole}`, values);
  }

  const incomeText = t('explanation.income.text', {
    name,
    ownPercentage: self.incomePercentage,
    partnerPercentage: partner.incomePercentage,
    total: formatShortAmount(self.breakdown.base + partner.breakdown.base),
    ownAmount: formatShortAmount(self.breakdown.base),
    partnerAmount: formatShortAmount(partner.breakdown.base),
  });

  return (
    <Sheet
      visible={visible}
      label={t('explanation.action')}
      title={t('explanation.title')}
      onClose={onClose}
      footer={<Button label={t('explanation.close')} onPress={onClose} />}
    >
      <Step
        icon={Wallet}
        title={t('explanation.income.title')}
        text={isIncomplete ? t('explanation.income.missing') : incomeText}
      />
      <Step
        icon={ReceiptText}
        title={t('explanation.costs.title')}
        text={describeAdjustment('costs', self.essentialCost, partner.essentialCost)}
      />
      <Step
        icon={Sparkles}
        title={t('explanation.chores.title')}
        text={describeAdjustment('chores', self.choreEarnings, partner.choreEarnings)}
      />
      <PromptCard
        tone="neutral"
        label={t('explanation.half.label')}
        title={t('explanation.half.title')}
        description={t('explanation.half.text', {
          name,
          value: formatShortAmount(exampleChoreValue),
          half: formatShortAmount(calculateAdjustment(exampleChoreValue)),
        })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 12 },
  stepText: { flex: 1, gap: spacing.xs / 2 },
});
