import type { Page } from '@playwright/test';

/** A string must match the whole accessible name. */
type ButtonName = string | RegExp;

export async function pressButtons(page: Page, ...names: ButtonName[]): Promise<void> {
  for (const name of names) {
    // An open sheet comes last in the document.
    await page.getByRole('button', { name, exact: true }).last().click();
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
