import path from 'node:path';

import type { Page } from '@playwright/test';

import { createCouple, logChore, saveSettings } from '../support/api';
import { expect, test, type Translate } from '../support/fixtures';
import { repositoryDirectory } from '../support/settings';

/** Opens Settings, and returns functions that find and press the topmost button with a name. */
async function openSettings(page: Page, t: Translate) {
  const getButton = (name: string) => page.getByRole('button', { name }).last();
  await page.getByRole('tab', { name: t('common:tabs.Settings') }).click();
  await expect(getButton(t('settings:schedule.label'))).toBeVisible();
  return { getButton, pressButton: (name: string) => getButton(name).click() };
}

test('settings and its sheets', async ({ openApp, capture, t, language }) => {
  const { mia } = await createCouple(language);
  const page = await openApp(mia);
  const { getButton, pressButton } = await openSettings(page, t);
  await capture(page, 'settings', { fullHeight: true });

  await pressButton(t('settings:currency.label'));
  await page.getByRole('radio', { name: /USD/ }).click();
  await expect(getButton(t('settings:currency.confirm'))).toBeVisible();
  await capture(page, 'settings-currency');
  await pressButton(t('common:cancel'));

  await pressButton(t('settings:timeZone.label'));
  await expect(
    page.getByRole('radio', { name: t('settings:timeZone.cities.Tokyo') }),
  ).toBeVisible();
  await capture(page, 'settings-time-zone');
  await pressButton(t('common:close'));

  await pressButton(t('settings:appearance.label'));
  await expect(page.getByRole('radio', { name: t('settings:appearance.dark') })).toBeVisible();
  await capture(page, 'settings-appearance');
  await pressButton(t('common:close'));

  await pressButton(t('settings:schedule.label'));
  await expect(page.getByText(t('settings:schedule.next'), { exact: true })).toBeVisible();
  await capture(page, 'schedule');

  await page.getByRole('radio', { name: t('settings:schedule.days') }).click();
  await expect(page.getByRole('textbox')).toBeVisible();
  await capture(page, 'schedule-days');

  await pressButton(t('common:back'));
  await expect(getButton(t('common:discard.confirm'))).toBeVisible();
  await capture(page, 'discard-changes');
});

test('essential costs with the longest name and the largest amount', async ({
  openApp,
  capture,
  t,
  language,
}) => {
  const { mia, ken } = await createCouple(language, ['Mia', 'Maximilian Alexander']);
  const items = [
    { label: language === 'ja' ? '通勤定期' : 'Commuter pass', amount: 14_200 },
    { label: language === 'ja' ? '奨学金の返済' : 'Student loan', amount: 18_000 },
  ];
  await saveSettings(mia, {
    essentialCosts: [{ userId: mia.userId, monthlyAmount: 32_200, items }],
  });
  await saveSettings(ken, {
    essentialCosts: [{ userId: ken.userId, monthlyAmount: 100_000_000, items: [] }],
  });
  const page = await openApp(mia);
  const { getButton, pressButton } = await openSettings(page, t);
  await capture(page, 'settings-long-names');

  await pressButton(t('settings:costs.label'));
  await expect(getButton(t('agreements:agree'))).toBeVisible();
  await capture(page, 'essential-costs', { fullHeight: true });

  await pressButton(t('settings:costs.ownCosts'));
  await pressButton(t('forms:items.add'));
  await pressButton(t('common:save'));
  await expect(page.getByRole('alert')).toHaveCount(2);
  await capture(page, 'essential-cost-editor', { fullHeight: true });
});

test('account screens', async ({ openApp, capture, t, language }) => {
  const { mia } = await createCouple(language);
  await logChore(mia, language === 'ja' ? '料理' : 'Cooking', { quantity: 2 });
  const page = await openApp(mia);
  const { getButton, pressButton } = await openSettings(page, t);

  const screens = [
    ['display-name', 'settings:name.label', 'common:save'],
    ['change-email', 'account:email.label', 'account:email.submit'],
    ['change-password', 'account:password.label', 'common:showPassword'],
    ['export', 'account:export.label', 'account:export.entries'],
    ['leave-household', 'account:leave.label', 'account:export.entries'],
    ['delete-account', 'account:delete.label', 'account:delete.submit'],
  ] as const;
  for (const [name, rowKey, expectedButtonKey] of screens) {
    await pressButton(t(rowKey));
    await expect(getButton(t(expectedButtonKey))).toBeVisible();
    await capture(page, name, { fullHeight: true });
    await pressButton(t('common:back'));
  }

  await pressButton(t('account:signOut.label'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'sign-out');
});

test('a photo, and settings without a connection', async ({ openApp, capture, t, language }) => {
  const { mia } = await createCouple(language);
  const page = await openApp(mia);
  const { getButton, pressButton } = await openSettings(page, t);

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(t('settings:photo.add'));
  await (await fileChooser).setFiles(path.join(repositoryDirectory, 'app/assets/icon-dark.png'));
  await pressButton(t('settings:photo.change'));
  await expect(getButton(t('settings:photo.remove'))).toBeVisible();
  await expect(page.getByText(t('settings:photo.saved'))).toBeHidden();
  await capture(page, 'settings-photo');
  await pressButton(t('common:close'));

  await page.context().setOffline(true);
  await pressButton(t('account:leave.label'));
  await expect(getButton(t('common:retry'))).toBeVisible();
  await capture(page, 'leave-household-offline');
});
