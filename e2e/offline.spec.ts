import { getButton, pressButtons } from './support/buttons';
import { fillField } from './support/fields';
import { expect, test } from './support/fixtures';
import { samplePhoto } from './support/sampleFiles';

const READINGS = [7.2, 7.3, 8.1, 7.4, 7.5, 7.6, 7.7, 7.8, 7.25, 7.35];
const MAX_READING = 7.8;
const BACKLOG_TIMEOUT_MS = 60_000;

test('a day offline, with a restart in the middle, reaches the server exactly once', async ({
  page,
  phone,
  admin,
  staff,
  park,
}) => {
  test.slow();
  const listItems = (path: string) => admin.api.listItems(`${path}?parkId=${park.id}`);

  async function completeRound(readings: number[]) {
    await page.getByRole('tab', { name: 'Today' }).click();
    await pressButtons(page, /^Hot tub test/, / round$/);
    for (const [index, reading] of readings.entries()) {
      if (index > 0) {
        await pressButtons(page, 'Next check');
      }
      await fillField(page, 'pH', String(reading));
      await pressButtons(page, 'Review and sign off', 'Sign off');
      if (reading > MAX_READING) {
        await pressButtons(page, 'Raise job');
      }
      await expect(page.getByRole('heading', { name: 'Signed off' })).toBeVisible();
    }
  }

  const scope = { parkId: park.id, moduleKey: 'pool_hottub' };
  const { items: assets } = await admin.api.post('/assets/batch', {
    ...scope,
    type: 'Hot tub',
    namePrefix: 'Lodge',
    firstNumber: 1,
    lastNumber: READINGS.length,
  });
  await admin.api.post('/check-templates', {
    ...scope,
    title: 'Hot tub test',
    items: [{ id: 'ph', label: 'pH', kind: 'number', min: 7.2, max: MAX_READING }],
    assetIds: assets.map(asset => asset.id),
    recurrence: 'daily',
    dueTimes: ['23:59'],
  });
  await phone.openApp(staff);
  await phone.waitUntilIdle();
  await phone.setAirplaneMode(true);

  await completeRound(READINGS.slice(0, 5));
  await page.reload();
  await pressButtons(page, 'Report');
  await page.getByRole('radio', { name: 'Injury' }).click();
  await page.getByLabel('What happened?').fill('A guest slipped on the wet decking.');
  await phone.attachFiles(getButton(page, 'Gallery'), samplePhoto, samplePhoto, samplePhoto);
  await expect(getButton(page, 'Photo 3 of 3')).toBeVisible();
  await pressButtons(page, 'Submit report');
  await completeRound(READINGS.slice(5));
  await pressButtons(page, 'Offline – 12 items waiting');
  expect(await listItems('/check-records')).toEqual([]);
  await phone.setAirplaneMode(false);

  await expect(page.getByRole('heading', { name: 'Everything is sent' })).toBeVisible({
    timeout: BACKLOG_TIMEOUT_MS,
  });
  const records = await listItems('/check-records');
  const failedRecord = records.find(record => record.failedCount > 0);
  const incidents = await listItems('/incidents');
  expect(records.map(record => record.answers[0].value).sort()).toEqual([...READINGS].sort());
  expect(await listItems('/maintenance-jobs')).toMatchObject([{ sourceRecordId: failedRecord.id }]);
  expect(incidents.map(incident => incident.photoIds.length)).toEqual([3]);
});
