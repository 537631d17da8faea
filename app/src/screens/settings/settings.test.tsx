import { screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fillFields, pressButton, pressControl } from '@/testing/forms';
import {
  buildHousehold,
  buildMember,
  buildSettlement,
  buildUser,
  createMemoryApi,
  renderApp,
} from '@/testing/renderApp';

function openSettings(options = {}) {
  return renderApp({ route: 'Settings', ...options });
}

function getSavedSettings(api) {
  return api.getRequests('PUT /settings').map(({ body }) => body);
}

it('counts the past settlements that were not replaced', async () => {
  const settlements = [
    buildSettlement(),
    buildSettlement(),
    buildSettlement({ state: 'replaced' }),
  ];

  await openSettings({ api: createMemoryApi({ settlements }) });

  const row = screen.getByRole('button', { name: 'Past settlements' });
  expect(await within(row).findByText('2')).toBeVisible();
});

describe('switches', () => {
  it('hides the Settle tab when the split is turned off', async () => {
    await openSettings();

    await pressControl('switch', 'Split the budget');

    expect(screen.queryByRole('tab', { name: 'Settle' })).not.toBeOnTheScreen();
  });

  it('sends only the setting that was turned off', async () => {
    const { api } = await openSettings();

    await pressControl('switch', 'Notifications');

    expect(getSavedSettings(api)).toEqual([{ pushEnabled: false }]);
  });

  it('flips before the server answers', async () => {
    const { api } = await openSettings();
    api.stall('PUT /settings');

    await pressControl('switch', 'Split the budget');

    expect(screen.getByRole('switch', { name: 'Split the budget' })).not.toBeChecked();
  });

  it('flips back with the reason when the save fails', async () => {
    const { api } = await openSettings();
    api.fail('PUT /settings');

    await pressControl('switch', 'Split the budget');

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Split the budget' })).toBeChecked();
  });
});

describe('the notification hint', () => {
  it('leads to the OS settings when permission is denied', async () => {
    const openOsSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await openSettings({ device: { permission: 'denied' } });

    await pressButton('Open phone settings');

    expect(openOsSettings).toHaveBeenCalled();
  });

  it('goes away once permission is granted', async () => {
    await openSettings({ device: { permission: 'undetermined' } });

    await pressButton('Allow notifications');

    expect(screen.queryByText(/hasn't allowed notifications/)).not.toBeOnTheScreen();
  });
});

describe('the display name', () => {
  it('shows on Settings after a save', async () => {
    await openSettings();
    await pressButton(/^Name/);
    await fillFields({ 'Your name': ' Zoë ' });

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Zoë & Ken' })).toBeOnTheScreen();
  });

  it('is kept when the user declines to discard it', async () => {
    await renderApp({ route: 'DisplayName' });
    await fillFields({ 'Your name': 'Zoë' });
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Zoë');
  });

  it('is dropped when the user discards it', async () => {
    await renderApp({ route: 'DisplayName' });
    await fillFields({ 'Your name': 'Zoë' });
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.queryByLabelText('Your name')).not.toBeOnTheScreen();
  });
});

describe('the currency', () => {
  async function pickDollars() {
    await pressButton(/Currency/);
    await pressControl('radio', /USD/);
  }

  it('shows that amounts are not converted', async () => {
    await openSettings();

    await pickDollars();

    expect(screen.getByText(/¥150 becomes \$1\.50/)).toBeOnTheScreen();
  });

  it('is saved with its digits', async () => {
    const { api } = await openSettings();
    await pickDollars();

    await pressButton('Change currency');

    expect(getSavedSettings(api)).toEqual([{ currency: 'USD', currencyDigits: 2 }]);
  });

  it('says why it is fixed after a settlement', async () => {
    await openSettings({
      api: createMemoryApi({ household: buildHousehold({ currencyLocked: true }) }),
    });

    expect(screen.getByText('Fixed since your first settlement.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Currency/ })).not.toBeOnTheScreen();
  });
});

it('saves a time zone that was found by one of its cities', async () => {
  const { api } = await openSettings();
  await pressButton(/Time zone/);
  await fillFields({ Search: 'osaka' });
  await pressControl('radio', /Tokyo/);

  await pressButton('Change time zone');

  expect(getSavedSettings(api)).toEqual([{ timeZone: 'Asia/Tokyo' }]);
});

it('names a city that the catalogue lacks as the zone table does', async () => {
  const household = buildHousehold({ timeZone: 'America/Sao_Paulo' });

  await openSettings({ api: createMemoryApi({ household }) });

  expect(screen.getByText('Sao Paulo')).toBeOnTheScreen();
});

describe('the schedule', () => {
  const previewRoute = 'GET /settings/schedule-preview';

  async function openSchedule() {
    const api = createMemoryApi();
    api.override(previewRoute, ({ query }) => ({
      current: {
        start: '2026-01-01',
        end: query.periodStartDay === 25 ? '2026-01-24' : '2026-01-31',
      },
      next: { start: '2026-02-01', end: '2026-02-28' },
    }));
    await openSettings({ api });
    await pressButton(/Schedule/);
    return api;
  }

  async function submitPeriodDays(text: string) {
    await pressControl('radio', 'Custom');
    await fillFields({ 'Days in a period': text });
    await pressButton('Save');
  }

  it('previews the dates of a new start day', async () => {
    await openSchedule();

    await pressControl('radio', '25');

    expect(await screen.findByText(/Jan.*24/)).toBeOnTheScreen();
  });

  it('shows the saved start day as an ordinal', async () => {
    await openSchedule();
    await pressControl('radio', '22');

    await pressButton('Save');

    expect(await screen.findByText('Monthly, from the 22nd')).toBeOnTheScreen();
  });

  it('saves a length that was typed in full-width digits', async () => {
    const api = await openSchedule();

    await submitPeriodDays('１４');

    expect(getSavedSettings(api)).toEqual([{ periodType: 'days', periodDays: 14 }]);
  });

  it.each(['6', '93', '7.5'])('refuses a length of %s days', async (text) => {
    await openSchedule();

    await submitPeriodDays(text);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 7 to 92.');
  });
});

describe("this phone's preferences", () => {
  it('keeps Japanese after a restart', async () => {
    const { restart } = await openSettings();
    await pressButton(/Language/);
    await pressControl('radio', '日本語');

    await restart();

    expect(await screen.findByRole('tab', { name: '設定' })).toBeOnTheScreen();
  });

  it('keeps the dark appearance after a restart', async () => {
    const { restart } = await openSettings();
    await pressButton(/Appearance/);
    await pressControl('radio', 'Dark');

    await restart();

    expect(await screen.findByText('Home')).toHaveStyle({ color: '#F5EDE6' });
  });
});

describe('the photo', () => {
  it('uploads the picked bytes', async () => {
    const bytes = new ArrayBuffer(4);
    const { api } = await openSettings({
      services: { photoPicker: { pickPhoto: async () => bytes } },
    });
    api.override('PUT /account/photo', () => buildUser());

    await pressButton('Add your photo');

    expect(await screen.findByText('Photo updated.')).toBeOnTheScreen();
  });

  it('uploads nothing when the picker is cancelled', async () => {
    const { api } = await openSettings();

    await pressButton('Add your photo');

    expect(api.getRequests('PUT /account/photo')).toEqual([]);
  });

  it('says when the phone cannot open the picked file', async () => {
    const pickPhoto = () => Promise.reject(new Error('decode failed'));
    await openSettings({ services: { photoPicker: { pickPhoto } } });

    await pressButton('Add your photo');

    expect(await screen.findByText(/couldn't be opened/)).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    const members = [buildMember(buildUser({ photoVersion: 'version' }), 0)];
    const { api } = await openSettings({
      api: createMemoryApi({ household: buildHousehold({ members }) }),
    });
    api.override('DELETE /account/photo', () => buildUser());
    await pressButton('Change your photo');

    await pressButton('Remove photo');

    expect(await screen.findByText('Photo removed.')).toBeOnTheScreen();
  });
});
