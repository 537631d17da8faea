import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { ChoreType } from '@/api/generated/api.schemas';
import { useReorderChoreTypesMutation } from '@/hooks/useChoreTypeMutations';
import { useErrorToast } from '@/hooks/useErrorToast';

interface ChoreOrder {
  choreTypes: ChoreType[];
  saveOrder: (choreTypes: ChoreType[]) => void;
  /** Moves one type to `index`, and tells a screen reader where it is now. */
  moveChoreType: (choreType: ChoreType, index: number) => void;
}

/** Types that `ids` omits, such as one that the partner just added, go last, as on the server. */
function sortByIds(choreTypes: ChoreType[], ids: string[]): ChoreType[] {
  const getRank = ({ id }: ChoreType): number => (ids.includes(id) ? ids.indexOf(id) : ids.length);
  return [...choreTypes].sort((first, second) => getRank(first) - getRank(second));
}

/** Shows a new order at once, and falls back to the stored one if saving it fails. */
export function useChoreOrder(storedChoreTypes: ChoreType[]): ChoreOrder {
  const { t } = useTranslation('chores');
  const showErrorToast = useErrorToast();
  const { mutate } = useReorderChoreTypesMutation();
  // State, not the query cache: a dropped row jumps back unless its list reorders in the same render.
  const [unsavedIds, setUnsavedIds] = useState<string[]>();
  const choreTypes = unsavedIds ? sortByIds(storedChoreTypes, unsavedIds) : storedChoreTypes;

  function saveOrder(orderedTypes: ChoreType[]): void {
    const ids = orderedTypes.map(({ id }) => id);
    setUnsavedIds(ids);
    mutate(
      { data: { ids } },
      {
        onError: showErrorToast,
        onSettled: () => setUnsavedIds(undefined),
      },
    );
  }

  function moveChoreType(choreType: ChoreType, index: number): void {
    const orderedTypes = choreTypes.filter(({ id }) => id !== choreType.id);
    orderedTypes.splice(index, 0, choreType);
    saveOrder(orderedTypes);
    AccessibilityInfo.announceForAccessibility(
      t('row.moved', { name: choreType.name, position: index + 1, total: orderedTypes.length }),
    );
  }

  return { choreTypes, saveOrder, moveChoreType };
}
