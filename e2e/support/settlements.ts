import type { Page } from '@playwright/test';

import type {
  Home,
  Settlement,
  SettlementPreview,
  SettleRequest,
} from '../../app/src/api/generated/api.schemas';
import { callApi, logChore, saveChoreType, saveSettings, type Couple, type TestUser } from './api';

/** Gives Mia and Ken essential costs of 20,000 and 10,000, and chore earnings of 4,000 and 10,000. */
export async function arrangeWorkedExample({ mia, ken }: Couple): Promise<void> {
  await saveSettings(mia, {
    essentialCosts: [
      { userId: mia.userId, monthlyAmount: 20_000, items: [] },
      { userId: ken.userId, monthlyAmount: 10_000, items: [] },
    ],
  });
  await saveChoreType(mia, { name: 'Childcare', unitValue: 1_000 });
  await logChore(mia, 'Childcare', { quantity: 4 });
  await logChore(ken, 'Childcare', { quantity: 10 });
}

/** Settles the current period, by default with a budget of 200,000 and incomes of 300,000 and 200,000. */
export async function settleCurrentPeriod(
  user: TestUser,
  overrides: Partial<SettleRequest> = {},
): Promise<Settlement> {
  const { period } = await callApi<Home>(user, 'GET /home');
  const { hw1, hw2, pay1, pay2 } = await callApi<SettlementPreview>(
    user,
    `GET /periods/${period.id}/preview`,
  );
  const figures = { total: 200_000, in1: 300_000, in2: 200_000, hw1, hw2, pay1, pay2 };
  return callApi(user, `POST /periods/${period.id}/settle`, { ...figures, ...overrides });
}

export function markAsPaid(user: TestUser, { id }: Settlement): Promise<Settlement> {
  return callApi(user, `PUT /settlements/${id}/paid`, { paid: true });
}

/** Keeps live events from the page, as a weak connection would. */
export function blockLiveEvents(page: Page): Promise<void> {
  return page.routeWebSocket('**/events', () => undefined);
}
