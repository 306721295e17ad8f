import type { Locator, Page } from '@playwright/test';

/** A string must match the whole accessible name. */
export type ButtonName = string | RegExp;

export function getButton(page: Page, name: ButtonName): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButtons(page: Page, ...names: ButtonName[]): Promise<void> {
  for (const name of names) {
    // An open sheet comes last in the document.
    await getButton(page, name).last().click();
  }
}

/** Opens the More tab, then presses the buttons named `names` in turn. */
export async function navigateFromMore(page: Page, ...names: ButtonName[]): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await pressButtons(page, ...names);
}

/** Returns a scene's `navigate` function. */
export function createMoreNavigation(...names: ButtonName[]) {
  return ({ page }: { page: Page }) => navigateFromMore(page, ...names);
}
