import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';

const MAX_TAP_COUNT = 15;

test('a park with a pool and 60 hot tubs gets its schedule in 15 taps or fewer', async ({
  page,
  phone,
  admin,
  park,
}) => {
  let tapCount = 0;
  async function tapControl(control: Locator) {
    await control.click();
    tapCount += 1;
  }
  async function typeText(text: string) {
    await page.keyboard.type(text);
    tapCount += text.length;
  }
  const countField = page.getByRole('textbox', { name: 'Number of hot tubs' });
  await phone.openApp(admin);

  await tapControl(page.getByRole('button', { name: 'Set up your checks' }));
  await tapControl(page.getByRole('checkbox', { name: 'Swimming pool' }));
  await tapControl(page.getByRole('checkbox', { name: 'Hot tubs' }));
  await tapControl(page.getByRole('button', { name: 'Next' }));
  await tapControl(countField);
  // Focus selects the suggested number, so typing replaces it.
  await expect(countField).toHaveJSProperty('selectionStart', 0);
  await typeText('60');
  await tapControl(page.getByRole('button', { name: 'Next' }));
  await tapControl(page.getByRole('button', { name: 'Create schedule' }));

  await expect(page.getByRole('heading', { name: 'Birch Park is ready' })).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  const templates = await admin.api.listItems(`/check-templates?parkId=${park.id}&limit=100`);
  const nextDueAt = expect.any(String);
  expect(templates).toContainEqual(
    expect.objectContaining({ title: 'Pool water test', activeAssetCount: 1, nextDueAt }),
  );
  expect(templates).toContainEqual(
    expect.objectContaining({
      title: 'Hot tub water test',
      recurrence: 'daily',
      dueTimes: ['11:00', '17:00'],
      activeAssetCount: 60,
      nextDueAt,
    }),
  );
});
