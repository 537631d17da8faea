import type { Settlement } from '@/api/generated/api.schemas';

/** Whether partner 1 or 2 has marked their part as paid, or has nothing to pay or get back. */
export function isPartPaid(settlement: Settlement, fieldSuffix: 1 | 2): boolean {
  return (
    settlement[`paidAt${fieldSuffix}`] !== null || settlement[`outstanding${fieldSuffix}`] === 0
  );
}
