import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Account } from '../../app/src/api/generated/api.schemas';
import { callApi, logChore, saveChoreType } from '../support/api';
import { expect, test } from '../support/fixtures';
import { repositoryDirectory } from '../support/settings';
import { openSettingsRow } from '../support/settingsScreen';

test('acceptance 10: with the split off there is no Settle tab, and Graphs has data', async ({
  couple: { mia },
  openApp,
}) => {
  await logChore(mia, 'Laundry', { quantity: 2 });
  const page = await openApp(mia);
  await page.getByRole('tab', { name: 'Settings' }).click();

  await page.getByRole('switch', { name: 'Split the budget' }).click();

  await expect(page.getByRole('tab')).toHaveText(['Home', 'Chores', 'Graphs', 'Settings']);
  await page.getByRole('tab', { name: 'Graphs' }).click();
  await expect(page.getByRole('group', { name: /^Earned in this period: You ¥300/ })).toBeVisible();
});

test('itemised costs wait for the partner until they agree', async ({
  couple: { mia, ken },
  openApp,
}) => {
  const [miaPage, kenPage] = await Promise.all([openApp(mia), openApp(ken)]);
  await openSettingsRow(kenPage, /^Essential costs/);
  await openSettingsRow(miaPage, /^Essential costs/);
  await miaPage.getByRole('button', { name: /Your costs/ }).click();
  await miaPage.getByRole('button', { name: 'List it item by item' }).click();
  await miaPage.getByRole('textbox', { name: 'Item 1' }).fill('Commute');
  await miaPage.getByRole('textbox', { name: 'Amount 1' }).fill('20,000');
  await miaPage.getByRole('button', { name: 'Save' }).click();
  await expect(miaPage.getByText('Waiting for Ken to agree')).toBeVisible();

  await kenPage.getByRole('button', { name: 'Agree' }).click();

  await expect(
    kenPage.getByRole('button', { name: /Mia's costs.*Commute.*¥20,000/ }),
  ).toBeVisible();
  await expect(miaPage.getByText('Waiting for Ken to agree')).toBeHidden();
});

test('a saved schedule gives Home the dates that were previewed', async ({
  couple: { mia },
  openApp,
}) => {
  const page = await openApp(mia);
  await openSettingsRow(page, /^Schedule/);
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('textbox', { name: 'Days in a period' }).fill('45');
  const previewedDates = await page
    .locator('[aria-busy="false"]')
    .getByText(/\d.*–/)
    .first()
    .innerText();

  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByText(previewedDates)).toBeVisible();
});

test('Japanese survives a reload and reaches the server', async ({ couple: { mia }, openApp }) => {
  const page = await openApp(mia);
  await openSettingsRow(page, /^Language/);

  await page.getByRole('radio', { name: '日本語' }).click();

  await expect
    .poll(async () => (await callApi<Account>(mia, 'GET /account')).user.locale)
    .toBe('ja');
  await page.reload();
  await expect(page.getByRole('tab', { name: '設定' })).toBeVisible();
});

test('a picked photo is downscaled and appears for the partner', async ({
  couple: { mia, ken },
  openApp,
}) => {
  const [miaPage, kenPage] = await Promise.all([openApp(mia), openApp(ken)]);
  await kenPage.getByRole('tab', { name: 'Settings' }).click();
  const fileChooser = miaPage.waitForEvent('filechooser');
  await openSettingsRow(miaPage, 'Add your photo');

  await (await fileChooser).setFiles(path.join(repositoryDirectory, 'app/assets/icon.png'));

  await expect(miaPage.getByRole('button', { name: 'Change your photo' })).toBeVisible();
  await expect(kenPage.locator('img').last()).toHaveJSProperty('naturalWidth', 512);
});

test('the exported file keeps its byte order mark and Japanese names', async ({
  couple: { mia },
  openApp,
}) => {
  await saveChoreType(mia, { name: '皿洗い', unitValue: 100 });
  await logChore(mia, '皿洗い');
  const page = await openApp(mia);
  await openSettingsRow(page, 'Export my data');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: /Export chore entries/ }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/^\uFEFF.*皿洗い/s);
});
