import { useEffect } from 'react';
import { z } from 'zod';

import { PushKind, type PushData } from '@/api/generated/api.schemas';
import { useServices } from '@/context/ServicesContext';

import { navigationRef } from './stack';
import type { TabParamList } from './types';

const pushDataSchema: z.ZodType<PushData> = z.object({
  kind: z.enum(PushKind),
  entryId: z.uuid().optional(),
  settlementId: z.uuid().optional(),
  periodId: z.uuid().optional(),
});

function openTab(screen: keyof TabParamList): void {
  navigationRef.navigate('Tabs', { screen }, { pop: true });
}

function openPushTarget({ kind, entryId, settlementId, periodId }: PushData): void {
  if (entryId) return navigationRef.navigate('EntryDetail', { entryId });
  if (settlementId) return navigationRef.navigate('SettlementDetail', { settlementId });
  if (kind === 'reminder') {
    return navigationRef.navigate(
      'Tabs',
      { screen: 'Settle', params: { periodId } },
      { pop: true },
    );
  }
  return openTab(kind === 'chore_changed' ? 'Chores' : 'Home');
}

/**
 * Opens what a tapped push is about. `canNavigate` must wait for the household's routes; the tap
 * that launched the app is kept until then.
 */
export function usePushNavigation(canNavigate: boolean): void {
  const { notifications } = useServices();
  useEffect(() => {
    if (!canNavigate) return undefined;
    return notifications.subscribeToTaps((data) => {
      const { data: pushData } = pushDataSchema.safeParse(data);
      if (pushData) openPushTarget(pushData);
    });
  }, [notifications, canNavigate]);
}
