import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { repositoryDirectory } from './settings';
import type { Variant } from './variants';

export interface CaptureOptions {
  /** Lengthens the viewport until the screen no longer scrolls. */
  fullHeight?: boolean;
}

const maxExtraHeight = 2000;

/** Returns a screenshot once two in a row are equal, which means that rendering has finished. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let screenshot: Buffer = Buffer.alloc(0);
  await expect(async () => {
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot({ animations: 'disabled' });
    expect(screenshot.equals(previousScreenshot), 'the screen has stopped changing').toBe(true);
  }).toPass({ intervals: [50], timeout: 30_000 });
  return screenshot;
}

function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // Legacy mode skips the extra page that only cross-origin frames need.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) => `${id}: ${node.failureSummary} ${node.html.replace(/ class=".*?"/g, '')}`,
      ),
    );
}

/** Saves `page` as screenshots/<variant>/<name>.png, and checks each variant with axe. */
export async function captureVariants(
  page: Page,
  name: string,
  variants: Variant[],
  { fullHeight = false }: CaptureOptions = {},
): Promise<void> {
  const originalViewport = page.viewportSize();
  for (const { name: variantName, colorScheme, viewport } of variants) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    if (fullHeight) {
      await takeStableScreenshot(page);
      const extraHeight = Math.min(await measureScrollOverflow(page), maxExtraHeight);
      await page.setViewportSize({ ...viewport, height: viewport.height + extraHeight });
    }

    const outputDirectory = path.join(repositoryDirectory, 'screenshots', variantName);
    await mkdir(outputDirectory, { recursive: true });
    await writeFile(path.join(outputDirectory, `${name}.png`), await takeStableScreenshot(page));
    expect.soft(await listSeriousViolations(page), `axe on ${variantName}/${name}`).toEqual([]);
  }
  if (originalViewport) await page.setViewportSize(originalViewport);
}
