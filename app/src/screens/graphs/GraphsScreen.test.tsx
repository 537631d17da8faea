import { screen } from '@testing-library/react-native';

import type { Entry } from '@/api/generated/api.schemas';
import { pressButton, pressControl } from '@/testing/forms';
import {
  advanceTime,
  buildEntry,
  buildHousehold,
  buildPeriod,
  buildPreviousPeriod,
  CHORE_TYPE_IDS,
  createMemoryApi,
  KEN_ID,
  PREVIOUS_PERIOD_ID,
  renderApp,
  type TestApp,
} from '@/testing/renderApp';

// Today is Monday 19 January, and the tests' locale starts its week on Sunday the 18th.
const sunday = '2026-01-18T08:00:00.000Z';
const lastSaturday = '2026-01-17T08:00:00.000Z';
const december = { doneAt: '2025-12-10T08:00:00.000Z', periodId: PREVIOUS_PERIOD_ID };
const kensCooking = { userId: KEN_ID, choreTypeId: CHORE_TYPE_IDS.cooking, valueSnapshot: 300 };

function createApi(...overrides: Partial<Entry>[]) {
  return createMemoryApi({
    periods: [buildPeriod(), buildPreviousPeriod()],
    entries: overrides.map((entry) => buildEntry(entry)),
  });
}

function renderGraphs(...overrides: Partial<Entry>[]) {
  return renderApp({ api: createApi(...overrides), route: 'Graphs' });
}

describe('headline', () => {
  it.each([
    ['Sunday was your busiest day.', 'Day', [{}, { ...kensCooking, doneAt: sunday }]],
    ['Today is your busiest day so far.', 'Day', [{}]],
    ['2 days tied for your busiest.', 'Day', [{}, { userId: KEN_ID, doneAt: sunday }]],
    ['Nothing earned in these seven days.', 'Day', [december]],
    ['Nothing earned in these seven days.', 'Day', [{ valueSnapshot: 0 }]],
    ['Jan 11 – 17 was your busiest week.', 'Week', [{ doneAt: lastSaturday }]],
    ['December was your busiest month.', 'Month', [{}, { ...december, quantity: 2 }]],
  ])('says "%s" (%#)', async (expectedHeadline, interval, entries) => {
    await renderGraphs(...entries);

    await pressControl('radio', interval);

    expect(screen.getByRole('heading', { name: expectedHeadline })).toBeOnTheScreen();
  });
});

describe('earnings', () => {
  it("gives a screen reader each day's values and the totals", async () => {
    await renderGraphs({}, kensCooking, { doneAt: sunday, quantity: 2 });

    expect(screen.getByLabelText('Mon, Jan 19: You ¥100, Ken ¥300')).toBeOnTheScreen();
    expect(screen.getByLabelText('Jan 18 – 24: You ¥300, Ken ¥300')).toBeOnTheScreen();
  });

  it('shows the exact values of a tapped day', async () => {
    await renderGraphs(kensCooking, { doneAt: sunday, quantity: 2 });

    await pressControl('radio', /^Sun, Jan 18/);

    expect(screen.getByTestId('bucket-readout', { hidden: true })).toHaveTextContent(
      'Sun, Jan 18¥200¥0',
    );
  });

  it("asks for weeks that start on the locale's first day", async () => {
    const { api } = await renderGraphs({});

    expect(api.getRequests('GET /graphs/earnings')[0].query.weekStart).toBe(0);
  });

  it('pages back as far as there are entries', async () => {
    await renderGraphs({ doneAt: lastSaturday });

    await pressButton('Earlier');

    expect(screen.getByLabelText('Jan 11 – 17: You ¥100, Ken ¥0')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Earlier' })).toBeDisabled();
  });

  it('does not page into the future', async () => {
    await renderGraphs({});

    expect(screen.getByRole('button', { name: 'Later' })).toBeDisabled();
  });

  it('can page forward from a page that did not load', async () => {
    const { setOnline } = await renderGraphs({}, { doneAt: lastSaturday });
    await setOnline(false);
    await pressButton('Earlier');
    expect(screen.getByText(/Connect and try again/)).toBeOnTheScreen();

    await pressButton('Later');

    expect(screen.getByLabelText('Jan 18 – 24: You ¥100, Ken ¥0')).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    const api = createApi({});
    api.fail('GET /graphs/earnings', { times: 1 });
    await renderApp({ api, route: 'Graphs' });

    await pressButton('Retry');

    expect(screen.getByLabelText('Jan 18 – 24: You ¥100, Ken ¥0')).toBeOnTheScreen();
  });
});

describe('what got done', () => {
  it("shows each partner's part of a chore", async () => {
    await renderGraphs({ quantity: 2 }, { userId: KEN_ID }, kensCooking);

    expect(screen.getByRole('img', { name: '4 chores done' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Dishes 3: You 2, Ken 1')).toBeOnTheScreen();
  });

  it('calls the merged slice Other', async () => {
    const api = createApi({});
    const slice = { choreTypeId: null, name: null, count: 7, memberCounts: [] };
    api.override('GET /graphs/chores', () => ({ totalCount: 7, earnings: [], slices: [slice] }));

    await renderApp({ api, route: 'Graphs' });

    expect(screen.getByText('Other')).toBeOnTheScreen();
  });

  it('shows an earlier period when it is picked', async () => {
    await renderGraphs({}, { ...december, quantity: 5 });

    await pressButton('Period: Jan 1 – 31');
    await pressControl('radio', 'Dec 1 – 31, 2025');
    await advanceTime(1_000);

    expect(screen.getByLabelText('Earned in this period: You ¥500, Ken ¥0')).toBeOnTheScreen();
  });

  it('says so when the period has no entries', async () => {
    await renderGraphs(december);

    expect(screen.getByText('No chores logged in this period.')).toBeOnTheScreen();
  });
});

it('invites the first entry when nothing was ever logged', async () => {
  await renderGraphs();

  expect(screen.getByText('Log a chore, and your graphs start here.')).toBeOnTheScreen();
});

it('shows data with the split off', async () => {
  const api = createApi({});
  api.state.household = buildHousehold({ splitEnabled: false });

  await renderApp({ api, route: 'Graphs' });

  expect(screen.getByRole('img', { name: '1 chore done' })).toBeOnTheScreen();
});

describe('pending writes', () => {
  async function logLaundry({ navigate }: TestApp) {
    await navigate('LogChore');
    await pressControl('radio', /^Laundry/);
    await pressButton(/^Log it/);
    await navigate('Graphs');
  }

  function expectLaundryCountedOnce() {
    expect(screen.getByLabelText('Jan 18 – 24: You ¥250, Ken ¥0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Earned in this period: You ¥250, Ken ¥0')).toBeOnTheScreen();
  }

  it('counts a chore that was logged offline, after a restart too', async () => {
    const app = await renderGraphs({});
    await app.setOnline(false);
    await logLaundry(app);

    await app.restart();
    await app.navigate('Graphs');

    expectLaundryCountedOnce();
  });

  it('counts a chore once while its responses are lost', async () => {
    const app = await renderGraphs({});
    app.api.loseResponse('POST /entries');
    await logLaundry(app);

    await app.emitEvent({ type: 'resync' });
    await advanceTime(1_000);

    expect(app.api.state.entries).toHaveLength(2);
    expectLaundryCountedOnce();
  });

  it('keeps counting a synced chore until the graphs have refetched', async () => {
    const app = await renderGraphs({});
    app.api.stall('GET /graphs/earnings');
    app.api.stall('GET /graphs/chores');

    await logLaundry(app);

    expectLaundryCountedOnce();
  });

  it('counts a synced chore once after the graphs have refetched', async () => {
    const app = await renderGraphs({});

    await logLaundry(app);

    expect(app.api.getRequests('GET /graphs/chores').length).toBeGreaterThan(1);
    expectLaundryCountedOnce();
  });
});
