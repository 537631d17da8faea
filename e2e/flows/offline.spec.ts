import type { Page } from '@playwright/test';

import type { EntryList } from '../../app/src/api/generated/api.schemas';
import { callApi, listPushes, logChore } from '../support/api';
import { getEntryRow, reloadOffline } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { apiUrl } from '../support/settings';
import { settleCurrentPeriod } from '../support/settlements';

/** The cache is written with a short delay, which a reload would otherwise race. */
async function waitUntilHomeIsCached(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const storedText = Object.values(localStorage).join();
    return storedText.includes('"/home"') && storedText.includes('"/chore-types"');
  });
}

test('acceptance 9: a chore logged offline survives a reload and syncs', async ({
  couple,
  openApp,
}) => {
  const [miaPage, kenPage] = await Promise.all([openApp(couple.mia), openApp(couple.ken)]);
  await waitUntilHomeIsCached(miaPage);
  await miaPage.context().setOffline(true);

  await miaPage.getByRole('button', { name: 'Log Laundry' }).click();
  await expect(miaPage.getByText('Pending')).toBeVisible();
  await reloadOffline(miaPage);
  await expect(miaPage.getByText(/^Offline. 1 chore will sync/)).toBeVisible();
  await expect(miaPage.getByRole('group', { name: 'You ¥150' })).toBeVisible();

  await miaPage.context().setOffline(false);
  await expect(miaPage.getByText('Pending')).toBeHidden();
  await expect(miaPage.getByRole('group', { name: 'You ¥150' })).toBeVisible();
  await expect(getEntryRow(kenPage, 'Laundry', 'Mia')).toBeVisible();
});

test('a response lost after the commit gives one entry and one push', async ({
  couple,
  openApp,
}) => {
  const page = await openApp(couple.mia);
  await page.route(
    (url) => url.pathname === '/entries',
    async (route) => {
      await route.fetch({ url: `${apiUrl}/entries` });
      await route.abort();
    },
    { times: 1 },
  );
  const retryResponse = page.waitForResponse((response) => response.request().method() === 'POST');

  await page.getByRole('button', { name: 'Log Laundry' }).click();

  expect((await retryResponse).status()).toBe(200);
  await expect(page.getByRole('group', { name: 'You ¥150' })).toBeVisible();
  expect((await callApi<EntryList>(couple.ken, 'GET /entries')).items).toHaveLength(1);
  // A second push for the laundry would have been queued before this one.
  await logChore(couple.mia, 'Trash');
  await expect
    .poll(async () => (await listPushes(couple.ken)).map(({ choreName }) => choreName).sort())
    .toEqual(['Laundry', 'Trash']);
});

test('a chore whose period was settled meanwhile can be logged now', async ({
  couple,
  openApp,
}) => {
  const page = await openApp(couple.mia);
  await waitUntilHomeIsCached(page);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Log Laundry' }).click();
  await expect(page.getByText('Pending')).toBeVisible();
  await settleCurrentPeriod(couple.ken);

  await page.context().setOffline(false);
  await expect(page.getByRole('alert')).toHaveText("Laundry wasn't saved. Period closed.");
  await expect(page.getByRole('group', { name: 'You ¥0' })).toBeVisible();

  await page.getByRole('button', { name: 'Log it now' }).click();
  await expect(page.getByRole('group', { name: 'You ¥150' })).toBeVisible();
  await expect(page.getByText('Pending')).toBeHidden();
});

test('a phone whose clock is an hour fast can log', async ({ couple, openApp }) => {
  const page = await openApp(couple.mia);
  await page.clock.setSystemTime(Date.now() + 3_600_000);
  await Promise.all([page.waitForResponse('**/home'), page.reload()]);

  await page.getByRole('button', { name: 'Log Laundry' }).click();

  await expect.poll(() => listPushes(couple.ken)).toMatchObject([{ choreName: 'Laundry' }]);
});
