import { TextInput } from 'react-native';

import type { PushTokenRequest } from '@/api/generated/api.schemas';
import type {
  DateTimePickerProps,
  EventSocket,
  PushPermission,
  Services,
} from '@/services/Services';

import type { MemoryApi } from '../../dev/memory-api';

/** A socket whose server side the test plays. */
export class FakeSocket implements EventSocket {
  onopen: EventSocket['onopen'] = null;
  onmessage: EventSocket['onmessage'] = null;
  onclose: EventSocket['onclose'] = null;
  isClosed = false;

  close(): void {
    this.isClosed = true;
  }

  emitOpen(): void {
    this.onopen?.call(this as never, {} as never);
  }

  emitMessage(message: object): void {
    this.onmessage?.call(this as never, { data: JSON.stringify(message) } as never);
  }

  emitClose(code = 1006): void {
    this.isClosed = true;
    this.onclose?.call(this as never, { code } as never);
  }
}

/** What the OS holds. It outlives a restart of the app. */
export interface FakeDevice {
  storedSession: string | null;
  permission: PushPermission;
  /** How the user answers the permission dialog. */
  permissionAnswer: PushPermission;
  pushToken: PushTokenRequest;
  /** The data of the notification that launches the app. */
  launchNotification?: unknown;
  tokenListeners: Set<(token: PushTokenRequest) => void>;
  tapListeners: Set<(data: unknown) => void>;
  sockets: FakeSocket[];
}

export function createFakeDevice(overrides: Partial<FakeDevice> = {}): FakeDevice {
  return {
    storedSession: null,
    permission: 'unavailable',
    permissionAnswer: 'granted',
    pushToken: { token: 'device-token', platform: 'ios' },
    tokenListeners: new Set(),
    tapListeners: new Set(),
    sockets: [],
    ...overrides,
  };
}

/** Picks the ISO 8601 instant that the test types into it. */
function TextDateTimePicker({ label, onChange }: DateTimePickerProps) {
  return <TextInput aria-label={label} onChangeText={(text) => onChange(new Date(text))} />;
}

/** Creates services over the in-memory API and a fake device. The share sheet is a Jest mock. */
export function createTestServices(api: MemoryApi, device: FakeDevice): Services {
  return {
    api: { baseURL: 'https://api.test', adapter: api.adapter },
    tokenStore: {
      read: async () => device.storedSession,
      write: async (value) => void (device.storedSession = value),
      remove: async () => void (device.storedSession = null),
    },
    DateTimePicker: TextDateTimePicker,
    notifications: {
      getPermission: async () => device.permission,
      requestPermission: jest.fn(async () => (device.permission = device.permissionAnswer)),
      subscribeToToken: (listener) => {
        device.tokenListeners.add(listener);
        listener(device.pushToken);
        return () => device.tokenListeners.delete(listener);
      },
      subscribeToTaps: (listener) => {
        device.tapListeners.add(listener);
        if (device.launchNotification) listener(device.launchNotification);
        return () => device.tapListeners.delete(listener);
      },
      unregister: jest.fn(async () => undefined),
    },
    shareSheet: {
      shareText: jest.fn(async () => undefined),
      shareFile: jest.fn(async () => undefined),
    },
    photoPicker: { pickPhoto: jest.fn(async () => null) },
    removeCachedFiles: jest.fn(async () => undefined),
    createWebSocket: () => {
      const socket = new FakeSocket();
      device.sockets.push(socket);
      return socket;
    },
    adSlot: { loadBanner: async () => null },
  };
}
