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
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const listItems = async (path: string) =>
    (await admin.api.get(`${path}?parkId=${park.id}`)).items;

  async function completeRound(readings: number[]) {
    await page.getByRole('tab', { name: 'Today' }).click();
    await getButton(/^Hot tub test/).click();
    await getButton(/ round$/).click();
    for (const [index, reading] of readings.entries()) {
      if (index > 0) {
        await getButton('Next check').click();
      }
      await page.getByRole('textbox', { name: 'pH' }).fill(String(reading));
      await getButton('Review and sign off').click();
      await getButton('Sign off').click();
      if (reading > MAX_READING) {
        await getButton('Raise job').click();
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
  await getButton('Report').click();
  await page.getByRole('radio', { name: 'Injury' }).click();
  await page.getByLabel('What happened?').fill('A guest slipped on the wet decking.');
  await phone.attachFiles(getButton('Choose'), samplePhoto, samplePhoto, samplePhoto);
  await expect(getButton('Photo 3 of 3')).toBeVisible();
  await getButton('Submit report').click();
  await completeRound(READINGS.slice(5));
  await getButton('Offline – 12 items waiting').click();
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
