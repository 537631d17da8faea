import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import {
  buildAgreement,
  buildChoreType,
  buildEntry,
  buildHousehold,
  buildId,
  buildLoneHousehold,
  buildPeriod,
  buildPreviousPeriod,
  buildSettlement,
  createMemoryApi,
  KEN_ID,
  renderApp,
} from '@/testing/renderApp';

jest.mock('expo-haptics');

const getButton = (name) => screen.getByRole('button', { name });
const listPillLabels = () =>
  screen
    .getAllByRole('button', { name: /^Log (?!chore)/ })
    .map(({ props }) => props.accessibilityLabel);
const renderHome = (state, options) => renderApp({ api: createMemoryApi(state), ...options });

describe('summary', () => {
  const entries = () => [buildEntry(), buildEntry({ userId: KEN_ID, quantity: 4 })];

  it("shows both partners' earnings under their total", async () => {
    await renderHome({ entries: entries() });

    expect(screen.getByText('¥500 of chores, done between you.')).toBeOnTheScreen();
    expect(screen.getByLabelText('You ¥100')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ken ¥400')).toBeOnTheScreen();
  });

  it('says what chores do to the shares', async () => {
    await renderHome({ entries: entries() });

    expect(screen.getByText("So far, chores take ¥150 off Ken's share.")).toBeOnTheScreen();
  });

  it('does not mention shares with the split off', async () => {
    await renderHome({ entries: entries(), household: buildHousehold({ splitEnabled: false }) });

    expect(screen.queryByText(/share/)).toBeNull();
  });

  it('shows a lone member the empty state and the invite', async () => {
    await renderHome({ household: buildLoneHousehold() });

    expect(screen.getByText('No chores yet – tap Log chore.')).toBeOnTheScreen();
    expect(getButton('Invite your partner')).toBeOnTheScreen();
  });

  it("names an unknown author's entry Former partner", async () => {
    await renderHome({ entries: [buildEntry({ userId: buildId(3) })] });

    expect(getButton(/^Dishes, Former partner/)).toBeOnTheScreen();
  });

  it('moves to the next day when it returns to the foreground offline', async () => {
    const app = await renderHome({ entries: [buildEntry()] });
    await app.setOnline(false);
    await app.setForeground(false);
    jest.setSystemTime(Date.now() + 86_400_000);

    await app.setForeground(true);

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  it("moves a cached day's entries to Yesterday after midnight", async () => {
    const app = await renderHome({ entries: [buildEntry()] });
    await app.setOnline(false);
    jest.setSystemTime(Date.now() + 86_400_000);

    await app.restart();

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });
});

describe('one tap', () => {
  it('logs the chore with a haptic', async () => {
    const { user, api } = await renderHome();

    await user.press(getButton('Log Laundry'));

    expect(api.state.entries).toMatchObject([{ choreName: 'Laundry', quantity: 1 }]);
    expect(notificationAsync).toHaveBeenCalled();
  });

  it('takes the entry back with Undo', async () => {
    const { user } = await renderHome();
    await user.press(getButton('Log Laundry'));

    await user.press(getButton('Undo'));

    expect(screen.getByLabelText('You ¥0')).toBeOnTheScreen();
  });

  describe('order', () => {
    const choreTypes = () => [
      buildChoreType({ name: 'Rare', sortOrder: 0 }),
      buildChoreType({ name: 'Frequent', sortOrder: 1, recentOwnCount: 1 }),
      buildChoreType({ name: 'Plants', sortOrder: 2, intervalDays: 7 }),
      buildChoreType({ name: 'Paused', sortOrder: 3, active: false }),
    ];

    it('puts due chores first, then the most logged', async () => {
      await renderHome({ choreTypes: choreTypes() });

      expect(listPillLabels()).toEqual(['Log Plants, due', 'Log Frequent', 'Log Rare']);
    });

    it('does not change under the finger', async () => {
      const { user } = await renderHome({ choreTypes: choreTypes() });

      await user.press(getButton('Log Plants, due'));
      await user.press(getButton('Log Rare'));
      await user.press(getButton('Log Rare'));

      expect(listPillLabels()).toEqual(['Log Plants', 'Log Frequent', 'Log Rare']);
    });
  });
});

describe('offline', () => {
  async function renderWithPendingEntry() {
    const app = await renderHome();
    await app.setOnline(false);
    await app.user.press(getButton('Log Laundry'));
    return app;
  }

  it('counts a pending entry and says that it will sync', async () => {
    await renderWithPendingEntry();

    expect(screen.getByLabelText('You ¥150')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
    expect(screen.getByText("Offline. 1 chore will sync when you're back.")).toBeOnTheScreen();
  });

  it('clears the badge on reconnect, and still counts the entry once', async () => {
    const app = await renderWithPendingEntry();

    await app.setOnline(true);

    expect(screen.queryByText('Pending')).toBeNull();
    expect(screen.getByLabelText('You ¥150')).toBeOnTheScreen();
  });

  it('syncs on return to the foreground', async () => {
    const app = await renderHome();
    app.api.fail('POST /entries', { times: 1 });
    await app.user.press(getButton('Log Laundry'));
    await app.setForeground(false);

    await app.setForeground(true);

    expect(app.api.state.entries).toHaveLength(1);
  });

  it('says so when the server cannot be reached', async () => {
    const app = await renderHome();
    app.api.timeOut('GET /home');

    await app.restart();

    expect(screen.getByText(/^Can't reach Evenkeep/)).toBeOnTheScreen();
  });
});

describe('notices', () => {
  const noticeText = "Laundry wasn't saved. Period closed.";

  async function renderWithNotice() {
    const app = await renderHome();
    app.api.refuse('POST /entries', 409, 'period_closed', { times: 1 });
    await app.user.press(getButton('Log Laundry'));
    return app;
  }

  it('keeps a refused entry as a notice across a restart', async () => {
    const app = await renderWithNotice();

    await app.restart();

    expect(screen.getByText(noticeText)).toBeOnTheScreen();
    expect(screen.getByLabelText('You ¥0')).toBeOnTheScreen();
  });

  it('replaces the notice with an entry on Log it now', async () => {
    const { user } = await renderWithNotice();

    await user.press(getButton('Log it now'));

    expect(screen.queryByText(noticeText)).toBeNull();
    expect(screen.getByLabelText('You ¥150')).toBeOnTheScreen();
  });

  it('removes a dismissed notice', async () => {
    const { user } = await renderWithNotice();

    await user.press(getButton('Close'));

    expect(screen.queryByText(noticeText)).toBeNull();
  });

  it('makes no offer for a refused delete, whose entry still counts', async () => {
    const { user, api } = await renderHome();
    api.refuse('DELETE /entries/:id', 409, 'period_closed');
    await user.press(getButton('Log Laundry'));

    await user.press(getButton('Undo'));

    expect(screen.getByText("Laundry wasn't deleted. Period closed.")).toBeOnTheScreen();
    expect(screen.queryByText('Log it now')).toBeNull();
    expect(screen.getByLabelText('You ¥150')).toBeOnTheScreen();
  });
});

describe('thanks', () => {
  it('thanks the partner with one tap', async () => {
    const { user } = await renderHome({ entries: [buildEntry({ userId: KEN_ID })] });

    await user.press(getButton('Thank Ken for Dishes'));

    expect(screen.getByLabelText('You said thanks')).toBeOnTheScreen();
  });

  it('needs a connection, and says so', async () => {
    const app = await renderHome({ entries: [buildEntry({ userId: KEN_ID })] });
    await app.setOnline(false);

    await app.user.press(getButton('Thank Ken for Dishes'));

    expect(screen.getByText("You're offline. Connect and try again.")).toBeOnTheScreen();
    expect(getButton('Thank Ken for Dishes')).toBeOnTheScreen();
  });
});

describe('prompts', () => {
  it('leads from an ended period to Settle', async () => {
    const { user } = await renderHome({ periods: [buildPeriod(), buildPreviousPeriod()] });

    await user.press(getButton(/Ready to settle/));

    expect(screen.getByRole('tab', { name: 'Settle' })).toBeSelected();
  });

  it('holds an agreement back while a request to reopen waits', async () => {
    const settlements = [buildSettlement({ reopenRequestedBy: KEN_ID })];

    await renderHome({ settlements, agreements: [buildAgreement()] });

    expect(screen.getByText('Ken asked for a correction')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Agree' })).toBeNull();
  });

  it('asks the OS for permission only after the user accepts the offer', async () => {
    const { user, services } = await renderHome({}, { device: { permission: 'undetermined' } });
    expect(services.notifications.requestPermission).not.toHaveBeenCalled();

    await user.press(getButton('Turn on'));

    expect(services.notifications.requestPermission).toHaveBeenCalled();
  });

  it('does not offer notifications again after Not now', async () => {
    const app = await renderHome({}, { device: { permission: 'undetermined' } });
    await app.user.press(getButton('Not now'));

    await app.restart();

    expect(screen.queryByText('Turn on')).toBeNull();
  });
});
