import { expect, type Page } from '@playwright/test';

export type Theme = 'light' | 'dark';

const MAX_CAPTURE_COUNT = 6;
const MIN_TABLET_WIDTH = 600;
const PHONE_HEIGHT = 844;
const TABLET_HEIGHT = 1180;

/** Applies `theme` and `width`, then captures to `path` until two consecutive images are equal. */
export async function captureScreen(
  page: Page,
  { theme, width, path }: { theme: Theme; width: number; path: string },
): Promise<void> {
  const height = width < MIN_TABLET_WIDTH ? PHONE_HEIGHT : TABLET_HEIGHT;
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme: theme });
  await expect(page.locator('html.dark')).toHaveCount(theme === 'dark' ? 1 : 0);

  let previousImage: Buffer | undefined;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    const image = await page.screenshot({ path, animations: 'disabled' });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}
