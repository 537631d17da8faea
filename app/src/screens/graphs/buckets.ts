import type { EarningsBucket, MemberAmount } from '@/api/generated/api.schemas';

function sumAmounts(earnings: MemberAmount[]): number {
  return earnings.reduce((sum, { amount }) => sum + amount, 0);
}

/** Returns the buckets in which the members together earned most; none if nothing was earned. */
export function findBusiestBuckets(buckets: EarningsBucket[]): EarningsBucket[] {
  const highestSum = Math.max(...buckets.map(({ earnings }) => sumAmounts(earnings)));
  return buckets.filter(({ earnings }) => highestSum > 0 && sumAmounts(earnings) === highestSum);
}

/** Returns each member's earnings over all `buckets`, in the buckets' order of members. */
export function sumEarningsByMember(buckets: EarningsBucket[]): MemberAmount[] {
  const allEarnings = buckets.flatMap(({ earnings }) => earnings);
  return (buckets[0]?.earnings ?? []).map(({ userId }) => ({
    userId,
    amount: sumAmounts(allEarnings.filter((earnings) => earnings.userId === userId)),
  }));
}
