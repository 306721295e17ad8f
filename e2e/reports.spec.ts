import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { extractPdfPages } from '../server/test/support/pdfText';
import { navigateFromMore, pressButtons } from './support/buttons';
import { scheduleWaterTest } from './support/checks';
import { expect, test } from './support/fixtures';
import { openModule } from './support/moduleNavigation';

const MILLISECONDS_PER_DAY = 86_400_000;

async function readSharedFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await pressButtons(page, buttonName);
  return readFile(await (await download).path());
}

test('a manager shares three months of one asset, with its failed reading and missed day', async ({
  page,
  phone,
  manager,
  park,
}) => {
  await scheduleWaterTest(manager, ['Hot tub 41', 'Hot tub 42']);
  const tasks = await manager.api.listItems(`/tasks?parkId=${park.id}`);
  const {
    id: taskId,
    assetId,
    moduleKey,
    title,
  } = tasks.find(task => task.assetName === 'Hot tub 41');
  await manager.api.post('/check-records', {
    clientId: randomUUID(),
    taskId,
    answers: [{ itemId: 'ph', value: 8.1 }],
  });
  const dueAt = new Date(Date.now() - 60 * MILLISECONDS_PER_DAY);
  dueAt.setUTCHours(12);
  await manager.api.post('/tasks', { parkId: park.id, moduleKey, assetId, title, dueAt });
  const [, day, month, year] = dueAt.toUTCString().split(' ');

  await phone.openApp(manager);
  await openModule(page, 'Pools', 'Assets');
  await pressButtons(page, /^Hot tub 41/, 'More actions', 'Create a report');
  await page.getByRole('radio', { name: '3 months' }).click();
  await pressButtons(page, 'Preview PDF report');
  await expect(page.getByAltText('Page 1')).toBeVisible();
  const text = (await extractPdfPages(await readSharedFile(page, 'Share PDF'))).join(' ');

  expect(text).toContain('pH: 8.1 (limit 7.2 to 7.8)');
  expect(text).toMatch(new RegExp(` ${Number(day)} ${month} ${year} [\\d:]+ ${title} Missed`));
  expect(text).not.toContain('Hot tub 42');
});

test('a shared spreadsheet appears in the audit log', async ({ page, phone, manager, park }) => {
  await manager.api.post('/maintenance-jobs', {
    clientId: randomUUID(),
    parkId: park.id,
    title: 'Fix the gate',
  });
  await phone.openApp(manager);
  await navigateFromMore(page, /^Reports/);

  const csv = await readSharedFile(page, /^Jobs/);
  await pressButtons(page, 'Back', /^Audit log/);

  expect(csv.toString()).toContain('Fix the gate');
  await expect(page.getByText('Mark Reid exported a spreadsheet of jobs')).toBeVisible();
});
