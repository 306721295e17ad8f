import type { Page } from '@playwright/test';

/** Presses the card, tile or row whose accessible name starts with `title`. */
function pressTitle(page: Page, title: string): Promise<void> {
  return page.getByRole('button', { name: new RegExp(`^${title}\\b`) }).click();
}

/** Goes from the dashboard to a park's module grid. */
export function openModuleGrid(page: Page, parkName = 'Birch Park'): Promise<void> {
  return pressTitle(page, parkName);
}

/** Goes from the dashboard to a tab of one of Birch Park's modules. */
export async function openModule(page: Page, moduleName: string, tabName = 'Tasks'): Promise<void> {
  await openModuleGrid(page);
  await pressTitle(page, moduleName);
  await page.getByRole('tab', { name: tabName }).click();
}

export async function openAsset(page: Page, moduleName: string, assetName: string): Promise<void> {
  await openModule(page, moduleName, 'Assets');
  await page.getByRole('searchbox', { name: 'Search assets' }).fill(assetName);
  await pressTitle(page, assetName);
}
