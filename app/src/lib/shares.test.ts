import fc from 'fast-check';

import vectors from '../../../testdata/shares.json';
import { calculateIncomePercentages, calculateShares } from './shares';

describe('calculateShares', () => {
  it.each(vectors)('matches the vector: $name', ({ input, expected }) => {
    const [first, second] = calculateShares(input);

    expect({
      share1: first.share,
      share2: second.share,
      base1: first.base,
      costAdjustment1: first.costAdjustment,
      choreAdjustment1: first.choreAdjustment,
      roundingAdjustment1: first.roundingAdjustment,
    }).toEqual(expected);
  });

  it('refuses two zero incomes', () => {
    expect(() => calculateShares({ ...vectors[0].input, in1: 0, in2: 0 })).toThrow(
      'in1 + in2 must be positive, got 0',
    );
  });
});

describe('properties', () => {
  const amounts = fc.integer({ min: 0, max: 100_000_000 });
  const earnings = fc.integer({ min: 0, max: 1_000_000_000_000 });
  const shareInputs = fc
    .record({
      total: fc.integer({ min: 1, max: 100_000_000 }),
      in1: amounts,
      in2: amounts,
      pay1: amounts,
      pay2: amounts,
      hw1: earnings,
      hw2: earnings,
    })
    .filter(({ in1, in2 }) => in1 + in2 > 0);

  function assertForAllInputs(checkInputs) {
    fc.assert(fc.property(shareInputs, checkInputs), { seed: 20270111, numRuns: 1000 });
  }

  it('splits the total exactly', () => {
    assertForAllInputs((inputs) => {
      const [first, second] = calculateShares(inputs);

      expect(first.share + second.share).toBe(inputs.total);
    });
  });

  it("gives lines that add up to each partner's share", () => {
    assertForAllInputs((inputs) => {
      for (const { share, ...lines } of calculateShares(inputs)) {
        expect(Object.values(lines).reduce((sum, line) => sum + line)).toBe(share);
      }
    });
  });

  it('stays within half a minor unit of the formula', () => {
    assertForAllInputs((inputs) => {
      const { total, in1, in2, pay1, pay2, hw1, hw2 } = inputs;
      const unroundedShare = (total * in1) / (in1 + in2) + (pay2 - pay1) / 2 + (hw2 - hw1) / 2;

      expect(Math.abs(calculateShares(inputs)[0].share - unroundedShare)).toBeLessThan(0.501);
    });
  });
});

it('gives income percentages that add up to 100 when both end in a half', () => {
  expect(calculateIncomePercentages(625, 375)).toEqual([63, 37]);
});
