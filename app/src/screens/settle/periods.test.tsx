import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/testing/forms';
import {
  buildPeriod,
  buildPreviousPeriod,
  PERIOD_ID,
  PREVIOUS_PERIOD_ID,
  renderApp,
} from '@/testing/renderApp';
import { createDueApi, fillFigures, renderSettle } from '@/testing/settleHelpers';

async function switchPeriod(name) {
  await pressButton(/^Settle · /);
  await pressControl('radio', name);
}

it('keeps what was typed for a period while another is shown', async () => {
  await renderSettle();
  fillFigures();
  await switchPeriod(/Jan 1 – 31, 2026/);
  expect(await screen.findByLabelText('Your take-home')).toHaveDisplayValue('');

  await switchPeriod(/Dec 1 – 31, 2025/);

  expect(await screen.findByLabelText('You pay ¥118,000')).toBeVisible();
});

it('does not offer a period that ended before the pair formed', async () => {
  const periods = [buildPeriod(), buildPreviousPeriod({ endedBeforePairing: true })];
  await renderSettle({ api: createDueApi({ periods }) });

  await pressButton(/^Settle · /);

  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

it('moves on to the next period after a skip', async () => {
  await renderSettle();

  await pressButton('Skip this period');

  expect(await screen.findByRole('button', { name: 'Settle · Jan 1 – 31' })).toBeVisible();
});

it('takes a skip back with Undo', async () => {
  const app = await renderSettle();
  await pressButton('Skip this period');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Settle · Dec 1 – 31' })).toBeVisible();
  expect(app.api.state.periods[1].state).toBe('open');
});

it('opens the form of a skipped period on request', async () => {
  const api = createDueApi({ periods: [buildPeriod(), buildPreviousPeriod({ state: 'skipped' })] });
  await renderApp({ api, route: 'Settle', params: { periodId: PREVIOUS_PERIOD_ID } });

  await pressButton('Settle it after all');

  expect(await screen.findByRole('button', { name: 'Confirm' })).toBeVisible();
});

it('does not offer to skip the current period', async () => {
  await renderSettle({ params: { periodId: PERIOD_ID } });

  expect(screen.queryByRole('button', { name: 'Skip this period' })).toBeNull();
});
