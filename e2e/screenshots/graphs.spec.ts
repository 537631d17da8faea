import { expect, test } from '../support/fixtures';

test('Graphs', async ({ demoCouple, openApp, capture, t }) => {
  const page = await openApp(demoCouple.mia);
  const loadingChart = page.locator('[aria-busy="true"], [role="progressbar"]');

  await page.getByRole('tab', { name: t('common:tabs.Graphs') }).click();
  // The previous week is complete on whichever day this runs.
  await page.getByRole('button', { name: t('graphs:earlier') }).click();
  await expect(loadingChart).toHaveCount(0);
  await capture(page, 'graphs');

  await page.getByRole('radio', { name: t('graphs:intervals.month'), exact: true }).click();
  await expect(loadingChart).toHaveCount(0);
  await capture(page, 'graphs-month', { fullHeight: true });

  await page.context().setOffline(true);
  await page.getByRole('radio', { name: t('graphs:intervals.week'), exact: true }).click();
  await expect(page.getByText(t('errors:offline'))).toBeVisible();
  await capture(page, 'graphs-offline');
});

test('Graphs with no entries', async ({ couple, openApp, capture, t }) => {
  const page = await openApp(couple.mia);

  await page.getByRole('tab', { name: t('common:tabs.Graphs') }).click();
  await expect(page.getByText(t('graphs:empty'))).toBeVisible();
  await capture(page, 'graphs-empty');
});
