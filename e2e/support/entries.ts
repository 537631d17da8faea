import type { Locator, Page } from '@playwright/test';

import { webUrl } from './settings';

/** Matches an entry's row, whose name continues with the time and the amount. */
export function getEntryRow(page: Page, title: string, author: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title}, ${author}, `) });
}

/** Reloads an offline page. Its bundle loads, as a phone's would, and no API request does. */
export async function reloadOffline(page: Page): Promise<void> {
  await page.route(
    (url) => url.origin !== webUrl,
    (route) => route.abort(),
  );
  await page.context().setOffline(false);
  await page.reload();
  await page.getByRole('tablist').waitFor();
  await page.context().setOffline(true);
  await page.unrouteAll();
}

/** Formats `instant` for the preview's date input, in the browsers' zone of UTC+9. */
export function formatPickerValue(instant: string): string {
  return new Date(Date.parse(instant) + 9 * 3_600_000).toISOString().slice(0, 16);
}
