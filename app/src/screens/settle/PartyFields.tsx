import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AmountField } from '@/components/AmountField';
import { Columns } from '@/components/Columns';
import type { Parties } from '@/hooks/useParties';
import type { SettleDraft, SettleEdits } from '@/lib/settleDraft';
import { spacing } from '@/theme';

import type { DraftValidation } from './useDraftValidation';

interface PartyFieldsProps {
  /** Incomes, or essential costs. */
  fieldPrefix: 'in' | 'pay';
  parties: Parties;
  draft: SettleDraft;
  validation: DraftValidation;
  onEdit: (changes: SettleEdits) => void;
}

/** Of the monospaced label font. Kana, kanji and emoji take about two glyphs. */
const labelGlyphWidth = 7.8;

function estimateLabelWidth(label: string): number {
  return label.replace(/[^ -\u024f]/g, '__').length * labelGlyphWidth;
}

/** One amount field for each partner: side by side, unless a long name would wrap its label. */
export function PartyFields({
  fieldPrefix,
  parties,
  draft,
  validation,
  onEdit,
}: PartyFieldsProps): ReactNode {
  const { t } = useTranslation('settle');
  const columnWidth = (useWindowDimensions().width - 2 * spacing.screen - spacing.md) / 2;

  const inputs = parties.map(({ role, name, fieldSuffix }) => ({
    fieldName: `${fieldPrefix}${fieldSuffix}` as const,
    label: t(`fields.${fieldPrefix}.${role}`, { name }),
  }));
  const fields = inputs.map(({ fieldName, label }) => (
    <AmountField
      key={fieldName}
      label={label}
      placeholder={t(`placeholders.${fieldPrefix}`)}
      value={draft[fieldName]}
      error={validation.fields[fieldName].error}
      onChangeText={(text) => onEdit({ [fieldName]: text })}
    />
  ));

  const fitsSideBySide = inputs.every(({ label }) => estimateLabelWidth(label) <= columnWidth);
  return fitsSideBySide ? <Columns>{fields}</Columns> : fields;
}
