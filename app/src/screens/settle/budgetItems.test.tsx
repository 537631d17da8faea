import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/testing/forms';
import { buildSettlement, MIA_ID } from '@/testing/renderApp';
import {
  createDueApi,
  fillField,
  fillFigures,
  renderSettle,
  SETTLE_ROUTE,
} from '@/testing/settleHelpers';

const rent = { label: 'Rent', amount: 150_000, paidBy: MIA_ID };
const power = { label: 'Power', amount: 50_000, paidBy: null };

function renderWithCarriedItems(budgetItems = [rent, power]) {
  const settlements = [buildSettlement({ periodId: 'earlier', budgetItems })];
  return renderSettle({ api: createDueApi({ settlements }) });
}

it('sends an added item with who paid it, and its amount as the total', async () => {
  const app = await renderSettle();
  fillFigures();
  await pressButton('Add items');
  fillField('Name', ' Rent ');
  fillField('Amount', '１５０，０００円');
  await pressControl('radio', 'You');
  await pressButton('Done');

  await pressButton('Confirm');

  expect(app.api.getRequests(SETTLE_ROUTE)[0].body).toMatchObject({
    total: 150_000,
    budgetItems: [rent],
  });
});

it('carries the items of the last settlement over', async () => {
  await renderWithCarriedItems();

  expect(screen.getByRole('button', { name: 'Rent' })).toHaveTextContent(
    /You already paid¥150,000/,
  );
  expect(screen.getByRole('button', { name: 'Power' })).toHaveTextContent(/From the joint budget/);
});

it('takes a removed item off the total', async () => {
  await renderWithCarriedItems();
  await pressButton(/Rent/);

  await pressButton('Remove');

  expect(screen.getByLabelText('By income, 60% and 40%, You ¥30,000, Ken ¥20,000')).toBeVisible();
});

it('returns to the typed total when the sheet closes on a blank item', async () => {
  await renderSettle();
  fillFigures();
  await pressButton('Add items');
  await pressControl('radio', 'Ken');

  await pressButton('Done');

  expect(screen.getByLabelText('Household budget')).toHaveDisplayValue('200000');
});

it.each([
  ['', 'Give this item a name.'],
  ['🏠'.repeat(31), 'Use 30 characters or fewer. This has 31.'],
  ['Re\tnt', 'That contains a tab or another hidden character. Type it again.'],
])('keeps an item named "%s" in the list with its error', async (name, message) => {
  await renderWithCarriedItems();
  await pressButton(/Rent/);
  fillField('Name', name);

  await pressButton('Close');

  expect(screen.getByRole('button', { name: message })).toHaveTextContent(/¥150,000/);
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

it('accepts a name of 30 emoji', async () => {
  await renderWithCarriedItems([{ ...rent, label: '🏠'.repeat(30) }]);

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

it('refuses items that add up to more than the limit', async () => {
  await renderWithCarriedItems([{ ...rent, amount: 100_000_000 }, power]);

  expect(screen.getByText('The items add up to more than ¥100,000,000.')).toBeVisible();
});

it('stops adding at 50 items', async () => {
  await renderWithCarriedItems(Array(50).fill(power));

  expect(screen.getByText('You can add up to 50 items.')).toBeDisabled();
});
