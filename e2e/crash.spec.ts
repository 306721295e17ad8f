import { pressButtons } from './support/buttons';
import { corruptDashboardResponses } from './support/crash';
import { expect, test } from './support/fixtures';

test('a cached response that cannot be rendered is discarded after a second crash', async ({
  page,
  phone,
  admin,
}) => {
  await corruptDashboardResponses(page);
  await phone.openApp(admin);
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await phone.waitUntilIdle();
  await phone.restoreRequests();

  await pressButtons(page, 'Back to Pitchwarden', 'Back to Pitchwarden');

  await expect(page.getByRole('group', { name: 'Birch Park' })).toBeVisible();
});
