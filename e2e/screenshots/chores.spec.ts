import type { ChoreTypeList } from '../../app/src/api/generated/api.schemas';
import {
  callApi,
  createCouple,
  findChoreType,
  logChore,
  saveChoreType,
  saveSettings,
} from '../support/api';
import { expect, test } from '../support/fixtures';

test('Chores, the editor and Activity', async ({ demoCouple, openApp, capture, t }) => {
  const page = await openApp(demoCouple.mia);
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });

  await page.getByRole('tab', { name: t('common:tabs.Chores') }).click();
  await expect(getButton(t('agreements:agree'))).toBeVisible();
  await capture(page, 'chores');

  await page.getByTestId('chore-row').first().getByRole('button').click();
  await expect(getButton(t('common:save'))).toBeVisible();
  await capture(page, 'chore-editor', { fullHeight: true });

  await getButton(t('chores:archive.action')).click();
  await expect(page.getByText(t('chores:archive.message'))).toBeVisible();
  await capture(page, 'chore-archive');

  await getButton(t('common:cancel')).click();
  await getButton(t('common:back')).click();
  await page.getByText(t('chores:activityDescription')).click();
  await expect(page.getByTestId('activity-list').getByText(/→/).first()).toBeVisible();
  await capture(page, 'activity');
});

test('adding a chore', async ({ couple, openApp, capture, t }) => {
  const page = await openApp(couple.mia);

  await page.getByRole('tab', { name: t('common:tabs.Chores') }).click();
  await page.getByRole('button', { name: t('chores:add') }).click();
  await page.getByRole('radio', { name: t('chores:templates.groceries.name') }).click();
  await capture(page, 'chore-new');

  await page.getByRole('button', { name: t('chores:editor.icon') }).click();
  await page.getByRole('radio', { name: t('chores:icons.bath') }).waitFor();
  await capture(page, 'chore-icons');

  await page.getByRole('radio', { name: t('chores:icons.bath') }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByLabel(t('chores:editor.name')).fill('');
  await page.getByLabel(t('chores:editor.interval')).fill('0');
  await page.getByRole('button', { name: t('chores:editor.create') }).click();
  await expect(page.getByText(t('chores:editor.nameRequired'))).toBeVisible();
  await capture(page, 'chore-invalid');
});

test('Chores with an empty list', async ({ couple, openApp, capture, t }) => {
  const { items } = await callApi<ChoreTypeList>(couple.mia, 'GET /chore-types');
  await Promise.all(items.map(({ id }) => callApi(couple.mia, `DELETE /chore-types/${id}`)));

  const page = await openApp(couple.mia, '/chores');

  await expect(page.getByText(t('chores:empty'))).toBeVisible();
  await capture(page, 'chores-empty');
});

test('Chores and Graphs with the longest text', async ({ language, openApp, capture, t }) => {
  const { mia, ken } = await createCouple(language, [
    'Maximiliana Wolkenau',
    'Konstantinos Papadak',
  ]);
  const longChore = { name: 'Weekly deep clean of bathrooms', unitValue: 100_000 };
  await saveChoreType(ken, { ...longChore, note: 'Tiles, mirror, drains and the shower screen.' });
  await saveChoreType(mia, { name: 'Plants', unitValue: 50, intervalDays: 3 });
  await saveChoreType(mia, { name: 'Snow', unitValue: 500, icon: 'snowflake', active: false });
  await saveSettings(ken, {
    essentialCosts: [{ userId: ken.userId, monthlyAmount: 100_000_000, items: [] }],
  });
  await logChore(ken, longChore.name, { quantity: 10 });
  const { id } = await findChoreType(mia, 'Plants');
  await logChore(mia, 'Plants');
  await callApi(mia, `DELETE /chore-types/${id}`);
  const page = await openApp(mia);

  await page.getByRole('tab', { name: t('common:tabs.Chores') }).click();
  await page.getByRole('button', { name: t('chores:archived.heading', { total: 1 }) }).click();
  await expect(page.getByRole('button', { name: t('agreements:next') })).toBeVisible();
  await capture(page, 'chores-long', { fullHeight: true });

  await page.getByRole('tab', { name: t('common:tabs.Graphs') }).click();
  await expect(page.getByRole('img', { name: /11/ })).toBeVisible();
  await capture(page, 'graphs-long', { fullHeight: true });
});
