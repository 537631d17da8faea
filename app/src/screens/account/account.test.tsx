import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '@/testing/forms';
import {
  buildEntry,
  buildLoneHousehold,
  buildUser,
  createMemoryApi,
  PASSWORD,
  renderApp,
} from '@/testing/renderApp';

describe('signing out', () => {
  it('returns to Sign-in', async () => {
    await renderApp({ route: 'Settings' });
    await pressButton('Sign out');

    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('warns of a chore that has not synced', async () => {
    const { navigate, setOnline } = await renderApp();
    await setOnline(false);
    await pressButton(/Log Dishes/);
    await navigate('Settings');

    await pressButton('Sign out');

    expect(screen.getByText(/1 change on this phone hasn't synced/)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('warns of unsettled earnings', async () => {
    const api = createMemoryApi({ entries: [buildEntry({ quantity: 6 })] });

    await renderApp({ api, route: 'LeaveHousehold' });

    expect(await screen.findByText(/¥600 of chores that aren't settled/)).toBeOnTheScreen();
  });

  it('warns the last member that the household is deleted', async () => {
    await renderApp({
      api: createMemoryApi({ household: buildLoneHousehold() }),
      route: 'LeaveHousehold',
    });

    expect(await screen.findByText(/this household is deleted/)).toBeOnTheScreen();
  });

  it('is not offered until the warnings have loaded', async () => {
    const api = createMemoryApi();
    api.stall('GET /households/leave-preview');

    await renderApp({ api, route: 'LeaveHousehold' });

    expect(screen.queryByRole('button', { name: 'Leave household' })).not.toBeOnTheScreen();
  });

  it('leads to Pairing', async () => {
    await renderApp({ route: 'LeaveHousehold' });
    await pressButton('Leave household');

    await pressButton('Leave');

    expect(await screen.findByRole('button', { name: 'Create a household' })).toBeOnTheScreen();
  });

  it('leads to Pairing when only the response was lost', async () => {
    const { api } = await renderApp({ route: 'LeaveHousehold' });
    api.loseResponse('POST /households/leave');

    await pressButton('Leave household');
    await pressButton('Leave');

    expect(await screen.findByRole('button', { name: 'Create a household' })).toBeOnTheScreen();
  });

  it('shows a failure in the confirmation', async () => {
    const { api } = await renderApp({ route: 'LeaveHousehold' });
    api.fail('POST /households/leave');
    await pressButton('Leave household');

    await pressButton('Leave');

    expect(screen.getByRole('alert')).toHaveTextContent(/went wrong/);
  });
});

describe('deleting the account', () => {
  async function submitDeletion(password: string) {
    await fillFields({ Password: password });
    await pressButton('Delete my account');
  }

  it('is refused with a wrong password', async () => {
    await renderApp({ route: 'DeleteAccount' });

    await submitDeletion('wrong password');

    expect(screen.getByRole('alert')).toHaveTextContent("That password isn't right.");
  });

  it('removes the session from the phone', async () => {
    const { device } = await renderApp({ route: 'DeleteAccount' });

    await submitDeletion(PASSWORD);

    expect(device.storedSession).toBeNull();
  });

  it('is possible without a household', async () => {
    const { api } = await renderApp({
      api: createMemoryApi({ users: [buildUser({ householdId: null })] }),
    });
    await pressButton('Delete account');

    await submitDeletion(PASSWORD);

    expect(api.state.users).toEqual([]);
  });
});

describe('credentials', () => {
  it('shows the new email on Settings', async () => {
    const { api } = await renderApp({ route: 'Settings' });
    api.override('PUT /account/email', ({ body }, state) =>
      Object.assign(state.users[0], { email: body.email }),
    );
    await pressButton(/^Email/);
    await fillFields({ 'New email': 'mia@example.org', 'Current password': PASSWORD });

    await pressButton('Change email');

    expect(await screen.findByRole('button', { name: /mia@example.org/ })).toBeOnTheScreen();
  });

  it('keeps the new password when the current one is wrong', async () => {
    const { api } = await renderApp({ route: 'ChangePassword' });
    api.refuse('PUT /account/password', 400, 'password_incorrect');
    await fillFields({ 'Current password': 'wrong password', 'New password': 'a new password' });

    await pressButton('Change password');

    expect(screen.getByRole('alert')).toHaveTextContent("That password isn't right.");
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
  });
});

describe('export', () => {
  it.each(['Export', 'LeaveHousehold', 'DeleteAccount'] as const)(
    'shares a CSV file from %s',
    async (route) => {
      const { api, services } = await renderApp({ route });
      api.override('GET /exports/entries', () => 'csv content');

      await pressButton(/Export chore entries/);

      expect(services.shareSheet.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ fileName: 'evenkeep-entries.csv', mimeType: 'text/csv' }),
      );
    },
  );

  it('says that it needs a connection', async () => {
    const { setOnline } = await renderApp({ route: 'Export' });
    await setOnline(false);

    await pressButton(/Export settlements/);

    expect(screen.getByRole('alert')).toHaveTextContent(/offline/);
  });
});
