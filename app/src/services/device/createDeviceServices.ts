import { isRunningInExpoGo } from 'expo';

import type { Services } from '../Services';
import { unavailableNotifications } from '../unavailableNotifications';
import { removeCachedFiles } from './cachedFiles';
import { createWebSocket } from './createWebSocket';
import { DateTimePicker } from './DateTimePicker';
import { createNotifications } from './notifications';
import { photoPicker } from './photoPicker';
import { shareSheet } from './shareSheet';
import { tokenStore } from './tokenStore';

/** Creates the phone's own services, for the API at `apiUrl`. */
export function createDeviceServices(apiUrl: string): Services {
  return {
    // The WebSocket's and the photos' paths are appended to this.
    api: { baseURL: apiUrl.replace(/\/+$/, '') },
    tokenStore,
    DateTimePicker,
    notifications: isRunningInExpoGo() ? unavailableNotifications : createNotifications(),
    shareSheet,
    photoPicker,
    removeCachedFiles,
    createWebSocket,
    // No ad vendor is taken, so the banner's space stays collapsed.
    adSlot: { loadBanner: async () => null },
  };
}
