import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { ChoreType } from '@/api/generated/api.schemas';
import { isChoreLoggable } from '@/hooks/useChoreTypes';
import { useIsForeground } from '@/hooks/useIsForeground';
import { isChoreDue } from '@/lib/dueChores';

const maxChoreCount = 8;

/** Orders due chores first, then the user's most logged, then as on the Chores tab. */
function rankChores(choreTypes: ChoreType[], today: string): ChoreType[] {
  return choreTypes
    .filter(isChoreLoggable)
    .sort(
      (first, second) =>
        Number(isChoreDue(second, today)) - Number(isChoreDue(first, today)) ||
        second.recentOwnCount - first.recentOwnCount ||
        first.sortOrder - second.sortOrder,
    );
}

/** Returns the chores for one-tap logging. Their order changes only while Home is not visible. */
export function useQuickChores(choreTypes: ChoreType[], today: string): ChoreType[] {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const rankedChores = rankChores(choreTypes, today);
  const rankedIds = rankedChores.map(({ id }) => id);
  const [shownIds, setShownIds] = useState(rankedIds);

  const nextIds = isFocused && isForeground ? [...new Set([...shownIds, ...rankedIds])] : rankedIds;
  if (nextIds.join() !== shownIds.join()) setShownIds(nextIds);

  return rankedChores
    .sort((first, second) => nextIds.indexOf(first.id) - nextIds.indexOf(second.id))
    .slice(0, maxChoreCount);
}
