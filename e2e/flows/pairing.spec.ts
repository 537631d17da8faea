import type { Page } from '@playwright/test';

import type { Account } from '../../app/src/api/generated/api.schemas';
import { callApi, createHousehold, createUser, expireInvite, generateEmail } from '../support/api';
import { expect, test } from '../support/fixtures';

async function submitInviteCode(page: Page, inviteCode: string) {
  await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
  await page.getByRole('button', { name: 'Join household' }).click();
}

async function createInviter() {
  const mia = await createUser('Mia');
  const { inviteCode } = await createHousehold(mia);
  return { mia, inviteCode: inviteCode ?? '' };
}

test('acceptance 1: a new household has five sample chores and a code for 24 h', async ({
  openApp,
}) => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Mia');
  await page.getByRole('textbox', { name: 'Email' }).fill(generateEmail());
  await page.getByRole('textbox', { name: 'Password' }).fill('correct horse battery');
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('button', { name: /^Currency/ }).click();
  await page.getByRole('radio', { name: /JPY/ }).click();

  await page.getByRole('button', { name: 'Create a household' }).click();

  await expect(page.getByText(/^[A-Z2-9]{6}$/)).toBeVisible();
  await expect(page.getByText(/^Valid for 24 h, until tomorrow at/)).toBeVisible();
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await page.getByRole('tab', { name: 'Chores' }).click();
  await expect(page.getByRole('button', { name: /¥\d+/ })).toHaveText([
    /Dishes.*¥100/,
    /Laundry.*¥150/,
    /Cleaning.*¥200/,
    /Cooking.*¥300/,
    /Trash.*¥50/,
  ]);
});

test('acceptance 2: the copied code pairs both users and is cleared', async ({ openApp }) => {
  const { mia } = await createInviter();
  const miaPage = await openApp(mia);
  await miaPage.getByRole('button', { name: 'Invite your partner' }).click();
  await miaPage.getByRole('button', { name: 'Copy' }).click();
  await expect(miaPage.getByText('Code copied.')).toBeVisible();
  const inviteCode = await miaPage.evaluate(() => navigator.clipboard.readText());
  const kenPage = await openApp(await createUser('Ken'));
  await kenPage.getByRole('button', { name: 'I have a code' }).click();

  await submitInviteCode(kenPage, inviteCode);

  await kenPage.getByRole('tab', { name: 'Settings' }).click();
  await expect(kenPage.getByRole('heading', { name: 'Ken & Mia' })).toBeVisible();
  await expect(miaPage.getByText('Ken has joined')).toBeVisible();
  expect((await callApi<Account>(mia, 'GET /account')).household?.inviteCode).toBeNull();
});

test('acceptance 3: an expired code is refused', async ({ openApp }) => {
  const { inviteCode } = await createInviter();
  await expireInvite(inviteCode);
  const ken = await createUser('Ken');
  const page = await openApp(ken);
  await page.getByRole('button', { name: 'I have a code' }).click();

  await submitInviteCode(page, inviteCode);

  await expect(page.getByRole('alert')).toContainText('Code expired');
  expect((await callApi<Account>(ken, 'GET /account')).household).toBeNull();
});

test('an invite link fills in the code, with Pairing behind it', async ({ openApp }) => {
  const page = await openApp(await createUser('Ken'));

  await page.goto('/join/K7M4QX');

  await expect(page.getByRole('textbox', { name: 'Invite code' })).toHaveValue('K7M4QX');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Create a household' })).toBeVisible();
});

test("a lone member joins their partner's household instead", async ({ openApp }) => {
  const { inviteCode } = await createInviter();
  const ken = await createUser('Ken');
  await createHousehold(ken);
  const page = await openApp(ken);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Join my partner instead' }).click();
  await submitInviteCode(page, inviteCode.toLowerCase());

  await page.getByRole('button', { name: 'Delete and join' }).click();

  await expect(page.getByRole('group', { name: 'Mia ¥0' })).toBeVisible();
});
