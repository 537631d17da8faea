import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/stack';
import { fillFields, pressButton, pressControl } from '@/testing/forms';
import {
  advanceTime,
  buildChoreType,
  buildEntry,
  buildId,
  CHORE_TYPE_IDS,
  createMemoryApi,
  KEN_ID,
  renderApp,
} from '@/testing/renderApp';

const validFields = { Name: 'Windows', 'Value each time': '400' };

function renderNewChore(api = createMemoryApi()) {
  return renderApp({ api, route: 'ChoreEditor' });
}

function renderDishes(api = createMemoryApi()) {
  return renderApp({ api, route: 'ChoreEditor', params: { choreTypeId: CHORE_TYPE_IDS.dishes } });
}

function getRouteName() {
  return navigationRef.getCurrentRoute()?.name;
}

describe('adding', () => {
  it('saves every field and goes back', async () => {
    const { api } = await renderNewChore();

    await fillFields({ ...validFields, 'Due every (days)': '14', Rules: 'Inside and out' });
    await pressButton(/^Icon/);
    await pressControl('radio', 'Spray');
    await pressButton('Add chore');

    expect(api.state.choreTypes.at(-1)).toMatchObject({
      name: 'Windows',
      unitValue: 400,
      intervalDays: 14,
      note: 'Inside and out',
      icon: 'spray-can',
      active: true,
    });
    expect(getRouteName()).not.toBe('ChoreEditor');
  });

  it('fills the form from a common chore', async () => {
    const { api } = await renderNewChore();
    await fillFields({ Name: 'Something else' });

    await pressControl('radio', 'Groceries');
    await pressButton('Add chore');

    expect(api.state.choreTypes.at(-1)).toMatchObject({
      name: 'Groceries',
      unitValue: 250,
      icon: 'shopping-cart',
    });
  });

  it('does not suggest a chore that the household has', async () => {
    await renderNewChore(createMemoryApi({ choreTypes: [buildChoreType({ name: 'Ironing' })] }));

    expect(screen.getAllByRole('radio')).toHaveLength(4);
    expect(screen.queryByRole('radio', { name: 'Ironing' })).not.toBeOnTheScreen();
  });

  it('adds one chore when saving is retried after a lost response', async () => {
    const { api } = await renderNewChore();
    api.loseResponse('PUT /chore-types/:id', { times: 1 });
    await fillFields(validFields);

    await pressButton('Add chore');
    await pressButton('Add chore');

    expect(api.getRequests('PUT /chore-types/:id')).toHaveLength(2);
    expect(api.state.choreTypes).toHaveLength(6);
  });

  it('keeps what was typed and says why when offline', async () => {
    const { setOnline } = await renderNewChore();
    await fillFields(validFields);
    await setOnline(false);

    await pressButton('Add chore');

    expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Windows');
  });

  it('names the limit of 200 chores', async () => {
    const { api } = await renderNewChore();
    api.refuse('PUT /chore-types/:id', 409, 'chore_limit_reached');
    await fillFields(validFields);

    await pressButton('Add chore');

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 200 chores/);
  });
});

describe('limits', () => {
  it.each([
    ['a name of 30 emoji', { Name: ` ${'🧹'.repeat(30)} ` }, { name: '🧹'.repeat(30) }],
    ['rules of 200 rare kanji', { Rules: '𠮷'.repeat(200) }, { note: '𠮷'.repeat(200) }],
    ['rules on two lines', { Rules: 'Inside\nOutside' }, { note: 'Inside\nOutside' }],
    ['a value of 0', { 'Value each time': '0' }, { unitValue: 0 }],
    ['the largest value', { 'Value each time': '100,000' }, { unitValue: 100_000 }],
    ['a full-width interval', { 'Due every (days)': '３６５' }, { intervalDays: 365 }],
  ])('accepts %s', async (_description, fields, expectedFields) => {
    const { api } = await renderNewChore();

    await fillFields({ ...validFields, ...fields });
    await pressButton('Add chore');

    expect(api.state.choreTypes[5]).toMatchObject(expectedFields);
  });

  it.each([
    ['a blank name', { Name: '  ' }, /Give the chore a name/],
    ['a name of 31 emoji', { Name: '🧹'.repeat(31) }, /30 characters or fewer. This has 31/],
    ['a name with a tab', { Name: 'Win\tdows' }, /hidden character/],
    ['rules with a NUL', { Rules: 'In\u0000side' }, /hidden character/],
    ['rules of 201 characters', { Rules: 'é'.repeat(201) }, /200 characters or fewer/],
    ['a value past the limit', { 'Value each time': '100001' }, /¥100,000 or less/],
    ['an interval of 0', { 'Due every (days)': '0' }, /from 1 to 365/],
    ['an interval of 366', { 'Due every (days)': '366' }, /from 1 to 365/],
    ['a fractional interval', { 'Due every (days)': '1.5' }, /whole number of days/],
  ])('refuses %s', async (_description, fields, expectedMessage) => {
    const { api } = await renderNewChore();

    await fillFields({ ...validFields, ...fields });
    await pressButton('Add chore');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(api.getRequests('PUT /chore-types/:id')).toEqual([]);
  });
});

describe('editing', () => {
  it('saves a chore as inactive', async () => {
    const { api } = await renderDishes();

    await pressControl('switch', 'Active');
    await pressButton('Save');

    expect(api.state.choreTypes[0]).toMatchObject({ name: 'Dishes', active: false });
  });

  it('removes the interval when its field is emptied', async () => {
    const choreTypes = [buildChoreType({ id: CHORE_TYPE_IDS.dishes, intervalDays: 3 })];
    const { api } = await renderDishes(createMemoryApi({ choreTypes }));

    await fillFields({ 'Due every (days)': '' });
    await pressButton('Save');

    expect(api.state.choreTypes[0].intervalDays).toBeNull();
  });

  it('says that the partner is asked to agree to a new value', async () => {
    await renderDishes();

    await fillFields({ 'Value each time': '200' });

    expect(screen.getByText(/Ken is asked to agree/)).toBeOnTheScreen();
  });

  it("keeps the partner's simultaneous edit of another field", async () => {
    const { api, emitEvent } = await renderDishes();
    await fillFields({ Name: 'Washing-up' });
    api.state.choreTypes[0].unitValue = 120;

    await emitEvent({ type: 'chore_types_changed', actorId: KEN_ID });
    await advanceTime(1_000);
    await pressButton('Save');

    expect(api.state.choreTypes[0]).toMatchObject({ name: 'Washing-up', unitValue: 120 });
  });

  it('says so when the chore no longer exists', async () => {
    await renderApp({ route: 'ChoreEditor', params: { choreTypeId: buildId(999) } });

    expect(screen.getByText('This chore is no longer on the list.')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('goes back at once without changes', async () => {
    await renderDishes();

    act(() => navigationRef.goBack());

    expect(getRouteName()).not.toBe('ChoreEditor');
  });

  it.each([
    ['typed text', () => fillFields({ Name: 'Windows' })],
    ['a picked common chore', () => pressControl('radio', 'Groceries')],
  ])('asks before discarding %s', async (_description, changeForm) => {
    await renderNewChore();
    await changeForm();

    act(() => navigationRef.goBack());

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(getRouteName()).toBe('ChoreEditor');
  });
});

describe('removing', () => {
  it('deletes a chore that nobody has logged, after saying that it is final', async () => {
    const { api } = await renderDishes();

    await pressButton('Delete chore');
    expect(screen.getByText(/This can't be undone/)).toBeOnTheScreen();
    await pressButton('Delete');

    expect(api.state.choreTypes).toHaveLength(4);
    expect(getRouteName()).not.toBe('ChoreEditor');
  });

  it('archives a chore that has entries, after saying that they still count', async () => {
    const { api } = await renderDishes(createMemoryApi({ entries: [buildEntry()] }));

    await pressButton('Archive chore');
    expect(screen.getByText(/What was logged still counts/)).toBeOnTheScreen();
    await pressButton('Archive');

    expect(api.state.choreTypes[0].archived).toBe(true);
  });

  it('shows a failed removal in its sheet', async () => {
    const { api } = await renderDishes();
    api.fail('DELETE /chore-types/:id');

    await pressButton('Delete chore');
    await pressButton('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong on our side/);
  });
});
