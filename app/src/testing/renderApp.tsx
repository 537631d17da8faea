import AsyncStorage from '@react-native-async-storage/async-storage';
import { CommonActions } from '@react-navigation/native';
import { focusManager, notifyManager, onlineManager } from '@tanstack/react-query';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Event } from '@/api/generated/api.schemas';
import { App } from '@/App';
import type { StoredSession } from '@/context/SessionStore';
import { navigationRef } from '@/navigation/stack';
import type { RootParamList, TabParamList } from '@/navigation/types';
import type { Services } from '@/services/Services';

import { buildToken, createMemoryApi, MIA_ID, type MemoryApi } from '../../dev/memory-api';
import { createFakeDevice, createTestServices, type FakeDevice } from './createTestServices';

export * from '../../dev/memory-api';

type RouteName = keyof RootParamList | keyof TabParamList;

export interface RenderAppOptions {
  api?: MemoryApi;
  /** Who is signed in: Mia by default, or nobody with null. */
  userId?: string | null;
  /** The screen or tab to open after launch. */
  route?: RouteName;
  params?: object;
  services?: Partial<Services>;
  device?: Partial<FakeDevice>;
}

export interface TestApp {
  api: MemoryApi;
  services: Services;
  device: FakeDevice;
  user: ReturnType<typeof userEvent.setup>;
  navigate: (route: RouteName, params?: object) => Promise<void>;
  /** Changes both the connectivity that the phone reports and whether the API is reachable. */
  setOnline: (isOnline: boolean) => Promise<void>;
  setForeground: (isForeground: boolean) => Promise<void>;
  /** Delivers a live event on the latest socket. */
  emitEvent: (event: Event) => Promise<void>;
  /** Quits and relaunches the app, keeping its storage. */
  restart: () => Promise<void>;
}

const tabNames: RouteName[] = ['Home', 'Chores', 'Graphs', 'Settle', 'Settings'];

// Fake timers let `findBy` skip retry delays, and keep a timer from outliving its test.
beforeEach(async () => {
  jest.useFakeTimers();
  notifyManager.setScheduler(queueMicrotask);
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Advances the fake clock, and lets every request and render that it causes finish. */
export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function runAction(action: () => void): Promise<void> {
  await act(async () => action());
  await advanceTime(0);
}

function navigate(route: RouteName, params?: object): Promise<void> {
  const action = tabNames.includes(route)
    ? CommonActions.navigate('Tabs', { screen: route, params }, { pop: true })
    : CommonActions.navigate(route, params);
  return runAction(() => navigationRef.dispatch(action));
}

function serializeSession(userId: string): string {
  const session = {
    version: 1,
    token: buildToken(userId),
    userId,
    issuedAtMs: Date.now(),
  } as const;
  return JSON.stringify(session satisfies StoredSession);
}

/** Launches the whole app against the in-memory API, and waits for its first screen. */
export async function renderApp(options: RenderAppOptions = {}): Promise<TestApp> {
  const { api = createMemoryApi(), userId = MIA_ID, route, params } = options;
  const storedSession = userId === null ? null : serializeSession(userId);
  const device = createFakeDevice({ storedSession, ...options.device });
  const services = { ...createTestServices(api, device), ...options.services };

  async function launchApp(): Promise<void> {
    render(<App services={services} />);
    await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));
    await advanceTime(0);
  }

  await launchApp();
  if (route) await navigate(route, params);

  return {
    api,
    services,
    device,
    user: userEvent.setup({ advanceTimers: advanceTime }),
    navigate,
    setOnline: (isOnline) =>
      runAction(() => {
        api.setOffline(!isOnline);
        onlineManager.setOnline(isOnline);
      }),
    setForeground: (isForeground) => runAction(() => focusManager.setFocused(isForeground)),
    emitEvent: (event) => runAction(() => device.sockets.at(-1)?.emitMessage(event)),
    restart: async () => {
      // The cache is written at most twice a second.
      await advanceTime(1_000);
      screen.unmount();
      await launchApp();
    },
  };
}
