import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { getGetAccountQueryKey, useGetAccount, useUpdateSettings } from '@/api/generated/api';
import type { Account, Household, User } from '@/api/generated/api.schemas';
import { invalidateQueriesFor } from '@/api/invalidation';
import type { RequestError } from '@/api/RequestError';
import { useSession } from '@/context/SessionContext';

/** The signed-in user and their household. It stays without data while signed out. */
export function useAccount(): UseQueryResult<Account, RequestError> {
  const { userId } = useSession();
  return useGetAccount<Account, RequestError>({ query: { enabled: userId !== null } });
}

/** Returns the user, on a screen that mounts only after the account has loaded. */
export function useUser(): User {
  const user = useAccount().data?.user;
  if (!user) throw new Error('useUser requires a loaded account');
  return user;
}

/** Returns the household. After leaving, it returns the last one until the screen unmounts. */
export function useHousehold(): Household {
  const currentHousehold = useAccount().data?.household;
  const [lastHousehold, setLastHousehold] = useState(currentHousehold);
  if (currentHousehold && currentHousehold !== lastHousehold) setLastHousehold(currentHousehold);
  const household = currentHousehold ?? lastHousehold;
  if (!household) throw new Error('useHousehold requires an account with a household');
  return household;
}

function useUpdateAccountCache(): (update: (account: Account) => Account) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (update) => {
      queryClient.setQueryData<Account>(
        getGetAccountQueryKey(),
        (account) => account && update(account),
      );
      void invalidateQueriesFor(queryClient, 'household_changed');
    },
    [queryClient],
  );
}

/** Returns a function that stores the household that a request returned; null after leaving. */
export function useSetHousehold(): (household: Household | null) => void {
  const updateAccountCache = useUpdateAccountCache();
  return (household) =>
    updateAccountCache(({ user }) => ({
      user: { ...user, householdId: household?.id ?? null },
      household,
    }));
}

/** Returns a function that stores the user that a request returned. */
export function useSetUser(): (user: User) => void {
  const updateAccountCache = useUpdateAccountCache();
  return (user) => updateAccountCache((account) => ({ ...account, user }));
}

/** The mutation of `PUT /settings`, which changes only the fields that `data` names. */
export function useSaveSettings(): ReturnType<typeof useUpdateSettings<RequestError>> {
  const updateAccountCache = useUpdateAccountCache();
  return useUpdateSettings({
    mutation: { onSuccess: (account) => updateAccountCache(() => account) },
  });
}
