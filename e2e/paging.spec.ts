import { pressButtons } from './support/buttons';
import { expect, test } from './support/fixtures';

test('a page that fails to load is requested again only on Retry', async ({
  page,
  phone,
  manager,
  park,
}) => {
  for (const title of ['Mend the gate', 'Paint the shed']) {
    await manager.api.post('/maintenance-jobs', { parkId: park.id, title });
  }
  let secondPageRequestCount = 0;
  await page.route('**/api/maintenance-jobs*', route => {
    const url = new URL(route.request().url());
    url.searchParams.set('limit', '1');
    if (url.searchParams.has('cursor') && ++secondPageRequestCount === 1) {
      return route.abort();
    }
    return route.continue({ url: url.href });
  });
  await phone.openApp(manager);
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await phone.waitUntilIdle();
  expect(secondPageRequestCount).toBe(1);

  await pressButtons(page, 'Retry');

  await expect(page.getByText('Mend the gate')).toBeVisible();
});
