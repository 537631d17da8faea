import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import type { Services } from '@/services/Services';

import { AdPlaceholder } from './AdPlaceholder';
import { createBrowserServices } from './browser/createBrowserServices';
import { DemoSignIn } from './DemoSignIn';

type DeviceServicesModule = typeof import('@/services/device/createDeviceServices');

/** The API runs on the machine that serves the bundle, unless `EXPO_PUBLIC_API_URL` is set. */
function getApiUrl(): string {
  const bundleHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const hostname = bundleHost?.replace(/:\d+$/, '') ?? 'localhost';
  const port = process.env.EXPO_PUBLIC_API_PORT ?? '8080';
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${port}`;
}

function createPlatformServices(apiUrl: string): Services {
  if (Platform.OS === 'web') return createBrowserServices(apiUrl);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Its native modules warn when a browser imports them.
  const deviceModule: DeviceServicesModule = require('@/services/device/createDeviceServices');
  return deviceModule.createDeviceServices(apiUrl);
}

/** Creates the services of the phone or the browser preview, with the development stand-ins. */
export function createDevServices(): Services {
  return {
    ...createPlatformServices(getApiUrl()),
    adSlot: { loadBanner: async () => createElement(AdPlaceholder) },
    SignInAccessory: DemoSignIn,
  };
}
