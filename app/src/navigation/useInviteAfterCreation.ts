import { useEffect, useRef } from 'react';

import type { Household } from '@/api/generated/api.schemas';

import { navigationRef } from './stack';

/**
 * Opens Invite over Home when a user goes from no household to one of their own. Pairing cannot do
 * this itself: Invite becomes a route only in the render that removes Pairing.
 */
export function useInviteAfterCreation(household: Household | null | undefined): void {
  const previousHousehold = useRef(household);

  useEffect(() => {
    if (previousHousehold.current === null && household?.members.length === 1) {
      navigationRef.navigate('Invite');
    }
    previousHousehold.current = household;
  }, [household]);
}
