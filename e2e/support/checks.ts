import type { Page } from '@playwright/test';
import type { TestUser } from './Accounts';
import { pressButtons } from './buttons';
import { fillField } from './fields';

const PH_ITEM = { id: 'ph', label: 'pH', kind: 'number', min: 7.2, max: 7.8 };

/** Schedules a water test, due at the end of each day, at the first park of `manager`. */
export async function scheduleWaterTest({ api }: TestUser, assetNames: string[], overrides = {}) {
  const scope = { parkId: (await api.get('/me')).parks[0].id, moduleKey: 'pool_hottub' };
  const assets = await Promise.all(
    assetNames.map(name => api.post('/assets', { ...scope, name, type: 'Pool' })),
  );
  await api.post('/check-templates', {
    ...scope,
    title: 'Water test',
    items: [PH_ITEM],
    recurrence: 'daily',
    dueTimes: ['23:59'],
    assetIds: assets.map(asset => asset.id),
    ...overrides,
  });
}

export async function openWaterTest(page: Page) {
  await page.getByRole('tab', { name: 'Today' }).click();
  await pressButtons(page, /^Water test/);
}

export async function signOffWaterTest(page: Page, ph: string) {
  await fillField(page, 'pH', ph);
  await pressButtons(page, 'Review and sign off', 'Sign off');
}
