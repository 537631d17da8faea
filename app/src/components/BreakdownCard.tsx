import Pencil from 'lucide-react-native/icons/pencil';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type TextStyle } from 'react-native';

import {
  useBreakdownLines,
  type BreakdownLine,
  type IncomeDetail,
} from '@/hooks/useBreakdownLines';
import type { Parties } from '@/hooks/useParties';
import { getMemberColorNames, sizes, spacing } from '@/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BreakdownCardProps {
  parties: Parties;
  incomeDetail: IncomeDetail;
  /** Makes the essential costs line a button. */
  onEditCosts?: () => void;
}

/** At a font scale of 1. The ledger's font is monospaced, so a column's width follows from its text. */
const ledgerGlyphWidth = 8;
const preferredColumnWidth = 84;
const minLabelWidth = 100;
const horizontalInset = 2 * (spacing.screen + spacing.card + spacing.sm);

/** The ledger behind the two shares. Amounts move under their label when they don't fit beside it. */
export function BreakdownCard({
  parties,
  incomeDetail,
  onEditCosts,
}: BreakdownCardProps): ReactNode {
  const { t } = useTranslation('settle');
  const lines = useBreakdownLines(parties, incomeDetail);
  const { width, fontScale } = useWindowDimensions();

  const glyphCounts = lines.flatMap(({ amounts }) => amounts.map((amount) => amount.length));
  const textWidth = Math.max(...glyphCounts) * ledgerGlyphWidth * fontScale;
  const availableWidth = (width - horizontalInset - minLabelWidth * fontScale) / 2;
  const isStacked = textWidth > availableWidth;
  const columnWidth = Math.max(textWidth, Math.min(preferredColumnWidth, availableWidth));

  function getColumnStyle(columnIndex: number): TextStyle {
    if (!isStacked) return { width: columnWidth, textAlign: 'right' };
    return { flex: 1, textAlign: columnIndex === 0 ? 'left' : 'right' };
  }

  function renderLine({ kind, label, detail, amounts }: BreakdownLine): ReactNode {
    const onPress = kind === 'costs' ? onEditCosts : undefined;
    const columnTexts = parties.map((party, index) => `${party.label} ${amounts[index]}`);
    const accessibleName = [label, detail, ...columnTexts].filter(Boolean).join(', ');
    const title = (
      <View style={styles.title}>
        <Text variant="caption" color="text" style={styles.label}>
          {label}
        </Text>
        {onPress && <Icon icon={Pencil} color="primary" size={13} />}
      </View>
    );
    const columns = amounts.map((amount, index) => (
      <Text key={index} variant="ledger" style={getColumnStyle(index)}>
        {amount}
      </Text>
    ));
    const content = (
      <>
        <View style={styles.row}>
          {title}
          {!isStacked && columns}
        </View>
        {detail && <Text variant="caption">{detail}</Text>}
        {isStacked && <View style={styles.row}>{columns}</View>}
      </>
    );

    return onPress ? (
      <Touchable
        aria-label={accessibleName}
        accessibilityHint={t('breakdown.editCosts')}
        onPress={onPress}
        style={[styles.line, styles.button]}
      >
        {content}
      </Touchable>
    ) : (
      <View accessible role="group" aria-label={accessibleName} style={styles.line}>
        {content}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        {parties.map(({ memberIndex, label }, index) => (
          <Text
            key={memberIndex}
            variant="label"
            color={getMemberColorNames(memberIndex).color}
            numberOfLines={1}
            style={getColumnStyle(index)}
          >
            {label}
          </Text>
        ))}
      </View>
      {lines.map((line) => (
        <Fragment key={line.kind}>
          {isStacked && <Divider />}
          {renderLine(line)}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: 12 },
  line: { paddingVertical: spacing.xs },
  button: { minHeight: sizes.touchTarget },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  label: { flexShrink: 1 },
});
