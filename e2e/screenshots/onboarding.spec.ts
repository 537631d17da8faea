import type { Household } from '../../app/src/api/generated/api.schemas';
import { callApi, createHousehold, createUser, expireInvite } from '../support/api';
import { expect, test } from '../support/fixtures';

test('sign-in, account creation and password reset', async ({ openApp, capture, t }) => {
  const page = await openApp();
  const getButton = (key: string) => page.getByRole('button', { name: t(key), exact: true });
  const getField = (key: string) => page.getByRole('textbox', { name: t(key) });

  await expect(getButton('auth:signIn.submit')).toBeVisible();
  await capture(page, 'sign-in');

  await getButton('auth:signIn.createAccount').click();
  await getButton('auth:createAccount.submit').click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await capture(page, 'create-account-invalid');
  await getButton('common:back').click();

  await getField('auth:fields.email').fill('ana@example.com');
  await getField('auth:fields.password').fill('wrong password');
  await getButton('auth:signIn.submit').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'sign-in-refused');

  await getButton('auth:signIn.forgot').click();
  await expect(getButton('auth:forgotPassword.submit')).toBeVisible();
  await capture(page, 'forgot-password');

  await getButton('auth:forgotPassword.submit').click();
  await expect(getButton('auth:resetPassword.submit')).toBeVisible();
  await capture(page, 'reset-password');
});

test('pairing', async ({ openApp, capture, t, language }) => {
  const page = await openApp(await createUser('Mia', language));
  const getButton = (key: string) => page.getByRole('button', { name: t(key) });

  await expect(getButton('pairing:start.create')).toBeVisible();
  await capture(page, 'pairing');

  await getButton('settings:currency.label').click();
  await expect(page.getByRole('radio', { name: /EUR/ })).toBeVisible();
  await capture(page, 'currency-picker');
  await getButton('common:close').click();

  await getButton('pairing:start.join').click();
  await page.getByRole('textbox', { name: t('pairing:invite.code') }).fill('K7M4QX');
  await getButton('pairing:join.submit').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'join-refused');
  await getButton('common:back').click();

  await getButton('pairing:start.create').click();
  await expect(getButton('pairing:invite.copy')).toBeVisible();
  await capture(page, 'invite');
});

test('a lone member', async ({ openApp, capture, t, language }) => {
  const [mia, ken] = await Promise.all([createUser('Mia', language), createUser('Ken', language)]);
  await expireInvite((await createHousehold(mia)).inviteCode ?? '');
  const page = await openApp(mia);
  const getButton = (key: string) => page.getByRole('button', { name: t(key) });

  await page.getByRole('tab', { name: t('common:tabs.Settings') }).click();
  await expect(getButton('settings:joinInstead')).toBeVisible();
  await capture(page, 'settings-lone');

  await getButton('settings:joinInstead').click();
  await expect(getButton('account:export.entries')).toBeVisible();
  await capture(page, 'join-instead', { fullHeight: true });
  await getButton('common:back').click();

  await getButton('settings:inviteCode').click();
  await expect(page.getByText(t('pairing:invite.expired'))).toBeVisible();
  await capture(page, 'invite-expired');

  const { inviteCode } = await callApi<Household>(mia, 'POST /households/invite');
  await callApi(ken, 'POST /households/join', { inviteCode });
  await expect(page.getByText(t('pairing:invite.joinedLabel', { name: 'Ken' }))).toBeVisible();
  await capture(page, 'invite-accepted');
});
