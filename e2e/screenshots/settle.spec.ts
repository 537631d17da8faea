import {
  callApi,
  createCouple,
  createHousehold,
  createUser,
  logChore,
  saveChoreType,
} from '../support/api';
import { expect, test } from '../support/fixtures';
import { arrangeWorkedExample, markAsPaid, settleCurrentPeriod } from '../support/settlements';

test('Settle and History of a household with a past', async ({
  demoCouple,
  openApp,
  capture,
  t,
}) => {
  const page = await openApp(demoCouple.mia, '/settle');
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  await expect(getButton(t('settle:confirm'))).toBeEnabled();
  await capture(page, 'settle', { fullHeight: true });

  await getButton(t('settle:explanation.action')).click();
  await capture(page, 'settle-explanation');
  await getButton(t('settle:explanation.close')).click();

  await page.getByRole('button', { name: `${t('settle:label')} · ` }).click();
  await capture(page, 'settle-periods');
  await getButton(t('close')).click();

  await getButton(t('settle:confirm')).click();
  await expect(getButton(t('done'))).toBeVisible();
  await capture(page, 'settlement-result');
  await getButton(t('done')).click();

  await getButton(t('settle:openHistory')).click();
  await expect(page.getByText(t('history:status.replaced'))).toBeVisible();
  await capture(page, 'history');

  await page.getByText(t('history:status.replaced')).click();
  await expect(page.getByText(t('history:notice.replaced'))).toBeVisible();
  await capture(page, 'settlement-replaced');
});

test('a skipped period', async ({ demoCouple, openApp, capture, t }) => {
  const page = await openApp(demoCouple.mia, '/settle');
  await page.getByRole('button', { name: t('settle:skip.action') }).click();
  await expect(page.getByRole('button', { name: t('undo') })).toBeVisible();

  await page.getByRole('button', { name: `${t('settle:label')} · ` }).click();
  await page.getByRole('radio', { name: t('settle:switcher.skipped') }).click();
  await expect(page.getByText(t('settle:skip.description'))).toBeVisible();
  await capture(page, 'settle-skipped');
});

test('a first settlement', async ({ couple, openApp, capture, t }) => {
  await arrangeWorkedExample(couple);
  const page = await openApp(couple.mia, '/settle');
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const ownIncome = page.getByLabel(t('settle:fields.in.self'));
  const partnerIncome = page.getByLabel(t('settle:fields.in.partner', { name: 'Ken' }));
  await expect(ownIncome).toBeVisible();
  await capture(page, 'settle-blank', { fullHeight: true });

  await ownIncome.fill('30万');
  await capture(page, 'settle-invalid');

  await ownIncome.fill('300000');
  await partnerIncome.fill('200000');
  await page.getByLabel(t('settle:fields.total')).fill('200000');
  await page.getByLabel(t('settle:fields.total')).blur();
  await capture(page, 'settle-current', { fullHeight: true });

  await getButton(t('settle:items.start')).click();
  await page.getByLabel(t('settle:items.name')).fill('Rent');
  await page.getByLabel(t('settle:items.amount'), { exact: true }).fill('200000');
  await page.getByRole('radio', { name: t('you') }).click();
  await capture(page, 'settle-item');
  await getButton(t('done')).click();

  await getButton(t('settle:confirm')).click();
  await capture(page, 'settle-early');

  await getButton(t('settle:early.confirm')).click();
  await expect(page.getByText(t('history:payment.title'))).toBeVisible();
  await capture(page, 'settlement-result-transfer', { fullHeight: true });

  await getButton(t('done')).click();
  await page.context().setOffline(true);
  await expect(page.getByText(t('sync:offline')).last()).toBeVisible();
  await capture(page, 'settle-offline', { fullHeight: true });
});

test('a correction', async ({ couple: { mia, ken }, openApp, capture, t }) => {
  await saveChoreType(ken, { name: 'Childcare', unitValue: 2_600 });
  await logChore(ken, 'Childcare', { quantity: 10 });
  const settlement = await settleCurrentPeriod(mia, { in1: 420_000, in2: 0 });
  await markAsPaid(mia, settlement);
  const page = await openApp(mia, `/settlements/${settlement.id}`);
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  await expect(getButton(t('history:reopen.ask'))).toBeVisible();
  await capture(page, 'settlement-detail', { fullHeight: true });

  await getButton(t('history:reopen.ask')).click();
  await capture(page, 'settlement-reopen-question');
  await getButton(t('cancel')).click();

  await callApi(ken, `POST /settlements/${settlement.id}/reopen-request`);
  await expect(getButton(t('history:reopen.approve'))).toBeVisible();
  await getButton(t('history:reopen.approve')).scrollIntoViewIfNeeded();
  await capture(page, 'settlement-reopen-request');

  await getButton(t('history:reopen.approve')).click();
  await page.getByLabel(t('settle:fields.pay.self')).fill('4000');
  await capture(page, 'settle-correction', { fullHeight: true });

  await getButton(t('settle:confirm')).click();
  await expect(getButton(t('done'))).toBeVisible();
  await capture(page, 'settlement-result-negative');
});

test('the longest names and largest amounts', async ({ language, openApp, capture, t }) => {
  const longName = language === 'ja' ? 'あ'.repeat(20) : 'Maximiliana-Wolfgang';
  const { mia, ken } = await createCouple(language, ['Mia', longName]);
  await saveChoreType(ken, { name: 'Childcare', unitValue: 100_000 });
  await logChore(ken, 'Childcare', { quantity: 10 });
  const budgetItems = [{ label: 'W'.repeat(30), amount: 100_000_000, paidBy: ken.userId }];
  const largestFigures = { total: 100_000_000, in1: 100_000_000, in2: 0, budgetItems };
  const { id } = await settleCurrentPeriod(mia, largestFigures);

  const page = await openApp(mia, '/settle');
  await expect(page.getByText(t('forms:items.add'))).toBeVisible();
  await capture(page, 'settle-limits', { fullHeight: true });

  await page.goto(`/settlements/${id}`);
  await expect(page.getByText(t('history:payment.title'))).toBeVisible();
  await capture(page, 'settlement-limits', { fullHeight: true });
});

test('a lone member', async ({ language, openApp, capture, t }) => {
  const mia = await createUser('Mia', language);
  await createHousehold(mia);
  const page = await openApp(mia, '/settle');
  await expect(page.getByText(t('settle:lone.description'))).toBeVisible();
  await capture(page, 'settle-lone');

  await page.getByRole('button', { name: t('settle:openHistory') }).click();
  await expect(page.getByText(t('history:empty.message'))).toBeVisible();
  await capture(page, 'history-empty');
});
