import { pressButtons } from '../support/buttons';
import { samplePhoto } from '../support/sampleFiles';
import { defineScenes } from '../support/scenes';

const RIDDOR_ROW = /Play area fence/;
const OPEN_ROW = /Steps by shower block B/;
const CLOSED_ROW = /Main gate/;

const openList =
  (...buttonNames) =>
  async ({ page }) => {
    await page.getByRole('tab', { name: 'Incidents' }).click();
    await pressButtons(page, ...buttonNames);
  };

const openAndScroll = (rowName, text) => async context => {
  await openList(rowName)(context);
  await context.page.getByText(text).last().scrollIntoViewIfNeeded();
};

const fillForm =
  (...buttonNames) =>
  async ({ page, phone }) => {
    await openList('Report')({ page });
    await phone.attachFiles(page.getByRole('button', { name: 'Take photo' }), samplePhoto);
    await page.getByRole('button', { name: 'Photo 1 of 1' }).waitFor();
    await page.getByRole('radio', { name: 'Medium' }).click();
    await page.getByRole('textbox', { name: 'Where' }).fill('Steps by shower block B');
    await page.getByRole('textbox', { name: 'What happened?' }).fill('A guest slipped and fell.');
    await page.getByRole('radio', { name: 'Injury' }).click();
    await pressButtons(page, ...buttonNames);
  };

const reportOffline =
  (...buttonNames) =>
  async context => {
    await context.phone.waitUntilIdle();
    await context.phone.setAirplaneMode(true);
    await fillForm('Submit report', ...buttonNames)(context);
  };

defineScenes('incidents', [
  { name: 'list', role: 'manager', navigate: openList() },
  {
    name: 'park-list',
    role: 'staff',
    navigate: ({ page }) => pressButtons(page, /Open incidents?/),
  },
  { name: 'empty', role: 'emptyOrganisation', navigate: openList() },
  { name: 'waiting', role: 'emptyOrganisation', navigate: reportOffline() },
  { name: 'unsent', role: 'emptyOrganisation', navigate: reportOffline(OPEN_ROW) },
  {
    name: 'loading',
    role: 'manager',
    prepare: ({ phone }) => phone.stallRequests('/incidents'),
    navigate: openList(),
  },
  {
    name: 'error',
    role: 'manager',
    prepare: ({ phone }) => phone.failRequests('/incidents'),
    navigate: openList(),
  },
  { name: 'form', role: 'staff', navigate: fillForm() },
  { name: 'form-errors', role: 'staff', navigate: openList('Report', 'Submit report') },
  { name: 'form-draft', role: 'staff', navigate: fillForm('Close', 'Report') },
  { name: 'form-end', role: 'staff', navigate: openAndScroll('Report', 'Take photo') },
  { name: 'riddor-guide', role: 'staff', navigate: openList('Report', 'What’s reportable?') },
  { name: 'riddor-deadline', role: 'manager', navigate: openList(RIDDOR_ROW) },
  { name: 'riddor-record', role: 'manager', navigate: openList(RIDDOR_ROW, 'Record the report') },
  { name: 'detail', role: 'manager', navigate: openList(OPEN_ROW) },
  { name: 'detail-offline', role: 'manager', navigate: openList(OPEN_ROW), isOffline: true },
  { name: 'detail-redacted', role: 'staff', navigate: openList(/Bin store/) },
  { name: 'detail-closed', role: 'manager', navigate: openList(CLOSED_ROW) },
  { name: 'thread', role: 'staff', navigate: openAndScroll(OPEN_ROW, 'I called by the pitch') },
  { name: 'menu', role: 'manager', navigate: openList(OPEN_ROW, 'More actions') },
  {
    name: 'export',
    role: 'emptyOrganisation',
    async navigate({ page, phone }) {
      await fillForm('Submit report')({ page, phone });
      await page.getByRole('button', { name: OPEN_ROW }).filter({ hasText: 'Open' }).click();
      await pressButtons(page, 'More actions', 'Export as PDF');
      await page.getByAltText('Page 1').waitFor();
    },
  },
  { name: 'edit', role: 'manager', navigate: openList(OPEN_ROW, 'More actions', 'Edit incident') },
  { name: 'close', role: 'manager', navigate: openList(RIDDOR_ROW, 'Close incident') },
  { name: 'reopen', role: 'manager', navigate: openList(CLOSED_ROW, 'Reopen incident') },
  { name: 'raise-job', role: 'staff', navigate: openList(OPEN_ROW, 'Raise a job') },
]);
