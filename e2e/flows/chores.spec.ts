import type { Page } from '@playwright/test';

import { logChore, saveChoreType } from '../support/api';
import { dragChoreRow, getChoreRow } from '../support/choreList';
import { expect, test } from '../support/fixtures';

async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

async function openEditor(page: Page, choreName: string) {
  await openTab(page, 'Chores');
  await getChoreRow(page, choreName).getByRole('button').click();
}

async function saveValue(page: Page, value: string) {
  await page.getByLabel('Value each time').fill(value);
  await page.getByRole('button', { name: 'Save' }).click();
}

test('acceptance 5: an entry keeps the value that it was logged at', async ({
  couple,
  openApp,
}) => {
  await logChore(couple.mia, 'Dishes');
  const page = await openApp(couple.mia);

  await openEditor(page, 'Dishes');
  await saveValue(page, '200');
  await expect(getChoreRow(page, 'Dishes')).toContainText('¥200');
  await openTab(page, 'Home');

  await expect(page.getByRole('group', { name: 'You ¥100' })).toBeVisible();
  await page.getByRole('button', { name: 'Log Dishes' }).click();
  await expect(page.getByRole('group', { name: 'You ¥300' })).toBeVisible();
});

test('a dragged order persists for both partners', async ({ couple, openApp }) => {
  const expectedOrder = [/^Laundry/, /^Cleaning/, /^Dishes/, /^Cooking/, /^Trash/];
  const [miaPage, kenPage] = await Promise.all([openApp(couple.mia), openApp(couple.ken)]);
  await Promise.all([openTab(miaPage, 'Chores'), openTab(kenPage, 'Chores')]);
  await expect(kenPage.getByTestId('chore-row')).toHaveCount(5);

  await dragChoreRow(getChoreRow(miaPage, 'Dishes'), getChoreRow(miaPage, 'Cleaning'));

  await expect(kenPage.getByTestId('chore-row')).toHaveText(expectedOrder);
  await miaPage.reload();
  await expect(miaPage.getByTestId('chore-row')).toHaveText(expectedOrder);
});

test('two partners editing different chores lose nothing', async ({ couple, openApp }) => {
  const pages = await Promise.all([openApp(couple.mia), openApp(couple.ken)]);
  const [miaPage, kenPage] = pages;
  await Promise.all([openEditor(miaPage, 'Dishes'), openEditor(kenPage, 'Trash')]);

  await Promise.all([saveValue(miaPage, '120'), saveValue(kenPage, '0')]);

  for (const page of pages) {
    await expect(getChoreRow(page, 'Dishes')).toContainText('¥120');
    await expect(getChoreRow(page, 'Trash')).toContainText('¥0');
  }
});

test('a name of 30 emoji passes on the phone and on the server', async ({ couple, openApp }) => {
  const name = '🧹'.repeat(30);
  const page = await openApp(couple.mia);
  await openTab(page, 'Chores');

  await page.getByRole('button', { name: 'Add a chore' }).click();
  await page.getByRole('radio', { name: 'Groceries' }).click();
  await page.getByLabel('Name').fill(name);
  await page.getByRole('button', { name: 'Add chore' }).click();

  await expect(getChoreRow(page, name)).toContainText('¥250');
});

test('a logged chore is archived and can be restored', async ({ couple, openApp }) => {
  await logChore(couple.ken, 'Trash');
  const page = await openApp(couple.mia);

  await openEditor(page, 'Trash');
  await page.getByRole('button', { name: 'Archive chore' }).click();
  await page.getByRole('button', { name: 'Archive', exact: true }).click();
  await page.getByRole('button', { name: 'Archived · 1' }).click();
  await page.getByRole('button', { name: 'Restore Trash' }).click();

  await expect(getChoreRow(page, 'Trash')).toContainText('Done today');
});

test('a due chore leads the pills until either partner does it', async ({ couple, openApp }) => {
  await saveChoreType(couple.mia, { name: 'Plants', unitValue: 50, intervalDays: 3 });
  const [miaPage, kenPage] = await Promise.all([openApp(couple.mia), openApp(couple.ken)]);
  await openTab(miaPage, 'Chores');
  await expect(getChoreRow(miaPage, 'Plants')).toContainText('Due');

  const firstPill = kenPage.getByRole('button', { name: /^Log (?!chore)/ }).first();
  await expect(firstPill).toHaveAccessibleName('Log Plants, due');
  await firstPill.click();

  await expect(getChoreRow(miaPage, 'Plants')).toContainText('Done today');
});

test('a change waits until the partner agrees to it', async ({ couple, openApp }) => {
  const [miaPage, kenPage] = await Promise.all([openApp(couple.mia), openApp(couple.ken)]);
  await openTab(miaPage, 'Chores');

  await openEditor(kenPage, 'Cooking');
  await saveValue(kenPage, '350');
  await expect(getChoreRow(kenPage, 'Cooking')).toContainText('Waiting for Mia to agree');
  await expect(miaPage.getByRole('heading', { name: 'Cooking, ¥300 → ¥350' })).toBeVisible();
  await miaPage.getByRole('button', { name: 'Agree' }).click();

  await expect(getChoreRow(kenPage, 'Cooking')).not.toContainText('Waiting');
});

test('"Change it" sends a counter-proposal back', async ({ couple, openApp }) => {
  await saveChoreType(couple.ken, { name: 'Windows', unitValue: 900 });
  const [miaPage, kenPage] = await Promise.all([openApp(couple.mia), openApp(couple.ken)]);
  await Promise.all([openTab(miaPage, 'Chores'), openTab(kenPage, 'Chores')]);

  await miaPage.getByRole('button', { name: 'Change it' }).click();
  await saveValue(miaPage, '400');

  await expect(getChoreRow(miaPage, 'Windows')).toContainText('Waiting for Ken to agree');
  await expect(kenPage.getByRole('heading', { name: /^Windows, .*¥400$/ })).toBeVisible();
});
