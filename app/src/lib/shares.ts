import type { Amount } from './amounts';

/** The formula's inputs: the budget, then each partner's income, essential costs and chore earnings. */
export interface ShareInputs {
  total: Amount;
  in1: Amount;
  in2: Amount;
  pay1: Amount;
  pay2: Amount;
  hw1: Amount;
  hw2: Amount;
}

/** One partner's lines. The first four add up to `share`, which is negative when they receive money. */
export interface ShareBreakdown {
  base: Amount;
  costAdjustment: Amount;
  choreAdjustment: Amount;
  roundingAdjustment: Amount;
  share: Amount;
}

/** Rounds half away from zero. `denominator` must be positive. */
function divideAndRound(numerator: bigint, denominator: bigint): Amount {
  const half = numerator < 0n ? -denominator : denominator;
  return Number((2n * numerator + half) / (2n * denominator));
}

/** How far a difference in costs or chore earnings moves a share: by half of it. */
export function calculateAdjustment(difference: Amount): Amount {
  return divideAndRound(BigInt(difference), 2n);
}

/**
 * Returns the breakdowns of partner 1 and partner 2. The arithmetic is exact and the share is
 * rounded once, as on the server.
 */
export function calculateShares(inputs: ShareInputs): [ShareBreakdown, ShareBreakdown] {
  const { total, in1, in2, pay1, pay2, hw1, hw2 } = inputs;
  if (in1 + in2 <= 0) throw new RangeError(`in1 + in2 must be positive, got ${in1 + in2}`);

  const incomeSum = BigInt(in1 + in2);
  const weightedTotal = BigInt(total) * BigInt(in1);
  const differenceSum = BigInt(pay2 - pay1 + hw2 - hw1);

  const share = divideAndRound(2n * weightedTotal + differenceSum * incomeSum, 2n * incomeSum);
  const base = divideAndRound(weightedTotal, incomeSum);
  const costAdjustment = calculateAdjustment(pay2 - pay1);
  const choreAdjustment = calculateAdjustment(hw2 - hw1);
  const roundingAdjustment = share - base - costAdjustment - choreAdjustment;

  return [
    { base, costAdjustment, choreAdjustment, roundingAdjustment, share },
    // Subtracting from 0 avoids the -0 that unary minus gives.
    {
      base: total - base,
      costAdjustment: 0 - costAdjustment,
      choreAdjustment: 0 - choreAdjustment,
      roundingAdjustment: 0 - roundingAdjustment,
      share: total - share,
    },
  ];
}

/** Each partner's part of the combined income, in whole percent that add up to 100. */
export function calculateIncomePercentages(in1: Amount, in2: Amount): [number, number] {
  const percentage1 = divideAndRound(100n * BigInt(in1), BigInt(in1 + in2));
  return [percentage1, 100 - percentage1];
}
