import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { navigationRef } from '@/navigation/stack';
import {
  advanceTime,
  buildEntry,
  buildId,
  buildSettlement,
  buildUser,
  createMemoryApi,
  KEN_ID,
  MIA_ID,
  PASSWORD,
  renderApp,
  type TestApp,
} from '@/testing/renderApp';

const dayMs = 86_400_000;

function createApiWithEntry(overrides = {}) {
  const entry = buildEntry({ userId: KEN_ID, ...overrides });
  return { api: createMemoryApi({ entries: [entry] }), entry };
}

async function signInUser({ user }: TestApp, email: string) {
  await user.paste(await screen.findByLabelText('Email'), email);
  await user.paste(screen.getByLabelText('Password'), PASSWORD);
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
  await advanceTime(1_000);
}

async function signOutUser({ user, navigate }: TestApp) {
  await navigate('Settings');
  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await advanceTime(1_000);
}

describe('offline start', () => {
  it('opens to the cached Home', async () => {
    const app = await renderApp(createApiWithEntry());
    await app.setOnline(false);

    await app.restart();

    expect(screen.getByLabelText('Ken ¥100')).toBeOnTheScreen();
  });

  it('draws the cached Home before any request returns', async () => {
    const app = await renderApp(createApiWithEntry());
    app.api.stall('GET /account');
    app.api.stall('GET /home');

    await app.restart();

    expect(screen.getByLabelText('Ken ¥100')).toBeOnTheScreen();
  });

  it('offers Retry when nothing is cached', async () => {
    const api = createMemoryApi();
    const removeFault = api.fail('GET /account');
    const { user } = await renderApp({ api });

    removeFault();
    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('button', { name: 'Log chore' })).toBeOnTheScreen();
  });
});

describe('a 401 with three queued entries', () => {
  async function renderExpiredApp() {
    const app = await renderApp();
    await app.setOnline(false);
    for (const chore of ['Dishes', 'Laundry', 'Trash']) {
      await app.user.press(screen.getByRole('button', { name: `Log ${chore}` }));
    }
    app.api.refuse('POST /entries', 401, 'unauthorized', { times: 1 });
    await app.setOnline(true);
    return app;
  }

  it('sends them all when the same user signs in again', async () => {
    const app = await renderExpiredApp();

    await signInUser(app, 'mia@example.com');

    expect(app.api.state.entries.map(({ userId }) => userId)).toEqual([MIA_ID, MIA_ID, MIA_ID]);
  });

  it('sends none under another account', async () => {
    const app = await renderExpiredApp();

    await signInUser(app, 'ken@example.com');
    await advanceTime(60_000);

    expect(app.api.state.entries).toEqual([]);
  });
});

describe('sign-out', () => {
  async function listUserKeys() {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(MIA_ID));
  }

  it("removes the user's data, files and push token from the phone", async () => {
    const app = await renderApp();
    await advanceTime(1_000);

    await signOutUser(app);

    expect(app.device.storedSession).toBeNull();
    expect(await listUserKeys()).toEqual([]);
    expect(app.services.removeCachedFiles).toHaveBeenCalled();
    expect(app.services.notifications.unregister).toHaveBeenCalled();
  });

  it('drops a cache write that was still throttled when the session ended', async () => {
    const app = await renderApp();
    app.api.refuse('GET /account', 401, 'unauthorized');

    await app.emitEvent({ type: 'resync' });
    await advanceTime(1_000);

    expect(await listUserKeys()).not.toContain(`evenkeep.cache.${MIA_ID}`);
  });

  it("takes the user's toast off the screen", async () => {
    const app = await renderApp();
    await app.emitEvent({ type: 'entry_created', actorId: KEN_ID, choreName: 'Dishes' });

    await signOutUser(app);

    expect(screen.queryByText('Ken logged Dishes.')).toBeNull();
  });
});

describe('session', () => {
  it('renews a token that is over a day old on return to the foreground', async () => {
    const app = await renderApp();
    await app.setForeground(false);
    jest.setSystemTime(Date.now() + 2 * dayMs);

    await app.setForeground(true);

    expect(app.api.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('tells the server the language on screen', async () => {
    const api = createMemoryApi({ users: [buildUser({ locale: 'ja' })] });

    await renderApp({ api });

    expect(api.getRequests('PUT /settings')).toMatchObject([{ body: { locale: 'en' } }]);
  });

  it('shows nothing of the former household after moving to another', async () => {
    const app = await renderApp(createApiWithEntry());
    app.api.state.household.id = buildId(11);
    app.api.stall('GET /home');

    await app.emitEvent({ type: 'household_changed' });

    expect(screen.queryByLabelText('Ken ¥100')).toBeNull();
  });
});

describe('links', () => {
  const urlListeners = new Set<(event: { url: string }) => void>();

  function openLink(url: string) {
    return act(async () => urlListeners.forEach((listener) => listener({ url })));
  }

  beforeEach(() => {
    jest.spyOn(Linking, 'addEventListener').mockImplementation((_type, listener) => {
      urlListeners.add(listener);
      return { remove: () => urlListeners.delete(listener) };
    });
  });

  it('opens a link that arrived before sign-in', async () => {
    const app = await renderApp({ userId: null });
    await openLink('evenkeep://join/K7M4QX');

    await signInUser(app, 'mia@example.com');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Join',
      params: { inviteCode: 'K7M4QX' },
    });
  });

  it('opens the link that launched the app', async () => {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('evenkeep://activity');

    await renderApp();

    expect(navigationRef.getCurrentRoute().name).toBe('Activity');
  });

  it('does not read the launch link again for the next user', async () => {
    const app = await renderApp();
    await signOutUser(app);
    const getInitialUrl = jest.spyOn(Linking, 'getInitialURL').mockClear();

    await signInUser(app, 'ken@example.com');

    expect(getInitialUrl).not.toHaveBeenCalled();
  });

  it('fills in the code of a second invite link', async () => {
    await renderApp({ api: createMemoryApi({ household: null }) });
    await openLink('evenkeep://join/K7M4QX');

    await openLink('evenkeep://join/B3N8RT');

    expect(screen.getByDisplayValue('B3N8RT')).toBeOnTheScreen();
  });

  it('closes a sheet that would cover the linked screen', async () => {
    const { user } = await renderApp({ route: 'Settings' });
    await user.press(screen.getByRole('button', { name: /^Appearance/ }));

    await openLink('evenkeep://activity');
    await advanceTime(1_000);

    expect(screen.queryByText('Dark', { includeHiddenElements: true })).toBeNull();
  });
});

describe('live updates', () => {
  it("shows the partner's entry with a toast", async () => {
    const app = await renderApp();
    app.api.state.entries.push(buildEntry({ userId: KEN_ID }));

    await app.emitEvent({ type: 'entry_created', actorId: KEN_ID, choreName: 'Dishes' });

    expect(screen.getByLabelText('Ken ¥100')).toBeOnTheScreen();
    expect(screen.getByText('Ken logged Dishes.')).toBeOnTheScreen();
  });

  it("shows no toast for the user's own entry", async () => {
    const app = await renderApp();

    await app.emitEvent({ type: 'entry_created', actorId: MIA_ID, choreName: 'Dishes' });

    expect(screen.queryByText(/logged Dishes/)).toBeNull();
  });

  it('closes the socket in the background and opens another on return', async () => {
    const app = await renderApp();

    await app.setForeground(false);
    await app.setForeground(true);

    expect(app.device.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });
});

describe('push', () => {
  const listTokens = ({ api }: TestApp) =>
    api.getRequests('PUT /account/push-token').map(({ body }) => body.token);

  it('registers the token and its rotation', async () => {
    const app = await renderApp({ device: { permission: 'granted' } });

    await act(async () => {
      app.device.tokenListeners.forEach((listener) => listener({ token: 'new', platform: 'ios' }));
    });
    await advanceTime(0);

    expect(listTokens(app)).toEqual(['device-token', 'new']);
  });

  it('registers again on the next foreground after a failure', async () => {
    const api = createMemoryApi();
    api.fail('PUT /account/push-token', { times: 1 });
    const app = await renderApp({ api, device: { permission: 'granted' } });

    await app.setForeground(false);
    await app.setForeground(true);

    expect(listTokens(app)).toEqual(['device-token', 'device-token']);
  });

  it('removes the token after the permission is withdrawn in the OS settings', async () => {
    const app = await renderApp({ device: { permission: 'granted' } });
    await app.setForeground(false);
    app.device.permission = 'denied';

    await app.setForeground(true);

    expect(app.api.getRequests('DELETE /account/push-token')).toHaveLength(1);
  });

  it('opens the entry of the push that launched the app', async () => {
    const { api, entry } = createApiWithEntry();

    await renderApp({ api, device: { launchNotification: { kind: 'create', entryId: entry.id } } });

    expect(await screen.findByText('Ken earned')).toBeOnTheScreen();
  });

  it('opens the settlement of a push that is tapped while the app runs', async () => {
    const settlement = buildSettlement();
    const app = await renderApp({ api: createMemoryApi({ settlements: [settlement] }) });

    await act(async () => {
      const data = { kind: 'settled', settlementId: settlement.id };
      app.device.tapListeners.forEach((listener) => listener(data));
    });

    expect(await screen.findByRole('group', { name: /¥118,000/ })).toBeOnTheScreen();
  });
});
