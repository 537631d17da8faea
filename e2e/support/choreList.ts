import type { Locator, Page } from '@playwright/test';

/** The row of the Chores tab whose text starts with `name`. */
export function getChoreRow(page: Page, name: string): Locator {
  return page.getByTestId('chore-row').filter({ hasText: new RegExp(`^${name}`) });
}

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Few steps make a fast drag, which is the kind that a scroll gesture can take over. */
const dragStepCount = 5;

/** Drags the handle of `sourceRow` onto `targetRow` with real touch events, a frame per step. */
export async function dragChoreRow(sourceRow: Locator, targetRow: Locator): Promise<void> {
  const page = sourceRow.page();
  const { x, y: startY } = await getCenter(sourceRow.getByTestId('drag-handle'));
  const { y: endY } = await getCenter(targetRow);
  // Playwright's own touchscreen can only tap.
  const session = await page.context().newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x, y: startY }],
  });
  await page.getByTestId('lifted-chore').waitFor();
  for (let step = 1; step <= dragStepCount; step++) {
    const y = startY + ((endY - startY) * step) / dragStepCount;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
