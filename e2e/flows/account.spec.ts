import { listMails, logChore } from '../support/api';
import { expect, test } from '../support/fixtures';
import { openSettingsRow } from '../support/settingsScreen';

test('a forgotten password is reset with the mailed code', async ({ couple: { mia }, openApp }) => {
  const page = await openApp();
  await page.getByRole('textbox', { name: 'Email' }).fill(mia.email);
  await page.getByRole('button', { name: /Forgot it/ }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect.poll(() => listMails(mia.email)).toHaveLength(1);
  const [mail] = await listMails(mia.email);
  const resetCode = mail?.body.match(/\b\d{6}\b/)?.[0] ?? '';

  await page.getByRole('textbox', { name: 'Code from the email' }).fill(resetCode);
  await page.getByRole('textbox', { name: 'New password' }).fill('a brand new password');
  await page.getByRole('button', { name: 'Set password and sign in' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a changed email and password sign in after signing out', async ({
  couple: { mia },
  openApp,
}) => {
  const newEmail = `new.${mia.email}`;
  const newPassword = 'a brand new password';
  const page = await openApp(mia);
  await openSettingsRow(page, /^Email/);
  await page.getByRole('textbox', { name: 'New email' }).fill(newEmail);
  await page.getByRole('textbox', { name: 'Current password' }).fill(mia.password);
  await page.getByRole('button', { name: 'Change email' }).click();
  await openSettingsRow(page, 'Change password');
  await page.getByRole('textbox', { name: 'Current password' }).fill(mia.password);
  await page.getByRole('textbox', { name: 'New password' }).fill(newPassword);
  await page.getByRole('button', { name: 'Change password' }).click();
  await openSettingsRow(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await page.getByRole('textbox', { name: 'Email' }).fill(newEmail);
  await page.getByRole('textbox', { name: 'Password' }).fill(newPassword);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByRole('tablist')).toBeVisible();
});

test('leaving warns of unsettled earnings and leaves the history behind', async ({
  couple: { mia, ken },
  openApp,
}) => {
  await logChore(ken, 'Cooking', { quantity: 2 });
  const kenPage = await openApp(ken);
  await openSettingsRow(kenPage, 'Leave household');
  await expect(kenPage.getByText(/¥600 of chores that aren't settled/)).toBeVisible();

  await kenPage.getByRole('button', { name: 'Leave household' }).click();
  await kenPage.getByRole('button', { name: 'Leave', exact: true }).click();

  await expect(kenPage.getByRole('button', { name: 'Create a household' })).toBeVisible();
  const miaPage = await openApp(mia);
  await expect(miaPage.getByRole('button', { name: /Cooking ×2.*Ken/ })).toBeVisible();
});

test('a deleted account reads as "Former partner"', async ({ couple: { mia, ken }, openApp }) => {
  await logChore(ken, 'Cooking');
  const kenPage = await openApp(ken);
  await openSettingsRow(kenPage, 'Delete account');
  await kenPage.getByRole('textbox', { name: 'Password' }).fill(ken.password);

  await kenPage.getByRole('button', { name: 'Delete my account' }).click();

  await expect(kenPage.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  const miaPage = await openApp(mia);
  await expect(miaPage.getByRole('button', { name: /Cooking.*Former partner/ })).toBeVisible();
});
