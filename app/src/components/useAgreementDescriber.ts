import { useTranslation } from 'react-i18next';

import type { Agreement } from '@/api/generated/api.schemas';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { useMembers } from '@/hooks/useMembers';

interface AgreementText {
  /** Who changed what: "Ken changed a value". */
  label: string;
  /** The subject and its amount, old → new, with an `<accent>` phrase. */
  title: string;
  /** The rules, when they are new or have changed. */
  description?: string;
}

function hasAmountChanged({ previousAmount, amount }: Agreement): boolean {
  return previousAmount !== null && previousAmount !== amount;
}

function haveRulesChanged({ previousNote, note }: Agreement): boolean {
  return (previousNote ?? '') !== (note ?? '');
}

function getLabelKey(
  agreement: Agreement,
): 'choreCreated' | 'costChanged' | 'valueChanged' | 'rulesChanged' | 'valueAndRulesChanged' {
  if (agreement.kind === 'chore_created') return 'choreCreated';
  if (agreement.kind === 'cost_changed') return 'costChanged';
  if (!haveRulesChanged(agreement)) return 'valueChanged';
  return hasAmountChanged(agreement) ? 'valueAndRulesChanged' : 'rulesChanged';
}

/** Returns a function that puts a pending change into the user's words. */
export function useAgreementDescriber(): (agreement: Agreement) => AgreementText {
  const { t } = useTranslation('agreements');
  const { formatAmount } = useAmountFormat();
  const { getMember } = useMembers();

  function describeSubject({ choreName, costUserId }: Agreement): string {
    if (choreName !== null) return choreName;
    const { isSelf, name } = getMember(costUserId);
    return isSelf ? t('ownCosts') : t('memberCosts', { name });
  }

  function describeRules(agreement: Agreement): string | undefined {
    if (!haveRulesChanged(agreement)) return undefined;
    const quoteNote = (note: string | null): string => (note ? t('rules', { note }) : t('noRules'));
    const rules = quoteNote(agreement.note);
    if (agreement.kind === 'chore_created') return rules;
    return t('rulesChange', { previousRules: quoteNote(agreement.previousNote), rules });
  }

  return (agreement) => ({
    label: t(`labels.${getLabelKey(agreement)}`, { name: getMember(agreement.proposedBy).name }),
    title: t(hasAmountChanged(agreement) ? 'amountChange' : 'amount', {
      subject: describeSubject(agreement),
      previousAmount: formatAmount(agreement.previousAmount ?? 0),
      amount: formatAmount(agreement.amount),
    }),
    description: describeRules(agreement),
  });
}
