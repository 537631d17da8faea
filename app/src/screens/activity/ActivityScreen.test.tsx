import { fireEvent, screen } from '@testing-library/react-native';

import { ActivityKind, type Activity } from '@/api/generated/api.schemas';
import { en } from '@/i18n/en';
import { navigationRef } from '@/navigation/stack';
import {
  advanceTime,
  buildActivity,
  buildSettlement,
  createMemoryApi,
  KEN_ID,
  MIA_ID,
  renderApp,
} from '@/testing/renderApp';

const cooking = { choreName: 'Cooking', amount: 250, note: '', active: true };
const december = { periodStart: '2025-12-01', periodEnd: '2025-12-31' };

function renderActivity(...overrides: Partial<Activity>[]) {
  const activities = overrides.map((activity) => buildActivity(activity));
  return renderApp({ api: createMemoryApi({ activities }), route: 'Activity' });
}

function listDetails() {
  return screen.queryAllByText(/^[\w ]+: /).map((text) => text.props.children);
}

async function scrollToEnd() {
  fireEvent(screen.getByTestId('activity-list'), 'endReached');
  await advanceTime(0);
}

it('has a sentence for every kind', () => {
  expect(Object.keys(en.activity.sentences).sort()).toEqual(Object.values(ActivityKind).sort());
});

it.each<[string, Partial<Activity>, string[]]>([
  ['You created the household', { kind: 'household_created', actorId: MIA_ID }, []],
  ['Former partner left the household', { kind: 'member_left', actorId: null }, []],
  ['Ken added Cooking', { kind: 'chore_created', after: cooking }, ['Amount: ¥250']],
  [
    'Ken changed Dinner',
    {
      kind: 'chore_changed',
      before: cooking,
      after: { choreName: 'Dinner', amount: 0, note: 'Hot', active: false },
    },
    ['Name: Cooking → Dinner', 'Amount: ¥250 → ¥0', 'Rules: None → “Hot”', 'Active: On → Off'],
  ],
  [
    'Ken changed your essential costs',
    { kind: 'cost_changed', subjectUserId: MIA_ID, before: { amount: 0 }, after: { amount: 500 } },
    ['Amount: ¥0 → ¥500'],
  ],
  ['Ken changed their essential costs', { kind: 'cost_changed', subjectUserId: KEN_ID }, []],
  [
    "You agreed on Ken's essential costs",
    { kind: 'change_agreed', actorId: MIA_ID, subjectUserId: KEN_ID, after: { amount: 500 } },
    ['Amount: ¥500'],
  ],
  [
    'Ken changed when you settle',
    {
      kind: 'schedule_changed',
      before: { periodType: 'monthly', periodStartDay: 25, periodDays: 30 },
      after: { periodType: 'days', periodStartDay: 25, periodDays: 14 },
    },
    ['Schedule: Monthly, from the 25th → Every 14 days'],
  ],
  [
    'Ken changed the time zone',
    {
      kind: 'time_zone_changed',
      before: { timeZone: 'Asia/Tokyo' },
      after: { timeZone: 'America/New_York' },
    },
    ['Time zone: Tokyo → New York'],
  ],
  [
    'Ken edited an entry for Cooking',
    {
      kind: 'entry_edited',
      before: { choreName: 'Cooking', quantity: 1 },
      after: { choreName: 'Cooking', quantity: 3 },
    },
    ['How many: 1 → 3'],
  ],
  [
    'Ken confirmed a settlement',
    { kind: 'settlement_confirmed', after: december },
    ['Period: Dec 1 – 31, 2025'],
  ],
  ['Ken made a change', { kind: 'added_by_a_newer_server' as ActivityKind }, []],
])('says "%s"', async (expectedSentence, activity, expectedDetails) => {
  await renderActivity(activity);

  expect(screen.getByText(expectedSentence)).toBeOnTheScreen();
  expect(listDetails()).toEqual(expectedDetails);
});

it('heads each day once', async () => {
  await renderActivity({}, {}, { localDate: '2026-01-18' });

  expect(screen.getAllByRole('heading', { name: 'Today' })).toHaveLength(1);
  expect(screen.getAllByRole('heading', { name: 'Yesterday' })).toHaveLength(1);
});

it('opens the settlement that a row names', async () => {
  const settlement = buildSettlement();
  const { api, user } = await renderActivity({
    kind: 'settlement_confirmed',
    settlementId: settlement.id,
  });
  api.state.settlements.push(settlement);

  await user.press(screen.getByRole('button', { name: /Ken confirmed a settlement/ }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'SettlementDetail',
    params: { settlementId: settlement.id },
  });
});

it('loads the next page at the end of the list', async () => {
  await renderActivity(...Array(31).fill({}));

  await scrollToEnd();

  expect(screen.getByTestId('activity-list').props.data).toHaveLength(31);
});

it('retries a page that failed', async () => {
  const { api, user } = await renderActivity(...Array(31).fill({}));
  api.fail('GET /activity', { times: 1 });
  await scrollToEnd();

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByTestId('activity-list').props.data).toHaveLength(31);
});

it('says what will appear when there is nothing yet', async () => {
  await renderActivity();

  expect(screen.getByText('No changes yet.')).toBeOnTheScreen();
});

it('offers Retry when the first page fails', async () => {
  const api = createMemoryApi();
  api.fail('GET /activity');

  await renderApp({ api, route: 'Activity' });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
