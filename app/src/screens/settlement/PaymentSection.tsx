import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Settlement } from '@/api/generated/api.schemas';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { Parties } from '@/hooks/useParties';
import { useSetPaid } from '@/hooks/useSettlements';
import { spacing } from '@/theme';

import { usePaymentLines } from './usePaymentLines';

interface PaymentSectionProps {
  settlement: Settlement;
  parties: Parties;
}

/** What each partner still pays in or gets back, and the switch that marks the user's part as paid. */
export function PaymentSection({ settlement, parties }: PaymentSectionProps): ReactNode {
  const { t } = useTranslation('history');
  const getErrorMessage = useErrorMessage();
  const lines = usePaymentLines(settlement, parties);
  const paidMutation = useSetPaid(settlement.id);

  const [self, partner] = parties;
  const ownOutstanding = settlement[`outstanding${self.fieldSuffix}`];
  const isPaid = settlement[`paidAt${self.fieldSuffix}`] !== null;

  return (
    <Section label={t('payment.title')}>
      <RowGroup>
        {lines.map(({ party, kind, formattedAmount, notes, isPaid: isLinePaid }) => (
          <Row
            key={party.memberIndex}
            label={t(`payment.${party.role}.${kind}`, { name: partner.name })}
            strong
            description={notes.join('\n')}
            trailing={
              <View style={styles.amount}>
                {formattedAmount && <Text variant="rowAmount">{formattedAmount}</Text>}
                {isLinePaid && <Badge label={t('status.paid')} tone="success" />}
              </View>
            }
          />
        ))}
        {settlement.state === 'active' && ownOutstanding !== 0 && (
          <SwitchRow
            label={t(ownOutstanding > 0 ? 'payment.markPaid' : 'payment.markReceived')}
            value={paidMutation.isPending ? paidMutation.variables : isPaid}
            disabled={paidMutation.isPending}
            onValueChange={(paid) => paidMutation.mutate(paid)}
          />
        )}
      </RowGroup>
      {paidMutation.error && <Banner tone="error" message={getErrorMessage(paidMutation.error)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ amount: { alignItems: 'flex-end', gap: spacing.xs } });
