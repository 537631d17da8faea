import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import {
  advanceTime,
  buildEntry,
  buildPeriod,
  buildPreviousPeriod,
  CHORE_TYPE_IDS,
  createMemoryApi,
  KEN_ID,
  PREVIOUS_PERIOD_ID,
  renderApp,
} from '@/testing/renderApp';

const getButton = (name) => screen.getByRole('button', { name });
const listChoreNames = () =>
  screen.queryAllByLabelText(/, ¥\d+$/).map(({ props }) => props.accessibilityLabel.split(',')[0]);

function createApi() {
  return createMemoryApi({
    periods: [buildPeriod(), buildPreviousPeriod({ state: 'settled' })],
    entries: [
      buildEntry(),
      buildEntry({
        userId: KEN_ID,
        choreTypeId: CHORE_TYPE_IDS.cooking,
        choreName: 'Cooking',
        doneAt: '2025-12-24T18:00:00.000Z',
        periodId: PREVIOUS_PERIOD_ID,
      }),
    ],
  });
}

async function selectFilter(user, filterName, optionName) {
  await user.press(getButton(filterName));
  await user.press(screen.getByRole('radio', { name: optionName }));
  await advanceTime(500);
}

it('groups entries under their periods', async () => {
  await renderApp({ api: createApi(), route: 'AllEntries' });

  expect(screen.getByRole('heading', { name: 'Jan 1 – 31, 2026' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Dec 1 – 31, 2025' })).toBeOnTheScreen();
});

it.each([
  ['Period: All time', 'Dec 1 – 31, 2025'],
  ['Who: Everyone', 'Ken'],
  ['Chore: All chores', 'Cooking'],
])('filters by "%s"', async (filterName, optionName) => {
  const { user } = await renderApp({ api: createApi(), route: 'AllEntries' });

  await selectFilter(user, filterName, optionName);

  expect(listChoreNames()).toEqual(['Cooking']);
});

it('offers to clear filters that match nothing', async () => {
  const { user } = await renderApp({ api: createApi(), route: 'AllEntries' });
  await selectFilter(user, 'Chore: All chores', 'Trash');

  await user.press(getButton('Clear filters'));

  expect(listChoreNames()).toEqual(['Dishes', 'Cooking']);
});

it('lists an entry once while its response is lost', async () => {
  const app = await renderApp({ api: createApi() });
  app.api.loseResponse('POST /entries');
  await app.user.press(getButton('Log Trash'));

  await app.navigate('AllEntries');

  expect(listChoreNames()).toEqual(['Trash', 'Dishes', 'Cooking']);
});

it('loads the next page at the end of the list', async () => {
  const api = createMemoryApi({ entries: Array.from({ length: 35 }, () => buildEntry()) });
  await renderApp({ api, route: 'AllEntries' });

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await advanceTime(0);

  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(35);
});

it('loads again on Retry', async () => {
  const api = createApi();
  api.fail('GET /entries', { times: 1 });
  const { user } = await renderApp({ api, route: 'AllEntries' });

  await user.press(getButton('Retry'));

  expect(listChoreNames()).toEqual(['Dishes', 'Cooking']);
});
