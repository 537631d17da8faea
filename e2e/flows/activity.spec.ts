import type { Page } from '@playwright/test';

import { findChoreType, saveChoreType } from '../support/api';
import { expect, test } from '../support/fixtures';

async function openActivity(page: Page) {
  await page.getByRole('tab', { name: 'Chores' }).click();
  await page.getByRole('button', { name: /^Activity/ }).click();
}

test('raising a value and lowering it again stays visible to the partner', async ({
  couple,
  openApp,
}) => {
  const { id } = await findChoreType(couple.ken, 'Dishes');
  const page = await openApp(couple.mia);
  await openActivity(page);
  await expect(page.getByText('Ken joined the household')).toBeVisible();

  await saveChoreType(couple.ken, { name: 'Dishes', unitValue: 900 }, id);
  await saveChoreType(couple.ken, { name: 'Dishes', unitValue: 100 }, id);

  await expect(page.getByText('Ken changed Dishes')).toHaveCount(2);
  await expect(page.getByText(/^Amount: /)).toHaveText([
    'Amount: ¥900 → ¥100',
    'Amount: ¥100 → ¥900',
  ]);
});

test('a partner sees the timeline only from the day they joined', async ({ couple, openApp }) => {
  const page = await openApp(couple.ken);

  await openActivity(page);

  await expect(page.getByText('You joined the household')).toBeVisible();
  await expect(page.getByText(/created the household/)).toHaveCount(0);
});
