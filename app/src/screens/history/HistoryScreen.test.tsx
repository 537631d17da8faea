import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/testing/forms';
import {
  advanceTime,
  buildSettlement,
  createMemoryApi,
  KEN_ID,
  renderApp,
} from '@/testing/renderApp';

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
  await renderHistory([buildSettlement()]);

  await pressButton('December 2025');

  expect(await screen.findByText('December is even.')).toBeVisible();
});

it.each([
  ['Paid', { paidAt1: paidAt, paidAt2: paidAt }],
  ['Paid', { paidAt1: paidAt, outstanding2: 0 }],
  ['You paid', { paidAt1: paidAt }],
  ['Partner paid', { paidAt2: paidAt }],
  ['You received', { paidAt1: paidAt, outstanding1: -2_000 }],
  ['Partner received', { paidAt2: paidAt, outstanding2: -2_000 }],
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

  await pressButton('Retry');
  await advanceTime(0);

  expect(screen.getByTestId('history-list').props.data).toHaveLength(31);
});
