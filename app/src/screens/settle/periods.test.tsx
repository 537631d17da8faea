import { screen } from '@testing-library/react-native';

import {
  buildPeriod,
  buildPreviousPeriod,
  PERIOD_ID,
  PREVIOUS_PERIOD_ID,
  renderApp,
} from '@/testing/renderApp';
import { createDueApi, fillFigures, pressButton, renderSettle } from '@/testing/settleHelpers';

async function switchPeriod(app, name) {
  await pressButton(app, /^Settle · /);
  await app.user.press(screen.getByRole('radio', { name }));
}

it('keeps what was typed for a period while another is shown', async () => {
  const app = await renderSettle();
  fillFigures();
  await switchPeriod(app, /Jan 1 – 31, 2026/);
  expect(await screen.findByLabelText('Your take-home')).toHaveDisplayValue('');

  await switchPeriod(app, /Dec 1 – 31, 2025/);

  expect(await screen.findByLabelText('You pay ¥118,000')).toBeVisible();
});

it('does not offer a period that ended before the pair formed', async () => {
  const periods = [buildPeriod(), buildPreviousPeriod({ endedBeforePairing: true })];
  const app = await renderSettle({ api: createDueApi({ periods }) });

  await pressButton(app, /^Settle · /);

  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

it('moves on to the next period after a skip', async () => {
  const app = await renderSettle();

  await pressButton(app, 'Skip this period');

  expect(await screen.findByRole('button', { name: 'Settle · Jan 1 – 31' })).toBeVisible();
});

it('takes a skip back with Undo', async () => {
  const app = await renderSettle();
  await pressButton(app, 'Skip this period');

  await pressButton(app, 'Undo');

  expect(await screen.findByRole('button', { name: 'Settle · Dec 1 – 31' })).toBeVisible();
  expect(app.api.state.periods[1].state).toBe('open');
});

it('opens the form of a skipped period on request', async () => {
  const api = createDueApi({ periods: [buildPeriod(), buildPreviousPeriod({ state: 'skipped' })] });
  const app = await renderApp({ api, route: 'Settle', params: { periodId: PREVIOUS_PERIOD_ID } });

  await pressButton(app, 'Settle it after all');

  expect(await screen.findByRole('button', { name: 'Confirm' })).toBeVisible();
});

it('does not offer to skip the current period', async () => {
  await renderSettle({ params: { periodId: PERIOD_ID } });

  expect(screen.queryByRole('button', { name: 'Skip this period' })).toBeNull();
});
