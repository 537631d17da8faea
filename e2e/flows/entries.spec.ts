import type { Home } from '../../app/src/api/generated/api.schemas';
import { callApi, listPushes, logChore } from '../support/api';
import { formatPickerValue, getEntryRow } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { settleCurrentPeriod } from '../support/settlements';

test('acceptance 4: logging laundry ×2 earns 300 and notifies the partner', async ({
  couple,
  openApp,
}) => {
  const page = await openApp(couple.mia);

  await page.getByRole('button', { name: 'Log chore' }).click();
  await page.getByRole('radio', { name: 'Laundry, ¥150' }).click();
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Log it · ¥300' }).click();

  await expect(page.getByRole('group', { name: 'You ¥300' })).toBeVisible();
  await expect
    .poll(() => listPushes(couple.ken))
    .toMatchObject([{ kind: 'create', choreName: 'Laundry' }]);
});

test('acceptance 8: an entry dated in a settled period is refused', async ({ couple, openApp }) => {
  const { period } = await callApi<Home>(couple.mia, 'GET /home');
  await settleCurrentPeriod(couple.ken);
  const page = await openApp(couple.mia);

  await page.getByRole('button', { name: 'Log chore' }).click();
  await page.getByRole('radio', { name: 'Dishes, ¥100' }).click();
  await page.getByRole('button', { name: /^When/ }).click();
  await page.getByLabel('Date and time').fill(formatPickerValue(period.startsAt));

  await expect(page.getByRole('alert')).toHaveText('Period closed.');
  await expect(page.getByRole('button', { name: /^Log it/ })).toBeDisabled();
});

test("one tap appears on the partner's screen, and Undo takes it back", async ({
  couple,
  openApp,
}) => {
  const [miaPage, kenPage] = await Promise.all([openApp(couple.mia), openApp(couple.ken)]);
  await expect(kenPage.getByRole('group', { name: 'Mia ¥0' })).toBeVisible();

  await miaPage.getByRole('button', { name: 'Log Cooking' }).click();
  await expect(kenPage.getByText('Mia logged Cooking.')).toBeVisible();
  await expect(kenPage.getByRole('group', { name: 'Mia ¥300' })).toBeVisible();

  await miaPage.getByRole('button', { name: 'Undo' }).click();
  await expect(kenPage.getByRole('group', { name: 'Mia ¥0' })).toBeVisible();
});

test("a period's first entry does not move the pills", async ({ couple, openApp }) => {
  const page = await openApp(couple.mia);
  const pill = page.getByRole('button', { name: 'Log Dishes' });
  const expectedBox = await pill.boundingBox();

  await pill.click();

  await expect(page.getByRole('group', { name: 'You ¥100' })).toBeVisible();
  expect(await pill.boundingBox()).toEqual(expectedBox);
});

test('an entry can be edited and then deleted', async ({ couple, openApp }) => {
  await logChore(couple.mia, 'Dishes');
  const page = await openApp(couple.mia);

  await getEntryRow(page, 'Dishes', 'You').click();
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByRole('group', { name: 'You ¥200' })).toBeVisible();

  await getEntryRow(page, 'Dishes ×2', 'You').click();
  await page.getByRole('button', { name: 'Delete entry' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No chores yet – tap Log chore.')).toBeVisible();
  await expect
    .poll(async () => (await listPushes(couple.ken)).map(({ kind }) => kind).sort())
    .toEqual(['create', 'delete', 'edit']);
});

test('thanks reach the partner, with one push and no money', async ({ couple, openApp }) => {
  await logChore(couple.ken, 'Cooking');
  const [miaPage, kenPage] = await Promise.all([openApp(couple.mia), openApp(couple.ken)]);

  await miaPage.getByRole('button', { name: 'Thank Ken for Cooking' }).click();

  await expect(kenPage.getByRole('img', { name: 'Mia said thanks' })).toBeVisible();
  await expect(kenPage.getByRole('group', { name: 'You ¥300' })).toBeVisible();
  await expect.poll(() => listPushes(couple.ken)).toMatchObject([{ kind: 'thanks' }]);
});

test('the card of an ended period leads to Settle', async ({ demoCouple, openApp }) => {
  const page = await openApp(demoCouple.mia);

  await page.getByRole('button', { name: /^Ready to settle/ }).click();

  await expect(page.getByRole('tab', { name: 'Settle' })).toHaveAttribute('aria-selected', 'true');
});

test('All entries filters by partner', async ({ couple, openApp }) => {
  await logChore(couple.mia, 'Dishes');
  await logChore(couple.ken, 'Cooking');
  const page = await openApp(couple.mia);

  await page.getByRole('button', { name: 'See all entries' }).click();
  await page.getByRole('button', { name: 'Who: Everyone' }).click();
  await page.getByRole('radio', { name: 'Ken' }).click();

  await expect(getEntryRow(page, 'Cooking', 'Ken')).toBeVisible();
  await expect(getEntryRow(page, 'Dishes', 'You')).toBeHidden();
});
