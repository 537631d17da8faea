import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '@/testing/forms';
import {
  advanceTime,
  buildAgreement,
  buildHousehold,
  createMemoryApi,
  KEN_ID,
  MIA_ID,
  renderApp,
} from '@/testing/renderApp';

const commute = { label: 'Commute', amount: 8000 };

function openCosts(agreements = []) {
  const essentialCosts = [
    { userId: MIA_ID, monthlyAmount: 20000, items: [] },
    { userId: KEN_ID, monthlyAmount: 8000, items: [commute] },
  ];
  const api = createMemoryApi({ household: buildHousehold({ essentialCosts }), agreements });
  return renderApp({ api, route: 'EssentialCosts' });
}

function buildCostAgreement(proposedBy: string) {
  return buildAgreement({
    kind: 'cost_changed',
    proposedBy,
    costUserId: KEN_ID,
    choreTypeId: null,
    choreName: null,
  });
}

function getSavedCosts(api) {
  return api.getRequests('PUT /settings').flatMap(({ body }) => body.essentialCosts);
}

it.each([
  ['２５，０００', 25000],
  ['0', 0],
  ['', 0],
])('saves "%s" as %d for that member alone', async (text, monthlyAmount) => {
  const { api } = await openCosts();
  await pressButton(/Your costs/);
  await fillFields({ 'Monthly amount': text });

  await pressButton('Save');

  expect(getSavedCosts(api)).toEqual([{ userId: MIA_ID, monthlyAmount, items: [] }]);
});

it("shows the sum of the partner's items after a save", async () => {
  await openCosts();
  await pressButton(/Ken's costs/);
  await pressButton('Add an item');
  await fillFields({ 'Item 2': 'Medicine', 'Amount 2': '3,500' });

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /¥11,500/ })).toBeOnTheScreen();
});

it('moves the monthly amount into the first item', async () => {
  await openCosts();
  await pressButton(/Your costs/);

  await pressButton('List it item by item');

  expect(screen.getByLabelText('Amount 1')).toHaveDisplayValue(/20,?000/);
});

it('keeps the amount of the last item that is removed', async () => {
  const { api } = await openCosts();
  await pressButton(/Ken's costs/);
  await fillFields({ 'Amount 1': '9000' });
  await pressButton('Remove item 1');

  await pressButton('Save');

  expect(getSavedCosts(api)).toEqual([{ userId: KEN_ID, monthlyAmount: 9000, items: [] }]);
});

it.each([
  ['an item without a name', { 'Item 2': ' ', 'Amount 2': '1' }, /Give this item a name/],
  ['items past the limit', { 'Item 2': 'Loan', 'Amount 2': '100000000' }, /add up to more than/],
])('names the cause for %s', async (_description, fields, expectedMessage) => {
  await openCosts();
  await pressButton(/Ken's costs/);
  await pressButton('Add an item');
  await fillFields(fields);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('keeps the typed amount when offline', async () => {
  const { setOnline } = await openCosts();
  await pressButton(/Your costs/);
  await fillFields({ 'Monthly amount': '500' });
  await setOnline(false);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/offline/);
  expect(screen.getByLabelText('Monthly amount')).toHaveDisplayValue(/500/);
});

it("keeps the partner's simultaneous edit of items that the user has not touched", async () => {
  const { api, emitEvent } = await openCosts();
  await pressButton(/Ken's costs/);
  const items = [commute, { label: 'Loan', amount: 2000 }];
  api.state.household.essentialCosts[1] = { userId: KEN_ID, monthlyAmount: 10000, items };
  await emitEvent({ type: 'household_changed', actorId: KEN_ID });
  await screen.findByLabelText('Item 2');

  await pressButton('Save');

  expect(getSavedCosts(api)).toEqual([{ userId: KEN_ID, monthlyAmount: 10000, items }]);
});

it("keeps a typed item when the partner's edit arrives", async () => {
  const { api, emitEvent } = await openCosts();
  await pressButton(/Ken's costs/);
  await pressButton('Add an item');
  await fillFields({ 'Item 2': 'Medicine', 'Amount 2': '3500' });
  api.state.household.essentialCosts[1] = {
    userId: KEN_ID,
    monthlyAmount: 9000,
    items: [{ ...commute, amount: 9000 }],
  };

  await emitEvent({ type: 'household_changed', actorId: KEN_ID });
  await advanceTime(1_000);

  expect(screen.getByLabelText('Item 2')).toHaveDisplayValue('Medicine');
});

it("marks the user's own change as waiting for the partner", async () => {
  await openCosts([buildCostAgreement(MIA_ID)]);

  expect(await screen.findByText('Waiting for Ken to agree')).toBeOnTheScreen();
});

it('opens the editor of the costs that the partner changed', async () => {
  await openCosts([buildCostAgreement(KEN_ID)]);

  await pressButton('Change it');

  expect(screen.getByRole('heading', { name: "Ken's monthly costs." })).toBeOnTheScreen();
});
