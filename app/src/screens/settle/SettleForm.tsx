import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SettlementPreview } from '@/api/generated/api.schemas';
import { Banner } from '@/components/Banner';
import { BreakdownCard } from '@/components/BreakdownCard';
import { Button } from '@/components/Button';
import { ShareCard } from '@/components/ShareCard';
import { useParties } from '@/hooks/useParties';
import type { SettleEdits } from '@/lib/settleDraft';

import { BudgetFields } from './BudgetFields';
import { ConfirmSettlement } from './ConfirmSettlement';
import { ExplanationSheet } from './ExplanationSheet';
import { PartyFields } from './PartyFields';
import { UnagreedBanner } from './UnagreedBanner';
import { useDraftValidation } from './useDraftValidation';
import { useSettleDraft } from './useSettleDraft';

interface SettleFormProps {
  preview: SettlementPreview;
  onEdit: () => void;
  onSettled: (settlementId: string) => void;
  /** Shown beside "How this works". */
  secondaryAction: ReactNode;
}

/** The adjustments don't depend on these, so they can be shown before anything is typed. */
const neutralFigures = { total: 0, in1: 1, in2: 1 };

/** The inputs of an open period, with the shares that they give. */
export function SettleForm({
  preview,
  onEdit,
  onSettled,
  secondaryAction,
}: SettleFormProps): ReactNode {
  const { t } = useTranslation('settle');
  const navigation = useNavigation();
  const { draft, editDraft, removeStoredEdits } = useSettleDraft(preview);
  const validation = useDraftValidation(draft, preview);
  const parties = useParties({ ...preview, ...(validation.request ?? neutralFigures) });
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);

  const isIncomplete = validation.request === null;
  const isCorrection = preview.reopenedSettlementId !== null;
  const fieldProps = {
    parties,
    draft,
    validation,
    onEdit: (changes: SettleEdits) => {
      editDraft(changes);
      onEdit();
    },
  };

  return (
    <>
      {isCorrection && <Banner message={t('correction')} />}
      <PartyFields fieldPrefix="in" {...fieldProps} />
      {validation.incomeError && <Banner tone="error" message={validation.incomeError} />}
      {isCorrection && <PartyFields fieldPrefix="pay" {...fieldProps} />}
      <BudgetFields {...fieldProps} />
      <ShareCard parties={parties} isIncomplete={isIncomplete} />
      <BreakdownCard
        parties={parties}
        incomeDetail={isIncomplete ? 'missing' : 'percentages'}
        onEditCosts={isCorrection ? undefined : () => navigation.navigate('EssentialCosts')}
      />
      <UnagreedBanner />
      <ConfirmSettlement
        period={preview.period}
        validation={validation}
        onSubmit={onEdit}
        onSettled={(settlementId) => {
          removeStoredEdits();
          onSettled(settlementId);
        }}
      />
      <View style={styles.actions}>
        <Button
          label={t('explanation.action')}
          variant="text"
          size="compact"
          onPress={() => setIsExplanationOpen(true)}
        />
        {secondaryAction}
      </View>
      <ExplanationSheet
        visible={isExplanationOpen}
        parties={parties}
        isIncomplete={isIncomplete}
        onClose={() => setIsExplanationOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
