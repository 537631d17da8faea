import { expect, test } from '../support/fixtures';

test('the dev entry signs a demo partner in with one tap', async ({ openApp }) => {
  const page = await openApp();

  await page.getByRole('button', { name: 'Try as Ken' }).click();

  await expect(page.getByRole('group', { name: /^Mia / })).toBeVisible();
});
