import type { Page } from '@playwright/test';

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name }).fill(text);
}
