import type { Page } from '@playwright/test';

import { createHousehold, createUser, logChore, saveChoreType } from '../support/api';
import { expect, test } from '../support/fixtures';
import { arrangeWorkedExample, blockLiveEvents, settleCurrentPeriod } from '../support/settlements';

async function fillFigures(
  page: Page,
  ownIncome = '300,000',
  partnerIncome = '200,000',
  total = '200,000',
) {
  await page.getByLabel('Your take-home').fill(ownIncome);
  await page.getByLabel("Ken's take-home").fill(partnerIncome);
  await page.getByRole('textbox', { name: 'Household budget' }).fill(total);
}

async function confirmEarly(page: Page) {
  await page.getByRole('button', { name: 'Confirm' }).click();
  await page.getByRole('button', { name: 'Settle now' }).click();
}

async function addBudgetItem(page: Page, name: string, amount: string, payer: string) {
  await page.getByRole('button', { name: /^Add (items|an item)$/ }).click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Amount', { exact: true }).fill(amount);
  await page.getByRole('radio', { name: payer }).click();
  await page.getByRole('button', { name: 'Done' }).click();
}

test('acceptance 6: the split is previewed, confirmed and seen by both', async ({
  couple,
  openApp,
}) => {
  await arrangeWorkedExample(couple);
  const miaPage = await openApp(couple.mia, '/settle');
  const kenPage = await openApp(couple.ken, '/settlements');

  await fillFigures(miaPage);

  await expect(miaPage.getByLabel('You pay ¥118,000')).toBeVisible();
  await expect(miaPage.getByLabel('Ken pays ¥82,000')).toBeVisible();
  await expect(miaPage.getByLabel(/^By income.*You ¥120,000, Ken ¥80,000/)).toBeVisible();
  await expect(miaPage.getByLabel(/^Essential costs.*You −¥5,000, Ken \+¥5,000/)).toBeVisible();
  await expect(miaPage.getByLabel(/^Chores.*You \+¥3,000, Ken −¥3,000/)).toBeVisible();

  await confirmEarly(miaPage);

  await expect(miaPage.getByRole('heading', { name: /even\./ })).toBeVisible();
  await kenPage.getByRole('button', { name: 'You pay ¥82,000 Mia pays ¥118,000' }).click();
  await expect(kenPage.getByLabel('You pay ¥82,000')).toBeVisible();
});

test('acceptance 7: a negative share reads as "receives"', async ({ couple, openApp }) => {
  await saveChoreType(couple.ken, { name: 'Childcare', unitValue: 4_000 });
  await logChore(couple.ken, 'Childcare', { quantity: 10 });
  const page = await openApp(couple.mia, '/settle');

  await fillFigures(page, '400000', '0', '200000');

  await expect(page.getByLabel('You pay ¥220,000')).toBeVisible();
  await expect(page.getByLabel('Ken receives ¥20,000')).toBeVisible();
  await expect(page.getByText('the household budget pays Ken ¥20,000')).toBeVisible();
});

test('acceptance 11: two zero incomes block Confirm', async ({ couple, openApp }) => {
  const page = await openApp(couple.mia, '/settle');

  await fillFigures(page, '0', '0');

  await expect(page.getByText('Enter at least one income.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('a lone member is asked to invite their partner', async ({ openApp }) => {
  const mia = await createUser('Mia');
  await createHousehold(mia);

  const page = await openApp(mia, '/settle');

  await expect(page.getByText('Invite your partner.')).toBeVisible();
});

test('a chore that the screen missed brings the new figures for another look', async ({
  couple,
  openApp,
}) => {
  const page = await openApp(couple.mia, '/settle', blockLiveEvents);
  await fillFigures(page);
  await logChore(couple.ken, 'Cooking');

  await confirmEarly(page);

  await expect(page.getByText('The figures have just changed.')).toBeVisible();
  await expect(page.getByLabel('You pay ¥120,150')).toBeVisible();
});

test("the second confirmation shows the first one's result", async ({ couple, openApp }) => {
  const page = await openApp(couple.mia, '/settle', blockLiveEvents);
  await fillFigures(page);
  await settleCurrentPeriod(couple.ken, { total: 100_000 });

  await confirmEarly(page);

  await expect(page.getByText('Ken confirmed first, so their figures were used.')).toBeVisible();
  await expect(page.getByRole('group', { name: 'You pay ¥60,000' })).toBeVisible();
});

test('budget items that the partners paid end in one transfer', async ({ couple, openApp }) => {
  await arrangeWorkedExample(couple);
  const miaPage = await openApp(couple.mia, '/settle');
  await fillFigures(miaPage, '300000', '200000', '');
  await addBudgetItem(miaPage, 'Rent', '150,000', 'You');
  await addBudgetItem(miaPage, 'Groceries', '50,000', 'Ken');

  await confirmEarly(miaPage);

  await expect(miaPage.getByText('Ken sends you')).toBeVisible();
  await expect(miaPage.getByText('¥32,000')).toBeVisible();
  const kenPage = await openApp(couple.ken, '/settlements');
  await kenPage.getByRole('button', { name: 'You pay ¥82,000' }).click();
  await expect(kenPage.getByText('You send Mia')).toBeVisible();
  await expect(kenPage.getByText('¥32,000')).toBeVisible();
});

test('each partner reads the explanation from their own side', async ({ couple, openApp }) => {
  await arrangeWorkedExample(couple);
  const miaPage = await openApp(couple.mia, '/settle');
  const kenPage = await openApp(couple.ken, '/settle');

  await miaPage.getByRole('button', { name: 'How this works' }).click();
  await kenPage.getByRole('button', { name: 'How this works' }).click();

  await expect(miaPage.getByText("¥3,000, moves from Ken's share to yours")).toBeVisible();
  await expect(kenPage.getByText("¥3,000, moves from your share to Mia's")).toBeVisible();
  await expect(kenPage.getByText('Do a ¥300 chore and you pay ¥150 less')).toBeVisible();
});
