import { pickPhotoUri } from '@/services/pickPhotoUri';
import type { Services, SharedFile } from '@/services/Services';
import { unavailableNotifications } from '@/services/unavailableNotifications';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';

const sessionKey = 'evenkeep.session';

async function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function pickPhoto(): Promise<ArrayBuffer | null> {
  const uri = await pickPhotoUri();
  return uri === null ? null : (await fetch(uri)).arrayBuffer();
}

/** Creates the browser preview's versions of the services that only a phone has. */
export function createBrowserServices(apiUrl: string): Services {
  return {
    api: { baseURL: apiUrl },
    tokenStore: {
      read: async () => localStorage.getItem(sessionKey),
      write: async (value) => localStorage.setItem(sessionKey, value),
      remove: async () => localStorage.removeItem(sessionKey),
    },
    DateTimePicker: BrowserDateTimePicker,
    notifications: unavailableNotifications,
    shareSheet: {
      shareText: (text) => navigator.clipboard.writeText(text),
      shareFile: downloadFile,
    },
    photoPicker: { pickPhoto },
    removeCachedFiles: async () => undefined,
    // A browser cannot set a header here; the server's dev entry also accepts this subprotocol.
    createWebSocket: (url, token) => new WebSocket(url, ['bearer', token]),
    adSlot: { loadBanner: async () => null },
  };
}
