import type { Page } from '@playwright/test';

import { logChore } from '../support/api';
import { expect, test } from '../support/fixtures';

async function expectGraphTotals(page: Page, totals: string) {
  await page.getByRole('tab', { name: 'Graphs' }).click();
  // One legend under the bars and one under the donut.
  await expect(page.getByRole('group', { name: `: ${totals}` })).toHaveCount(2);
}

test('Graphs, Home and Settle agree on the earnings', async ({ couple, openApp }) => {
  await logChore(couple.mia, 'Laundry', { quantity: 2 });
  await logChore(couple.ken, 'Laundry');
  await logChore(couple.ken, 'Cooking');
  const page = await openApp(couple.mia);

  await expect(page.getByRole('group', { name: 'You ¥300' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Ken ¥450' })).toBeVisible();
  await expectGraphTotals(page, 'You ¥300, Ken ¥450');
  await expect(page.getByRole('group', { name: 'Laundry 3: You 2, Ken 1' })).toBeVisible();
  await page.getByRole('tab', { name: 'Settle' }).click();
  await expect(page.getByText('¥300 and ¥450')).toBeVisible();
});

test('a chore logged offline counts once, before and after it syncs', async ({
  couple,
  openApp,
}) => {
  await logChore(couple.mia, 'Dishes');
  const [miaPage, kenPage] = await Promise.all([openApp(couple.mia), openApp(couple.ken)]);
  await expectGraphTotals(miaPage, 'You ¥100, Ken ¥0');
  await miaPage.context().setOffline(true);

  await miaPage.getByRole('tab', { name: 'Home' }).click();
  await miaPage.getByRole('button', { name: 'Log Laundry' }).click();
  await expectGraphTotals(miaPage, 'You ¥250, Ken ¥0');
  await miaPage.context().setOffline(false);

  await expectGraphTotals(kenPage, 'Mia ¥250, You ¥0');
  await expectGraphTotals(miaPage, 'You ¥250, Ken ¥0');
});
