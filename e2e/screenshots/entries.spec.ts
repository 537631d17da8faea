import type { Page } from '@playwright/test';

import type { ChoreTypeList, EntryList, PeriodList } from '../../app/src/api/generated/api.schemas';
import {
  callApi,
  createCouple,
  createHousehold,
  createUser,
  logChore,
  saveChoreType,
  type TestUser,
} from '../support/api';
import { expect, test } from '../support/fixtures';
import { settleCurrentPeriod } from '../support/settlements';

async function getFirstChoreName(user: TestUser): Promise<string> {
  return (await callApi<ChoreTypeList>(user, 'GET /chore-types')).items[0]?.name ?? '';
}

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).click();
}

test('Home, Log chore and All entries', async ({ demoCouple, openApp, capture, t }) => {
  const page = await openApp(demoCouple.mia);
  await expect(page.getByText(t('home:duePeriod.title'))).toBeVisible();
  await capture(page, 'home');

  await pressButton(page, t('home:logChore'));
  await page.getByRole('radio').nth(1).click();
  await capture(page, 'log-chore');
  await pressButton(page, t('close'));

  await pressButton(page, t('home:allEntries'));
  await expect(page.getByRole('heading', { name: /20\d\d/ }).first()).toBeVisible();
  await capture(page, 'all-entries');
});

test('Home of a lone member', async ({ language, openApp, capture, t }) => {
  const user = await createUser(language === 'ja' ? 'みお' : 'Mia', language);
  await createHousehold(user);
  const page = await openApp(user);
  await expect(page.getByText(t('home:invite'))).toBeVisible();
  await capture(page, 'home-empty');
});

test('Home offline, and after a refusal', async ({ couple, openApp, capture, t }) => {
  const chore = await getFirstChoreName(couple.mia);
  await logChore(couple.ken, chore, { quantity: 3 });
  const page = await openApp(couple.mia);
  const pill = page.getByRole('button', { name: t('home:quickLog', { chore }), exact: true });
  await expect(pill).toBeVisible();
  await page.context().setOffline(true);
  await pill.click();
  await expect(page.getByText(t('sync:pending'), { exact: true })).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await capture(page, 'home-offline');

  await settleCurrentPeriod(couple.ken);
  await page.context().setOffline(false);
  await expect(page.getByText(t('sync:notice.logNow'))).toBeVisible();
  await capture(page, 'home-notice');
});

test('the longest names and the largest amounts', async ({ language, openApp, capture, t }) => {
  const { mia, ken } = await createCouple(language, [
    'Alexandria-Josephine',
    'Maximilian Alexander',
  ]);
  const name = 'Cleaning behind the big fridge';
  await saveChoreType(mia, { name, unitValue: 100_000 });
  await logChore(mia, name, { quantity: 10 });
  await logChore(ken, name, { quantity: 9 });
  const page = await openApp(mia);
  await expect(page.getByText(`${name} ×10`)).toBeVisible();
  await capture(page, 'home-long-names');

  await pressButton(page, t('home:logChore'));
  await page.getByRole('radio', { name }).click();
  await pressButton(page, t('entries:form.when'));
  await page.getByLabel(t('entries:form.dateTime')).fill('2020-01-01T12:00');
  await capture(page, 'log-chore-error');
});

test('Entry detail', async ({ demoCouple: { mia, ken }, openApp, capture, t }) => {
  const chore = await getFirstChoreName(mia);
  const ownEntry = await logChore(mia, chore, { quantity: 2 });
  const partnerEntry = await logChore(ken, chore);
  await callApi(ken, `POST /entries/${ownEntry.id}/thanks`);
  const periods = await callApi<PeriodList>(mia, 'GET /periods');
  const settledPeriod = periods.items.find(({ state }) => state === 'settled');
  const query = `periodId=${settledPeriod?.id}&userId=${mia.userId}`;
  const [settledEntry] = (await callApi<EntryList>(mia, `GET /entries?${query}`)).items;

  const page = await openApp(mia, `/entries/${ownEntry.id}`);
  await expect(page.getByText(t('entries:detail.delete'))).toBeVisible();
  await capture(page, 'entry-own');

  await callApi(mia, `DELETE /entries/${ownEntry.id}?updatedAt=${new Date().toISOString()}`);
  await expect(page.getByText(t('entries:detail.wasDeleted'))).toBeVisible();
  await capture(page, 'entry-deleted');

  await page.goto(`/entries/${partnerEntry.id}`);
  await expect(page.getByText(t('entries:detail.earned', { name: ken.displayName }))).toBeVisible();
  await capture(page, 'entry-partner');

  await page.goto(`/entries/${settledEntry?.id}`);
  await expect(page.getByText(t('entries:detail.settled'))).toBeVisible();
  await capture(page, 'entry-settled');
});
