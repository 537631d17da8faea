import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { PushPermission } from '@/services/Services';

const queryKey = ['pushPermission'];

export interface PushPermissionState {
  /** Undefined until the OS has answered. */
  status: PushPermission | undefined;
  /** Shows the OS dialog if the OS still allows that, and returns the outcome. */
  requestPermission: () => Promise<PushPermission>;
}

/** The OS permission for notifications, read again on each return from the OS settings. */
export function usePushPermission(): PushPermissionState {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey,
    queryFn: notifications.getPermission,
    staleTime: 0,
  });

  async function requestPermission(): Promise<PushPermission> {
    const nextStatus = await notifications.requestPermission();
    queryClient.setQueryData(queryKey, nextStatus);
    return nextStatus;
  }

  return { status, requestPermission };
}
