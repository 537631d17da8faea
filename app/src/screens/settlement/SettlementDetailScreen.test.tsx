import { screen } from '@testing-library/react-native';

import { pressButton } from '@/testing/forms';
import {
  buildId,
  buildPeriod,
  buildPreviousPeriod,
  buildSettlement,
  KEN_ID,
  MIA_ID,
  renderApp,
} from '@/testing/renderApp';
import { createDueApi, fillField, SETTLE_ROUTE } from '@/testing/settleHelpers';

const paidAt = '2026-01-03T09:00:00.000Z';

/** Mia paid rent of 150,000 and Ken groceries of 50,000. */
const transferFields = {
  itemsPaid1: 150_000,
  itemsPaid2: 50_000,
  outstanding1: -32_000,
  outstanding2: 32_000,
  transfer: { fromUserId: KEN_ID, toUserId: MIA_ID, amount: 32_000 },
};

async function renderDetail(overrides = {}, options = {}) {
  const settlement = buildSettlement(overrides);
  const api = createDueApi({
    periods: [buildPeriod(), buildPreviousPeriod({ state: 'settled' })],
    settlements: [settlement],
  });
  const params = { settlementId: settlement.id };
  const app = await renderApp({ api, route: 'SettlementDetail', params, ...options });
  await screen.findByText('Who pays what');
  return app;
}

describe('the breakdown', () => {
  it('shows the stored figures', async () => {
    await renderDetail();

    expect(screen.getByLabelText('You pay ¥118,000')).toBeVisible();
    expect(screen.getByText('¥300,000 and ¥200,000')).toBeVisible();
  });

  it('names a deleted account "Former partner"', async () => {
    await renderDetail({ user2Id: null });

    expect(screen.getByLabelText('Former partner pays ¥82,000')).toBeVisible();
  });

  it('does not name a month for a period that covers part of it', async () => {
    await renderDetail({ periodEnd: '2025-12-20' });

    expect(screen.getByText("You're all even.")).toBeVisible();
  });

  it('says so when the settlement does not exist', async () => {
    await renderApp({ route: 'SettlementDetail', params: { settlementId: buildId(999) } });

    expect(await screen.findByText("That settlement isn't here.")).toBeVisible();
  });
});

describe('what is left to pay', () => {
  it.each([
    [MIA_ID, 'Ken sends you'],
    [KEN_ID, 'You send Mia'],
  ])('is one transfer when nothing is joint', async (userId, label) => {
    await renderDetail(transferFields, { userId });

    expect(screen.getByText(label)).toBeVisible();
    expect(screen.getByText('¥32,000')).toBeVisible();
  });

  it('is the difference from what was paid before a correction', async () => {
    await renderDetail({ previouslyPaid1: 120_000, outstanding1: -2_000 });

    expect(screen.getByText('You get back')).toBeVisible();
    expect(screen.getByText('¥2,000')).toBeVisible();
    expect(screen.getByText('After ¥120,000 paid before the correction')).toBeVisible();
  });

  it('can be marked as paid', async () => {
    const { user } = await renderDetail();

    await user.press(screen.getByRole('switch', { name: "I've paid my part" }));

    expect(await screen.findByText('Paid')).toBeVisible();
  });

  it('stays unpaid, with the error, when the mark is not saved', async () => {
    const { api, user } = await renderDetail();
    api.fail('PUT /settlements/:id/paid');

    await user.press(screen.getByRole('switch'));

    expect(await screen.findByText(/Something went wrong on our side/)).toBeVisible();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('cannot be marked on a replaced result', async () => {
    await renderDetail({ state: 'replaced', canRequestReopen: false });

    expect(screen.queryByRole('switch')).toBeNull();
  });
});

it('shares plain text with names and without incomes', async () => {
  const app = await renderDetail({ ...transferFields, paidAt1: paidAt, paidAt2: paidAt });

  await pressButton('Share');

  expect(app.services.shareSheet.shareText).toHaveBeenCalledWith(
    `Evenkeep · Dec 1 – 31, 2025
Household budget: ¥200,000

Mia pays ¥118,000
· By income: ¥120,000
· Essential costs: −¥5,000
· Chores: +¥3,000

Ken pays ¥82,000
· By income: ¥80,000
· Essential costs: +¥5,000
· Chores: −¥3,000

Ken sends Mia ¥32,000 (paid)`,
  );
});

describe('a correction', () => {
  it('waits for the partner after the user asks for it', async () => {
    await renderDetail();
    await pressButton('Ask to reopen');

    await pressButton('Send the request');

    expect(await screen.findByText('Waiting for Ken')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Reopen' })).toBeNull();
  });

  it('is not offered for an older settlement', async () => {
    await renderDetail({ canRequestReopen: false });

    expect(screen.queryByRole('button', { name: 'Ask to reopen' })).toBeNull();
  });

  it.each([
    ['Withdraw', MIA_ID],
    ['Decline', KEN_ID],
  ])('is called off by %s', async (action, reopenRequestedBy) => {
    await renderDetail({ reopenRequestedBy });

    await pressButton(action);

    expect(await screen.findByRole('button', { name: 'Ask to reopen' })).toBeVisible();
  });

  it('cannot be approved after it was withdrawn', async () => {
    const app = await renderDetail({ reopenRequestedBy: KEN_ID });
    app.api.state.settlements[0].reopenRequestedBy = null;

    await pressButton('Reopen');

    expect(await screen.findByText(/has been withdrawn/)).toBeOnTheScreen();
  });

  it('opens Settle with the stored figures and editable essential costs', async () => {
    const app = await renderDetail({ reopenRequestedBy: KEN_ID });
    await pressButton('Reopen');
    await screen.findByLabelText('Your essentials');
    fillField('Your essentials', '30000');

    await pressButton('Confirm');

    expect(app.api.getRequests(SETTLE_ROUTE)[0].body).toMatchObject({
      in1: 300_000,
      pay1: 30_000,
      pay2: 10_000,
    });
  });
});
