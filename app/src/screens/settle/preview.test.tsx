import { screen } from '@testing-library/react-native';

import { pressButton } from '@/testing/forms';
import {
  buildAgreement,
  buildHousehold,
  buildLoneHousehold,
  buildSettlement,
  KEN_ID,
  renderApp,
} from '@/testing/renderApp';
import { createDueApi, fillField, fillFigures, renderSettle } from '@/testing/settleHelpers';

describe('the live preview', () => {
  it('shows both shares with their breakdown', async () => {
    await renderSettle();

    fillFigures();

    expect(screen.getByLabelText('You pay ¥118,000')).toBeVisible();
    expect(screen.getByLabelText('Ken pays ¥82,000')).toBeVisible();
    expect(
      screen.getByLabelText('By income, 60% and 40%, You ¥120,000, Ken ¥80,000'),
    ).toBeVisible();
    expect(screen.getByLabelText(/^Essential costs, .* You −¥5,000, Ken \+¥5,000$/)).toBeVisible();
    expect(screen.getByLabelText(/^Chores, .* You \+¥3,000, Ken −¥3,000$/)).toBeVisible();
    expect(screen.queryByText('Rounding')).toBeNull();
  });

  it("puts partner 2's own figures first on their phone", async () => {
    await renderSettle({ userId: KEN_ID });

    fillField('Your take-home', '200000');
    fillField("Mia's take-home", '300000');
    fillField('Household budget', '200000');

    expect(
      screen.getByLabelText('By income, 40% and 60%, You ¥80,000, Mia ¥120,000'),
    ).toBeVisible();
  });

  it('explains a negative share', async () => {
    await renderSettle({ api: createDueApi({ household: buildHousehold() }) });

    fillFigures({ partners: '0' });

    expect(screen.getByLabelText('Ken receives ¥3,000')).toBeVisible();
    expect(screen.getByText(/the household budget pays Ken ¥3,000/)).toBeVisible();
  });

  it('adds a rounding line when the other lines do not add up', async () => {
    const api = createDueApi();
    api.state.entries[1].valueSnapshot = 10_001;
    await renderSettle({ api });

    fillFigures({ partners: '300000', total: '200001' });

    expect(screen.getByLabelText('Rounding, You −¥1, Ken +¥1')).toBeVisible();
  });

  it('starts from the last settlement', async () => {
    const settlements = [buildSettlement({ periodId: 'earlier', total: 150_000 })];

    await renderSettle({ api: createDueApi({ settlements }) });

    expect(screen.getByLabelText('Your take-home')).toHaveDisplayValue('300000');
    expect(screen.getByLabelText('Household budget')).toHaveDisplayValue('150000');
  });
});

describe('validation', () => {
  it.each([
    ['two zero incomes', { own: '0', partners: '0' }, 'Enter at least one income.'],
    ['two blank incomes', { own: '', partners: '' }, 'Enter at least one income.'],
    ['a blank budget', { total: '' }, 'Enter the household budget.'],
    ['a zero budget', { total: '0' }, 'Enter ¥1 or more.'],
    ['an income over the limit', { own: '100000001' }, 'Enter ¥100,000,000 or less.'],
    ['a negative income', { own: '-5' }, "An amount can't be negative."],
    ['an abbreviation', { own: '30万' }, 'Use digits only, like 1250.'],
    ['a fraction of a yen', { own: '12.5' }, 'Use a whole number. JPY has no decimals.'],
    ['another currency', { own: '$3,000' }, 'Enter the amount in JPY.'],
  ])('blocks Confirm and names the cause for %s', async (_name, figures, message) => {
    await renderSettle();

    fillFigures(figures);

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  it.each([
    ['JPY', 0, 'numeric'],
    ['USD', 2, 'decimal'],
  ])('gives %s with %d digits the %s keypad', async (currency, currencyDigits, inputMode) => {
    const household = buildHousehold({ currency, currencyDigits });

    await renderSettle({ api: createDueApi({ household }) });

    expect(screen.getByLabelText('Household budget')).toHaveProp('inputMode', inputMode);
  });
});

describe('typed figures', () => {
  it('survive a refetch that brings another prefill', async () => {
    const app = await renderSettle();
    fillField('Your take-home', '123456');
    app.api.state.settlements.push(buildSettlement({ periodId: 'earlier' }));

    await app.emitEvent({ type: 'resync' });

    expect(screen.getByLabelText("Ken's take-home")).toHaveDisplayValue('200000');
    expect(screen.getByLabelText('Your take-home')).toHaveDisplayValue('123456');
  });

  it('survive a restart of the app', async () => {
    const app = await renderSettle();
    fillFigures();

    await app.restart();
    await app.navigate('Settle');

    expect(await screen.findByLabelText('You pay ¥118,000')).toBeVisible();
  });
});

it('asks a lone member to invite their partner', async () => {
  await renderApp({ api: createDueApi({ household: buildLoneHousehold() }), route: 'Settle' });

  expect(await screen.findByText('Invite your partner.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});

it('loads the figures on Retry after a failure', async () => {
  const api = createDueApi();
  api.fail('GET /periods/:id/preview', { times: 1 });
  await renderApp({ api, route: 'Settle' });

  await pressButton('Retry');

  expect(await screen.findByLabelText('Your take-home')).toBeVisible();
});

it('mentions what is not agreed without blocking Confirm', async () => {
  await renderSettle({ api: createDueApi({ agreements: [buildAgreement()] }) });

  fillFigures();

  expect(screen.getByText('Not agreed yet: Cooking. You can still settle.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

it("explains the formula with the couple's own figures", async () => {
  await renderSettle();
  fillFigures();

  await pressButton('How this works');

  expect(screen.getByText(/the ¥200,000 budget starts as ¥120,000 for you/)).toBeOnTheScreen();
  expect(screen.getByText(/¥5,000 moves from your share to Ken's/)).toBeOnTheScreen();
  expect(screen.getByText(/¥3,000, moves from Ken's share to yours/)).toBeOnTheScreen();
  expect(screen.getByText(/Do a ¥300 chore and you pay ¥150 less/)).toBeOnTheScreen();
});
