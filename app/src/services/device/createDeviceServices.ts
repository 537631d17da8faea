import { isRunningInExpoGo } from 'expo';

import type { Services } from '../Services';
import { unavailableNotifications } from '../unavailableNotifications';
import { createWebSocket } from './createWebSocket';
import { DateTimePicker } from './DateTimePicker';
import { createNotifications } from './notifications';
import { photoPicker } from './photoPicker';
import { shareSheet } from './shareSheet';
import { tokenStore } from './tokenStore';

/** Creates the phone's own services, for the API at `apiUrl`. */
export function createDeviceServices(apiUrl: string): Services {
  return {
    api: { baseURL: apiUrl },
    tokenStore,
    DateTimePicker,
    notifications: isRunningInExpoGo() ? unavailableNotifications : createNotifications(),
    shareSheet,
    photoPicker,
    createWebSocket,
    // No ad vendor is taken, so the banner's space stays collapsed.
    adSlot: { loadBanner: async () => null },
  };
}
