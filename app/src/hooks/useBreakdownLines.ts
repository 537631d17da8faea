import { useTranslation } from 'react-i18next';

import { useAmountFormat } from './useAmountFormat';
import type { Parties, Party } from './useParties';

export interface BreakdownLine {
  kind: 'income' | 'costs' | 'chores' | 'rounding';
  label: string;
  /** The figures that the line comes from: "$200 and $100". */
  detail?: string;
  /** One formatted amount for each of the parties. */
  amounts: string[];
}

/** The income line's detail: percentages, the incomes themselves, or that they are not typed yet. */
export type IncomeDetail = 'percentages' | 'amounts' | 'missing';

/** Returns the lines that add up to each share. "Rounding" is among them only when it is not zero. */
export function useBreakdownLines(parties: Parties, incomeDetail: IncomeDetail): BreakdownLine[] {
  const { t } = useTranslation('settle');
  const { formatAmount, formatShortAmount, formatSignedAmount } = useAmountFormat();
  const isIncomplete = incomeDetail === 'missing';

  function describePair(getText: (party: Party) => string): string {
    return t('breakdown.pair', { first: getText(parties[0]), second: getText(parties[1]) });
  }

  const incomeDetails = {
    percentages: describePair(({ incomePercentage }) => `${incomePercentage}%`),
    amounts: describePair(({ income }) => formatShortAmount(income)),
    missing: t('breakdown.incomeMissing'),
  };
  const lines: BreakdownLine[] = [
    {
      kind: 'income',
      label: t('breakdown.income'),
      detail: incomeDetails[incomeDetail],
      amounts: parties.map(({ breakdown }) => (isIncomplete ? '–' : formatAmount(breakdown.base))),
    },
    {
      kind: 'costs',
      label: t('breakdown.costs'),
      detail: describePair(({ essentialCost }) => formatShortAmount(essentialCost)),
      amounts: parties.map(({ breakdown }) => formatSignedAmount(breakdown.costAdjustment)),
    },
    {
      kind: 'chores',
      label: t('breakdown.chores'),
      detail: describePair(({ choreEarnings }) => formatShortAmount(choreEarnings)),
      amounts: parties.map(({ breakdown }) => formatSignedAmount(breakdown.choreAdjustment)),
    },
  ];
  if (!isIncomplete && parties[0].breakdown.roundingAdjustment !== 0) {
    lines.push({
      kind: 'rounding',
      label: t('breakdown.rounding'),
      amounts: parties.map(({ breakdown }) => formatSignedAmount(breakdown.roundingAdjustment)),
    });
  }
  return lines;
}
