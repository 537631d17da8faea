import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAcceptAgreement, useListAgreements } from '@/api/generated/api';
import type { Agreement } from '@/api/generated/api.schemas';
import { invalidateQueriesFor } from '@/api/invalidation';

import { useUser } from './useAccount';

export interface PendingAgreements {
  /** The partner's changes, which this user can agree to. */
  toReview: Agreement[];
  /** This user's changes, which wait for the partner. */
  waiting: Agreement[];
}

/** Returns the changes that are not yet agreed. They block nothing, so a failed load reads as none. */
export function useAgreements(): PendingAgreements {
  const { id: userId } = useUser();
  const { data } = useListAgreements();
  return useMemo(() => {
    const agreements = data?.items ?? [];
    return {
      toReview: agreements.filter(({ proposedBy }) => proposedBy !== userId),
      waiting: agreements.filter(({ proposedBy }) => proposedBy === userId),
    };
  }, [data, userId]);
}

/** Agrees to a change. A refusal refetches too, as it means that a newer change replaced this one. */
export function useAgreeMutation(): ReturnType<typeof useAcceptAgreement> {
  const queryClient = useQueryClient();
  return useAcceptAgreement({
    mutation: { onSettled: () => invalidateQueriesFor(queryClient, 'chore_types_changed') },
  });
}
