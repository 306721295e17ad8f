import type { Page } from '@playwright/test';

/** Makes the dashboard throw while rendering, until `phone.restoreRequests` is called. */
export async function corruptDashboardResponses(page: Page): Promise<void> {
  await page.route('**/api/dashboard*', route => route.fulfill({ json: { parks: [null] } }));
}
