import { expect, test } from '../support/fixtures';
import { arrangeWorkedExample, markAsPaid, settleCurrentPeriod } from '../support/settlements';

test.beforeEach(({ couple }) => arrangeWorkedExample(couple));

test("a payment shows in the partner's History", async ({ couple, openApp }) => {
  const { id } = await settleCurrentPeriod(couple.mia);
  const miaPage = await openApp(couple.mia, `/settlements/${id}`);
  const kenPage = await openApp(couple.ken, '/settlements');

  await miaPage.getByRole('switch', { name: "I've paid my part" }).click();

  await expect(kenPage.getByText('Partner paid')).toBeVisible();
});

test('a settlement is shared as plain text', async ({ couple, openApp }) => {
  const { id } = await settleCurrentPeriod(couple.mia);
  const page = await openApp(couple.ken, `/settlements/${id}`);

  await page.getByRole('button', { name: 'Share' }).click();

  // The preview's share sheet writes to the clipboard.
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Ken pays ¥82,000[^]*Mia pays ¥118,000/);
});

test('a correction replaces the result and shows the difference from what was paid', async ({
  couple,
  openApp,
}) => {
  const settlement = await settleCurrentPeriod(couple.mia);
  await markAsPaid(couple.ken, settlement);
  const miaPage = await openApp(couple.mia, `/settlements/${settlement.id}`);
  const kenPage = await openApp(couple.ken, '/settle');

  await miaPage.getByRole('button', { name: 'Ask to reopen' }).click();
  await miaPage.getByRole('button', { name: 'Send the request' }).click();
  await kenPage.getByRole('button', { name: 'Reopen', exact: true }).click();
  await kenPage.getByLabel('Your essentials').fill('14,000');
  await kenPage.getByRole('button', { name: 'Confirm' }).click();

  await expect(kenPage.getByText('You get back')).toBeVisible();
  await expect(kenPage.getByText('¥2,000', { exact: true })).toBeVisible();
  await expect(kenPage.getByText('After ¥82,000 paid before the correction')).toBeVisible();
  await expect(miaPage.getByText('A correction replaced this result.')).toBeVisible();
});

test('a declined request leaves the settlement standing', async ({ couple, openApp }) => {
  const { id } = await settleCurrentPeriod(couple.mia);
  const miaPage = await openApp(couple.mia, `/settlements/${id}`);
  const kenPage = await openApp(couple.ken, '/settle');
  await miaPage.getByRole('button', { name: 'Ask to reopen' }).click();
  await miaPage.getByRole('button', { name: 'Send the request' }).click();
  await expect(miaPage.getByText('Waiting for Ken')).toBeVisible();

  await kenPage.getByRole('button', { name: 'Decline' }).click();

  await expect(miaPage.getByRole('button', { name: 'Ask to reopen' })).toBeVisible();
  await expect(miaPage.getByRole('heading', { name: /even\./ })).toBeVisible();
});

test.describe('on a phone far west of the household', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('a monthly period still starts on the 1st', async ({ couple, openApp }) => {
    const { id } = await settleCurrentPeriod(couple.mia);

    const page = await openApp(couple.ken, `/settlements/${id}`);

    await expect(page.getByText(/^Settled · \w+ 1\b/)).toBeVisible();
  });
});
