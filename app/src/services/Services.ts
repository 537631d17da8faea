import type { ComponentType, ReactElement } from 'react';

import type { PushTokenRequest } from '@/api/generated/api.schemas';
import type { ApiConfig } from '@/api/httpClient';

/** Holds one secret string across restarts. */
export interface TokenStore {
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
  remove: () => Promise<void>;
}

/** A picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  label: string;
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onChange: (value: Date) => void;
  /** Called by a picker that has its own way to close, such as a dialog. */
  onClose: () => void;
}

/** `undetermined` means that the OS can still ask; `unavailable` that this build has no push. */
export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

type Unsubscribe = () => void;

export interface NotificationService {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Reports the native token and each rotation of it. Requires the permission `granted`. */
  subscribeToToken: (listener: (token: PushTokenRequest) => void) => Unsubscribe;
  /** Reports the data of each tapped notification, the one that launched the app included. */
  subscribeToTaps: (listener: (data: unknown) => void) => Unsubscribe;
  /** Invalidates the native token and clears delivered notifications. */
  unregister: () => Promise<void>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: ArrayBuffer;
}

export interface ShareSheet {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
}

export interface PhotoPicker {
  /** Returns a square, downscaled JPEG, or null when the user cancels. */
  pickPhoto: () => Promise<ArrayBuffer | null>;
}

export type EventSocket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'close'>;

export type AdPlacement = 'home' | 'settle';

export interface AdSlot {
  /** Returns a banner, or null when there is no ad. */
  loadBanner: (placement: AdPlacement) => Promise<ReactElement | null>;
}

/** What the app needs from its surroundings. Each entry point hands in its own set. */
export interface Services {
  api: ApiConfig;
  tokenStore: TokenStore;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  notifications: NotificationService;
  shareSheet: ShareSheet;
  photoPicker: PhotoPicker;
  /** Deletes the photos and exports that a session left on the phone. */
  removeCachedFiles: () => Promise<void>;
  createWebSocket: (url: string, token: string) => EventSocket;
  adSlot: AdSlot;
  /** Extra content below the sign-in form. */
  SignInAccessory?: ComponentType;
}
