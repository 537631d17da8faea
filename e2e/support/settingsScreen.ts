import type { Page } from '@playwright/test';

/** Goes to the Settings tab of the English app and presses the row called `name`. */
export async function openSettingsRow(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}
