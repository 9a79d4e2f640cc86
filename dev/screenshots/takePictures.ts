import type { Page } from 'playwright-core';

type Scheme = 'light' | 'dark';

const SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const REDRAW_MS = 250;
// Every screen has a card, and cards are white only in the light scheme.
const WHITE_SURFACE = '[style*="background-color: rgb(255, 255, 255)"]';

/** Saves the screen at each size, in light and dark. */
export async function takePictures(page: Page, folder: string, name: string): Promise<void> {
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });

  for (const scheme of ['light', 'dark'] as const) {
    for (const size of SIZES) {
      await page.setViewportSize(size);
      await page.waitForTimeout(REDRAW_MS);
      // A switch that was slow to render can still land during the picture.
      do {
        await switchTo(page, scheme);
        await page.screenshot({ path: `${folder}/${size.width}-${scheme}/${name}.png` });
      } while ((await shownScheme(page)) !== scheme);
    }
  }
}

/** Chromium drops its notice of a new scheme if the app is rendering just then, so this insists. */
async function switchTo(page: Page, wanted: Scheme): Promise<void> {
  const shown = await shownScheme(page);
  if (shown === wanted) return;

  for (const colorScheme of [shown, wanted]) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(REDRAW_MS);
  }
  await switchTo(page, wanted);
}

async function shownScheme(page: Page): Promise<Scheme> {
  return (await page.locator(WHITE_SURFACE).count()) > 0 ? 'light' : 'dark';
}
