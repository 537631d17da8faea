import { useQueryClient } from '@tanstack/react-query';

import {
  getListChoreTypesQueryKey,
  useRemoveChoreType,
  useReorderChoreTypes,
  useRestoreChoreType,
  useSaveChoreType,
} from '@/api/generated/api';
import { invalidateQueriesFor } from '@/api/invalidation';

/** Keeps a mutation pending until the list has refetched, so that going back shows the change. */
function useRefetchOnSuccess(): { mutation: { onSuccess: () => unknown } } {
  const queryClient = useQueryClient();
  return {
    mutation: { onSuccess: () => invalidateQueriesFor(queryClient, 'chore_types_changed') },
  };
}

/** Creates or updates one chore type, so that a partner's edit of another type is untouched. */
export function useSaveChoreTypeMutation(): ReturnType<typeof useSaveChoreType> {
  return useSaveChoreType(useRefetchOnSuccess());
}

/** Archives a chore type that has entries, and deletes one that has none. */
export function useRemoveChoreTypeMutation(): ReturnType<typeof useRemoveChoreType> {
  return useRemoveChoreType(useRefetchOnSuccess());
}

export function useRestoreChoreTypeMutation(): ReturnType<typeof useRestoreChoreType> {
  return useRestoreChoreType(useRefetchOnSuccess());
}

/** Saves an order. The shared scope sends quick successive drags in sequence, so the last one wins. */
export function useReorderChoreTypesMutation(): ReturnType<typeof useReorderChoreTypes> {
  const queryClient = useQueryClient();
  const queryKey = getListChoreTypesQueryKey();
  return useReorderChoreTypes({
    mutation: {
      scope: { id: 'reorderChoreTypes' },
      onSuccess: async (choreTypeList) => {
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData(queryKey, choreTypeList);
      },
    },
  });
}
