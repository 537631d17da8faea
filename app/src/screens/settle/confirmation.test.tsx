import { screen } from '@testing-library/react-native';

import { pressButton } from '@/testing/forms';
import {
  buildPeriod,
  buildSettlement,
  createMemoryApi,
  KEN_ID,
  renderApp,
} from '@/testing/renderApp';
import {
  buildDecemberEntry,
  createDueApi,
  fillFigures,
  renderSettle,
  SETTLE_ROUTE,
} from '@/testing/settleHelpers';

async function renderFilledSettle(options) {
  const app = await renderSettle(options);
  fillFigures();
  return app;
}

function settleAsPartner({ state }) {
  state.settlements.push(buildSettlement({ settledBy: KEN_ID, total: 300_000 }));
  state.periods[1].state = 'settled';
}

it('sends the figures on screen and shows the result', async () => {
  const app = await renderFilledSettle();

  await pressButton('Confirm');

  expect(await screen.findByText('December is even.')).toBeVisible();
  expect(app.api.getRequests(SETTLE_ROUTE).map(({ body }) => body)).toEqual([
    {
      total: 200_000,
      in1: 300_000,
      in2: 200_000,
      pay1: 20_000,
      pay2: 10_000,
      hw1: 4_000,
      hw2: 10_000,
      budgetItems: [],
    },
  ]);
});

it('moves on to the next period after the result', async () => {
  await renderFilledSettle();
  await pressButton('Confirm');

  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Settle · Jan 1 – 31' })).toBeVisible();
});

it('shows the new figures for another look when they were stale', async () => {
  const app = await renderFilledSettle();
  app.api.state.entries.push(buildDecemberEntry(KEN_ID, 300));

  await pressButton('Confirm');

  expect(await screen.findByText(/The figures have just changed/)).toBeVisible();
  expect(screen.getByLabelText('You pay ¥118,150')).toBeVisible();
});

it('keeps the figures and says so when the request times out', async () => {
  const app = await renderFilledSettle();
  app.api.timeOut(SETTLE_ROUTE);

  await pressButton('Confirm');

  expect(await screen.findByText('That took too long. Please try again.')).toBeVisible();
  expect(screen.getByLabelText('You pay ¥118,000')).toBeVisible();
});

it('sends one request for a double tap', async () => {
  const app = await renderFilledSettle();
  app.api.stall(SETTLE_ROUTE);

  await pressButton('Confirm');
  await pressButton('Confirm');

  expect(app.api.getRequests(SETTLE_ROUTE)).toHaveLength(1);
});

it('is blocked offline, with the reason', async () => {
  const app = await renderFilledSettle();

  await app.setOnline(false);

  expect(screen.getByText(/Settling needs a connection/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

describe('with a chore still in the outbox', () => {
  async function queueChoreAndOpenSettle() {
    const api = createMemoryApi();
    const restoreEntries = api.fail('POST /entries');
    const app = await renderApp({ api });
    await pressButton('Log Cooking');
    await app.navigate('Settle');
    await screen.findByRole('button', { name: 'Confirm' });
    fillFigures();
    return { api, restoreEntries };
  }

  it('sends the chore first, and shows the figures that include it', async () => {
    const { restoreEntries } = await queueChoreAndOpenSettle();
    await pressButton('Confirm');
    restoreEntries();

    await pressButton('Settle now');

    expect(await screen.findByText(/The figures have just changed/)).toBeVisible();
    expect(screen.getByLabelText('You pay ¥119,850')).toBeVisible();
  });

  it('does not settle while the chore cannot be sent', async () => {
    const { api } = await queueChoreAndOpenSettle();
    await pressButton('Confirm');

    await pressButton('Settle now');

    expect(await screen.findByText(/Something went wrong on our side/)).toBeVisible();
    expect(api.getRequests(SETTLE_ROUTE)).toEqual([]);
  });
});

describe('when the partner confirms first', () => {
  it('shows their settlement and says whose figures were used', async () => {
    const app = await renderFilledSettle();
    settleAsPartner(app.api);

    await pressButton('Confirm');

    expect(
      await screen.findByText('Ken confirmed first, so their figures were used.'),
    ).toBeVisible();
    expect(screen.getByText('¥300,000')).toBeVisible();
  });

  it('stays on the period that the user was filling in', async () => {
    const app = await renderFilledSettle();
    settleAsPartner(app.api);

    await app.emitEvent({ type: 'settlements_changed' });

    expect(await screen.findByText('This period is settled.')).toBeVisible();
  });
});

describe('before the period has ended', () => {
  function renderCurrentPeriod(overrides) {
    return renderFilledSettle({ api: createDueApi({ periods: [buildPeriod(overrides)] }) });
  }

  it.each([
    [12, /still has 12 days to go/],
    [1, /still has 1 day to go/],
    [0, /ends tonight/],
  ])('asks first, naming the %d days that remain', async (daysLeft, message) => {
    const app = await renderCurrentPeriod({ daysLeft });

    await pressButton('Confirm');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(app.api.getRequests(SETTLE_ROUTE)).toEqual([]);
  });

  it('settles once the user agrees', async () => {
    await renderCurrentPeriod();
    await pressButton('Confirm');

    await pressButton('Settle now');

    expect(await screen.findByText('January is even.')).toBeVisible();
  });

  it('is blocked until the start date of a period that an early settlement opened', async () => {
    await renderCurrentPeriod({ start: '2026-02-01', end: '2026-02-28', daysLeft: 40 });

    expect(screen.getByText('You can settle this period from Feb 1.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });
});
