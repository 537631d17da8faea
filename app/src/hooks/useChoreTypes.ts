import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useListChoreTypes } from '@/api/generated/api';
import type { ChoreType, ChoreTypeList } from '@/api/generated/api.schemas';
import type { RequestError } from '@/api/RequestError';
import type { PendingChange } from '@/outbox/pendingEntries';

import { usePendingChanges } from './useOutbox';

function advanceLastDoneDate(choreType: ChoreType, { pending }: PendingChange): ChoreType {
  const isLater =
    pending.choreTypeId === choreType.id &&
    !pending.deleted &&
    pending.localDate > (choreType.lastDoneDate ?? '');
  return isLater ? { ...choreType, lastDoneDate: pending.localDate } : choreType;
}

/** Every chore type by `sortOrder`, archived ones too. `lastDoneDate` includes pending entries. */
export function useChoreTypes(): UseQueryResult<ChoreType[], RequestError> {
  const pendingChanges = usePendingChanges();
  const select = useCallback(
    ({ items }: ChoreTypeList) =>
      items.map((choreType) => pendingChanges.reduce(advanceLastDoneDate, choreType)),
    [pendingChanges],
  );
  return useListChoreTypes<ChoreType[], RequestError>({ query: { select } });
}

/** Whether the user can choose the type for a new entry. */
export function isChoreLoggable({ active, archived }: ChoreType): boolean {
  return active && !archived;
}
