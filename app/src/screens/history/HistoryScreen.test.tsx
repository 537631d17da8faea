import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildSettlement,
  createMemoryApi,
  KEN_ID,
  renderApp,
} from '@/testing/renderApp';
import { pressButton } from '@/testing/settleHelpers';

const paidAt = '2026-01-03T09:00:00.000Z';

function renderHistory(settlements) {
  return renderApp({ api: createMemoryApi({ settlements }), route: 'History' });
}

async function renderFirstOfTwoPages() {
  const app = await renderHistory(Array.from({ length: 31 }, () => buildSettlement()));
  await screen.findAllByText('December 2025');
  return app;
}

async function scrollToEnd() {
  fireEvent(screen.getByTestId('history-list'), 'endReached');
  await advanceTime(0);
}

it('says what will appear while it is empty', async () => {
  await renderHistory([]);

  expect(await screen.findByText('Nothing settled yet.')).toBeVisible();
});

it('opens the breakdown of a settlement', async () => {
  const app = await renderHistory([buildSettlement()]);

  await pressButton(app, 'December 2025');

  expect(await screen.findByText('December is even.')).toBeVisible();
});

it.each([
  ['Paid', { paidAt1: paidAt, paidAt2: paidAt }],
  ['Paid', { paidAt1: paidAt, outstanding2: 0 }],
  ['You paid', { paidAt1: paidAt }],
  ['They paid', { paidAt2: paidAt }],
  ['Replaced', { state: 'replaced', paidAt1: paidAt, paidAt2: paidAt }],
  ['Reopened', { state: 'reopened' }],
])('shows "%s" for %j', async (status, overrides) => {
  await renderHistory([buildSettlement(overrides)]);

  expect(await screen.findByText(status)).toBeVisible();
});

it("shows the partner's request to reopen", async () => {
  await renderHistory([buildSettlement({ reopenRequestedBy: KEN_ID })]);

  expect(await screen.findByText('Ken asked for a correction')).toBeVisible();
});

it('loads the next page at the end of the list', async () => {
  await renderFirstOfTwoPages();

  await scrollToEnd();

  expect(screen.getByTestId('history-list').props.data).toHaveLength(31);
});

it('offers Retry when the next page fails', async () => {
  const app = await renderFirstOfTwoPages();
  app.api.fail('GET /settlements', { times: 1 });
  await scrollToEnd();

  await pressButton(app, 'Retry');
  await advanceTime(0);

  expect(screen.getByTestId('history-list').props.data).toHaveLength(31);
});
