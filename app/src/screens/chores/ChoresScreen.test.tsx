import { fireEvent, screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import {
  advanceTime,
  buildAgreement,
  buildChoreType,
  buildEntry,
  buildLoneHousehold,
  CHORE_TYPE_IDS,
  createMemoryApi,
  MIA_ID,
  renderApp,
  type MemoryApi,
} from '@/testing/renderApp';

const sampleNames = ['Dishes', 'Laundry', 'Cleaning', 'Cooking', 'Trash'];

function renderChores(api = createMemoryApi()) {
  return renderApp({ api, route: 'Chores' });
}

function getRow(name: string) {
  return within(screen.getByTestId('chore-list')).getByRole('button', {
    name: new RegExp(`^${name}`),
  });
}

function listRowNames() {
  return screen
    .getAllByTestId('chore-row')
    .map((row) => within(row).getAllByText(/./)[0].props.children);
}

function listStoredNames({ state }: MemoryApi) {
  return [...state.choreTypes].sort((a, b) => a.sortOrder - b.sortOrder).map(({ name }) => name);
}

async function dropFirstRowLast({ state }: MemoryApi) {
  const [first, ...others] = state.choreTypes;
  const data = [...others, first];
  fireEvent(screen.getByTestId('chore-list'), 'dragEnd', { from: 0, to: others.length, data });
  await advanceTime(0);
}

describe('list', () => {
  it('shows each chore with its value, in order', async () => {
    await renderChores();

    expect(listRowNames()).toEqual(sampleNames);
    expect(getRow('Laundry')).toHaveTextContent(/¥150/);
  });

  it.each([
    ['Done today', { lastDoneDate: '2026-01-19' }],
    ['Done yesterday', { lastDoneDate: '2026-01-18', intervalDays: 2 }],
    ['Due · last done 8 days ago', { lastDoneDate: '2026-01-11', intervalDays: 7 }],
    ['Due · not done yet', { intervalDays: 7 }],
    ['Not done yet', {}],
    ['Dried and put away', { note: 'Dried and put away' }],
    ['Inactive', { active: false, intervalDays: 1 }],
  ])('shows the status "%s"', async (expectedStatus, overrides) => {
    await renderChores(createMemoryApi({ choreTypes: [buildChoreType(overrides)] }));

    expect(within(getRow('Dishes')).getByText(expectedStatus)).toBeOnTheScreen();
  });

  it("marks the user's own change as waiting, with nothing to agree to", async () => {
    await renderChores(createMemoryApi({ agreements: [buildAgreement({ proposedBy: MIA_ID })] }));

    expect(getRow('Cooking')).toHaveTextContent(/Waiting for Ken to agree/);
    expect(screen.queryByRole('button', { name: 'Agree' })).not.toBeOnTheScreen();
  });

  it('does not speak of two people to a lone member', async () => {
    await renderChores(createMemoryApi({ household: buildLoneHousehold() }));

    expect(screen.getByText('What each job is worth to you.')).toBeOnTheScreen();
  });

  it('offers to add a chore when there is none', async () => {
    await renderChores(createMemoryApi({ choreTypes: [] }));

    expect(screen.getByText(/No chores on the list/)).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    const api = createMemoryApi();
    api.stall('GET /chore-types');

    await renderChores(api);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    const api = createMemoryApi();
    const removeFailure = api.fail('GET /chore-types');
    const { user } = await renderChores(api);
    removeFailure();

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(listRowNames()).toEqual(sampleNames);
  });

  it('opens from the cache with no network', async () => {
    const { setOnline, restart, navigate } = await renderChores();
    await setOnline(false);

    await restart();
    await navigate('Chores');

    expect(listRowNames()).toEqual(sampleNames);
  });
});

describe('reordering', () => {
  const reorderedNames = ['Laundry', 'Cleaning', 'Cooking', 'Trash', 'Dishes'];

  it('saves the order of a drop', async () => {
    const { api } = await renderChores();

    await dropFirstRowLast(api);

    expect(listStoredNames(api)).toEqual(reorderedNames);
    expect(listRowNames()).toEqual(reorderedNames);
  });

  it('shows the new order before the server answers', async () => {
    const { api } = await renderChores();
    api.stall('PUT /chore-types');

    await dropFirstRowLast(api);

    expect(listRowNames()).toEqual(reorderedNames);
  });

  it('restores the order and says why when saving fails', async () => {
    const { api } = await renderChores();
    api.timeOut('PUT /chore-types');

    await dropFirstRowLast(api);

    expect(await screen.findByText(/That took too long/)).toBeOnTheScreen();
    expect(listRowNames()).toEqual(sampleNames);
  });

  it('gives haptic feedback when a handle is touched', async () => {
    const impactSpy = jest.spyOn(Haptics, 'impactAsync');
    await renderChores();

    fireEvent(screen.getAllByTestId('drag-handle', { hidden: true })[0], 'pressIn');

    expect(impactSpy).toHaveBeenCalledTimes(1);
  });

  it('says that dragging needs a connection', async () => {
    const { setOnline } = await renderChores();
    await setOnline(false);

    fireEvent.press(screen.getAllByTestId('drag-handle', { hidden: true })[0]);

    expect(screen.getByText(/Reordering needs a connection/)).toBeOnTheScreen();
  });

  it.each([
    ['moveUp', ['Laundry', 'Dishes', 'Cleaning', 'Cooking', 'Trash']],
    ['moveDown', ['Dishes', 'Cleaning', 'Laundry', 'Cooking', 'Trash']],
  ])("moves a row by the screen reader's %s action", async (actionName, expectedNames) => {
    const { api } = await renderChores();

    fireEvent(getRow('Laundry'), 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime(0);

    expect(listStoredNames(api)).toEqual(expectedNames);
  });

  it('offers no move past either end', async () => {
    await renderChores();

    expect(getRow('Dishes')).toHaveProp('accessibilityActions', [
      { name: 'moveDown', label: 'Move down' },
    ]);
    expect(getRow('Trash')).toHaveProp('accessibilityActions', [
      { name: 'moveUp', label: 'Move up' },
    ]);
  });
});

describe('archive', () => {
  function createApiWithArchivedDishes() {
    const api = createMemoryApi({ entries: [buildEntry({ choreTypeId: CHORE_TYPE_IDS.dishes })] });
    api.state.choreTypes[0].archived = true;
    return api;
  }

  it('keeps an archived chore off the list', async () => {
    await renderChores(createApiWithArchivedDishes());

    expect(listRowNames()).toEqual(sampleNames.slice(1));
  });

  it('restores an archived chore', async () => {
    const { user } = await renderChores(createApiWithArchivedDishes());

    await user.press(screen.getByRole('button', { name: 'Archived · 1' }));
    await user.press(screen.getByRole('button', { name: 'Restore Dishes' }));

    expect(await screen.findByText('Dishes is back on the list.')).toBeOnTheScreen();
    expect(listRowNames()).toEqual(sampleNames);
  });
});
