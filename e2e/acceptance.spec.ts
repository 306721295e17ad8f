import { randomUUID } from 'node:crypto';
import { createUniqueEmail } from './support/Accounts';
import { navigateFromMore, pressButtons } from './support/buttons';
import { openWaterTest, scheduleWaterTest, signOffWaterTest } from './support/checks';
import { getDateInDays } from './support/documents';
import { fillField } from './support/fields';
import { expect, test } from './support/fixtures';
import { openModule } from './support/moduleNavigation';
import { samplePdf, samplePhoto } from './support/sampleFiles';

const ALERT_JOB_TIMEOUT_MS = 150_000;
const INCIDENT_DESCRIPTION = 'A guest slipped on the wet decking.';

function getParkCards(page) {
  return page.getByRole('group').filter({ hasText: 'Open incidents' });
}

async function fillIncidentReport(page) {
  await pressButtons(page, 'Report');
  await page.getByRole('radio', { name: 'Injury' }).click();
  await fillField(page, 'What happened?', INCIDENT_DESCRIPTION);
}

// Declared first so that it starts first: it waits for the alert job, which runs once a minute.
test('4. a task left open past dueAt shows as overdue and notifies managers', async ({
  page,
  phone,
  admin,
  manager,
  park,
}) => {
  test.slow();
  const dueAt = new Date(Date.now() + 1000);
  const task = { parkId: park.id, moduleKey: 'fire', title: 'Fire alarm test', dueAt };
  await admin.api.post('/tasks', task);
  await expect
    .poll(() => manager.api.listItems('/notifications'), { timeout: ALERT_JOB_TIMEOUT_MS })
    .toContainEqual(expect.objectContaining({ kind: 'overdue' }));

  await phone.openApp(manager);

  await pressButtons(page, 'Overdue: 1');
  await expect(page.getByRole('button', { name: /^Fire alarm test.* late/ })).toBeVisible();
  await pressButtons(page, 'Back', /^Notifications/);
  await expect(page.getByRole('button', { name: /^Overdue: Fire alarm test/ })).toBeVisible();
});

test('1. a new user creates Birch Park and sees one card with compliance "—"', async ({
  page,
  phone,
  inbox,
}) => {
  const email = createUniqueEmail();
  await phone.openApp();

  await fillField(page, 'E-mail address', email);
  await pressButtons(page, 'Send my code');
  await fillField(page, 'Six-digit code', await inbox.waitForSignInCode(email));
  await fillField(page, 'Your name', 'Alice Hart');
  await fillField(page, 'Organisation name', 'Lakeside Holidays');
  await fillField(page, 'Park name', 'Birch Park');
  await fillField(page, 'Postcode', 'LA23 1LF');
  await pressButtons(page, 'Create organisation');

  await expect(getParkCards(page)).toHaveText([/Birch Park/]);
  await expect(getParkCards(page).getByText('—', { exact: true })).toBeVisible();
});

test('2. a new daily pool check has a task for today in the pool module', async ({
  page,
  phone,
  manager,
  park,
}) => {
  await phone.openApp(manager);
  await openModule(page, 'Pools');

  await pressButtons(page, 'New check');
  await fillField(page, 'Title', 'Water test');
  await fillField(page, 'Item 1', 'pH');
  await page.getByRole('radio', { name: 'Number' }).click();
  await fillField(page, 'Minimum', '7.2');
  await fillField(page, 'Maximum', '7.8');
  await page.getByRole('radio', { name: 'Daily' }).click();
  await pressButtons(page, 'Save check', /^Water test(?!.*Due tomorrow)/);

  await expect(page.getByText(/Due today\s\d\d:\d\d/)).toBeVisible();
  expect(await manager.api.listItems(`/check-templates?parkId=${park.id}`)).toMatchObject([
    { moduleKey: 'pool_hottub', recurrence: 'daily', items: [{ label: 'pH', min: 7.2, max: 7.8 }] },
  ]);
});

test('3. pH 8.1 fails the record and offers a job with its title filled in', async ({
  page,
  phone,
  manager,
  staff,
}) => {
  await scheduleWaterTest(manager, ['Indoor pool']);
  await phone.openApp(staff);

  await openWaterTest(page);
  await signOffWaterTest(page, '8.1');

  await expect(page.getByRole('heading', { name: 'Raise a maintenance job?' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'Indoor pool: pH too high',
  );
  await expect
    .poll(() => manager.api.listItems('/check-records'))
    .toMatchObject([{ failedCount: 1, answers: [{ value: 8.1, failed: true }] }]);
});

test('5. an incident with a future time is blocked with an error message', async ({
  page,
  phone,
  staff,
}) => {
  await phone.openApp(staff);
  await fillIncidentReport(page);

  await pressButtons(page, /^When/);
  await phone.pickDateTime({ date: getDateInDays(1) });
  await pressButtons(page, 'Submit report');

  await phone.waitUntilIdle();
  await expect(page.getByText('The time can’t be in the future.')).toBeVisible();
  expect(await staff.api.listItems('/incidents')).toEqual([]);
});

test('6. an incident with a photo waits in airplane mode, then reaches the server once', async ({
  page,
  phone,
  staff,
}) => {
  await phone.openApp(staff);
  await expect(getParkCards(page)).toBeVisible();
  await phone.setAirplaneMode(true);

  await fillIncidentReport(page);
  await phone.attachFiles(page.getByRole('button', { name: 'Take photo' }), samplePhoto);
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await pressButtons(page, 'Submit report');
  await expect(getParkCards(page)).toBeVisible();
  await pressButtons(page, 'Offline – 1 item waiting');
  expect(await staff.api.listItems('/incidents')).toEqual([]);
  await phone.setAirplaneMode(false);

  await expect(page.getByRole('heading', { name: 'Everything is sent' })).toBeVisible();
  expect(await staff.api.listItems('/incidents')).toMatchObject([
    { description: INCIDENT_DESCRIPTION, photoIds: [expect.any(String)] },
  ]);
});

test('7. a certificate with 25 days left counts as expiring and creates a reminder', async ({
  page,
  phone,
  manager,
}) => {
  await phone.openApp(manager);
  await pressButtons(page, 'Docs expiring: 0', 'Upload');

  await phone.attachFiles(page.getByRole('button', { name: 'Choose a file' }), samplePdf);
  await expect(page.getByText(samplePdf.name)).toBeVisible();
  await fillField(page, 'Title', 'Gas record');
  await pressButtons(page, /^Module/);
  await page.getByRole('radio', { name: 'Gas safety' }).click();
  await pressButtons(page, /^Expiry date/);
  await phone.pickDateTime({ date: getDateInDays(25) });
  await pressButtons(page, 'Save document');

  await expect(page.getByRole('button', { name: /^Gas record.*Certificate/ })).toBeVisible();
  await pressButtons(page, 'Back');
  await expect(getParkCards(page).getByRole('button', { name: 'Docs expiring: 1' })).toBeVisible();
  await pressButtons(page, /^Notifications/);
  await expect(page.getByRole('button', { name: /^Expires in 25 days: Gas record/ })).toBeVisible();
});

test('8. "All parks" shows an admin both parks, and staff see only their own', async ({
  page,
  phone,
  admin,
  staff,
}) => {
  await admin.api.post('/parks', { name: 'Gull Point', postcode: 'TR8 4AS' });
  await phone.openApp(admin);
  await pressButtons(page, /Switch park/);
  await page.getByRole('radio', { name: 'Gull Point' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getParkCards(page)).toHaveText([/Gull Point/]);

  await pressButtons(page, /Switch park/);
  await page.getByRole('radio', { name: 'All parks' }).click();

  await expect(getParkCards(page)).toHaveCount(2);
  await phone.openApp(staff);
  await expect(getParkCards(page)).toHaveText([/Birch Park/]);
});

test('9. likelihood 4 and severity 4 score 16 and are labelled high', async ({
  page,
  phone,
  manager,
}) => {
  await phone.openApp(manager);
  await navigateFromMore(page, /^Risk assessments/, 'New assessment', 'Add hazard');

  await page.getByRole('radio', { name: 'Likelihood 4, severity 4' }).click();

  await expect(page.getByText('16 · High')).toBeVisible();
});

test('10. staff have no action to close an incident', async ({ page, phone, staff, park }) => {
  const incident = await staff.api.post('/incidents', {
    parkId: park.id,
    type: 'injury',
    occurredAt: new Date(),
    description: INCIDENT_DESCRIPTION,
    clientId: randomUUID(),
  });
  await phone.openApp(staff);

  await pressButtons(page, 'Open incidents: 1', /slipped/, 'More actions');

  await expect(page.getByRole('button', { name: 'Edit incident' })).toBeVisible();
  await expect(page.getByText('Close incident')).toHaveCount(0);
  const response = await staff.api.fetchResponse(`/incidents/${incident.id}`, {
    method: 'PATCH',
    data: { status: 'closed', closureNote: 'The decking has been treated.' },
  });
  expect(response.status()).toBe(403);
});

test('11. a removed member’s next request fails and signs them out', async ({
  page,
  phone,
  admin,
  staff,
}) => {
  await phone.openApp(admin);

  await navigateFromMore(page, /^Team/, /^Sam Price/, 'Remove from team', 'Remove');
  await expect(page.getByText('Sam Price has been removed')).toBeVisible();

  expect((await staff.api.fetchResponse('/me')).status()).toBe(401);
  await phone.openApp(staff);
  await expect(page.getByText('You’ve been signed out.')).toBeVisible();
});
