import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildChoreType,
  buildPeriod,
  buildPreviousPeriod,
  createMemoryApi,
  renderApp,
} from '@/testing/renderApp';

const getButton = (name) => screen.getByRole('button', { name });

async function renderWithLaundry(state = {}) {
  const app = await renderApp({ api: createMemoryApi(state), route: 'LogChore' });
  await app.user.press(screen.getByRole('radio', { name: 'Laundry, ¥150' }));
  return app;
}

async function pickTime(user, instant: string) {
  await user.press(getButton(/When/));
  fireEvent.changeText(screen.getByLabelText('Date and time'), instant);
}

it('logs the chore at its quantity and returns to Home', async () => {
  const { user } = await renderWithLaundry();
  await user.press(getButton('More'));

  await user.press(getButton('Log it · ¥300'));

  expect(screen.getByLabelText('You ¥300')).toBeOnTheScreen();
});

it('logs at the chosen time', async () => {
  const { user, api } = await renderWithLaundry();
  await pickTime(user, '2026-01-10T09:30:00.000Z');

  await user.press(getButton(/^Log it/));

  expect(api.state.entries).toMatchObject([{ doneAt: '2026-01-10T09:30:00.000Z' }]);
});

it('makes one entry of a double tap', async () => {
  const { api } = await renderWithLaundry();
  const button = getButton(/^Log it/);

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(0);

  expect(api.getRequests('POST /entries')).toHaveLength(1);
});

it('offers no quantity under 1', async () => {
  await renderWithLaundry();

  expect(getButton('Fewer')).toBeDisabled();
});

it('stops the quantity at 10', async () => {
  await renderWithLaundry();

  const moreButton = getButton('More');
  for (let pressCount = 0; pressCount < 12; pressCount += 1) fireEvent.press(moreButton);

  expect(getButton('Log it · ¥1,500')).toBeOnTheScreen();
});

it.each([
  ['2025-12-20T09:00:00.000Z', 'Period closed.'],
  ['2026-01-19T13:00:00.000Z', "That time hasn't happened yet."],
  ['2025-11-30T09:00:00.000Z', "That's before your household's first period."],
])('refuses the time %s with "%s"', async (instant, expectedMessage) => {
  const periods = [buildPeriod(), buildPreviousPeriod({ state: 'settled' })];
  const { user } = await renderWithLaundry({ periods });

  await pickTime(user, instant);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(getButton(/^Log it/)).toBeDisabled();
});

it('stays open and says so when the phone cannot store the entry', async () => {
  const { user } = await renderWithLaundry();
  await advanceTime(1_000);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

  await user.press(getButton(/^Log it/));

  expect(screen.getByText(/couldn't be saved on this phone/)).toBeOnTheScreen();
  expect(getButton('Log it · ¥150')).toBeEnabled();
});

it('asks before discarding a changed quantity', async () => {
  const { user } = await renderWithLaundry();
  await user.press(getButton('More'));

  await user.press(getButton('Close'));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('leads to Chores when none is active', async () => {
  const choreTypes = [buildChoreType({ active: false }), buildChoreType({ archived: true })];
  const { user } = await renderApp({ api: createMemoryApi({ choreTypes }), route: 'LogChore' });

  await user.press(getButton('Go to Chores'));

  expect(screen.getByRole('tab', { name: 'Chores' })).toBeSelected();
});
