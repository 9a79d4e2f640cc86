import type { Page } from 'playwright-core';

const SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const REDRAW_MS = 250;

/** Saves the screen at each size, in light and dark. */
export async function takePictures(page: Page, folder: string, name: string): Promise<void> {
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });

  for (const size of SIZES) {
    await page.setViewportSize(size);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      // A page hears of its new size and scheme only when it next draws.
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await page.waitForTimeout(REDRAW_MS);
      await page.screenshot({ path: `${folder}/${size.width}-${colorScheme}/${name}.png` });
    }
  }
}
