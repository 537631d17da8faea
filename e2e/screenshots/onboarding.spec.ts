import type { Household } from '../../app/src/api/generated/api.schemas';
import { callApi, createHousehold, createUser, expireInvite } from '../support/api';
import { expect, test } from '../support/fixtures';

test('sign-in, account creation and password reset', async ({ openApp, capture, t }) => {
  const page = await openApp();
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const getField = (name: string) => page.getByRole('textbox', { name });

  await expect(getButton(t('auth:signIn.submit'))).toBeVisible();
  await capture(page, 'sign-in');

  await getButton(t('auth:signIn.createAccount')).click();
  await getButton(t('auth:createAccount.submit')).click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await capture(page, 'create-account-invalid');
  await getButton(t('common:back')).click();

  await getField(t('auth:fields.email')).fill('ana@example.com');
  await getField(t('auth:fields.password')).fill('wrong password');
  await getButton(t('auth:signIn.submit')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'sign-in-refused');

  await getButton(t('auth:signIn.forgot')).click();
  await expect(getButton(t('auth:forgotPassword.submit'))).toBeVisible();
  await capture(page, 'forgot-password');

  await getButton(t('auth:forgotPassword.submit')).click();
  await expect(getButton(t('auth:resetPassword.submit'))).toBeVisible();
  await capture(page, 'reset-password');
});

test('pairing', async ({ openApp, capture, t, language }) => {
  const page = await openApp(await createUser('Mia', language));
  const getButton = (name: string) => page.getByRole('button', { name });

  await expect(getButton(t('pairing:start.create'))).toBeVisible();
  await capture(page, 'pairing');

  await getButton(t('settings:currency.label')).click();
  await expect(page.getByRole('radio', { name: /EUR/ })).toBeVisible();
  await capture(page, 'currency-picker');
  await getButton(t('common:close')).click();

  await getButton(t('pairing:start.join')).click();
  await page.getByRole('textbox', { name: t('pairing:invite.code') }).fill('K7M4QX');
  await getButton(t('pairing:join.submit')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'join-refused');
  await getButton(t('common:back')).click();

  await getButton(t('pairing:start.create')).click();
  await expect(getButton(t('pairing:invite.copy'))).toBeVisible();
  await capture(page, 'invite');
});

test('a lone member', async ({ openApp, capture, t, language }) => {
  const [mia, ken] = await Promise.all([createUser('Mia', language), createUser('Ken', language)]);
  await expireInvite((await createHousehold(mia)).inviteCode ?? '');
  const page = await openApp(mia);
  const getButton = (name: string) => page.getByRole('button', { name });

  await page.getByRole('tab', { name: t('common:tabs.Settings') }).click();
  await expect(getButton(t('settings:joinInstead'))).toBeVisible();
  await capture(page, 'settings-lone');

  await getButton(t('settings:joinInstead')).click();
  await expect(getButton(t('account:export.entries'))).toBeVisible();
  await capture(page, 'join-instead', { fullHeight: true });
  await getButton(t('common:back')).click();

  await getButton(t('settings:inviteCode')).click();
  await expect(page.getByText(t('pairing:invite.expired'))).toBeVisible();
  await capture(page, 'invite-expired');

  const { inviteCode } = await callApi<Household>(mia, 'POST /households/invite');
  await callApi(ken, 'POST /households/join', { inviteCode });
  await expect(page.getByText(t('pairing:invite.joinedLabel', { name: 'Ken' }))).toBeVisible();
  await capture(page, 'invite-accepted');
});
