import { pressButtons } from '../support/buttons';
import { openModule } from '../support/moduleNavigation';
import { defineScenes } from '../support/scenes';

const openList =
  (...buttonNames) =>
  async ({ page }) => {
    await page.getByRole('tab', { name: 'Jobs' }).click();
    await pressButtons(page, ...buttonNames);
  };

const openJob = (...buttonNames) => openList(/swing chain/, ...buttonNames);

async function openUnsentJob({ page, phone }) {
  await phone.waitUntilIdle();
  await phone.setAirplaneMode(true);
  await openList('Report a fault')({ page });
  await page.getByRole('textbox', { name: 'Title' }).fill('Leaking tap in shower block B');
  await pressButtons(page, 'Raise job', /Leaking tap/);
}

async function openParkJobs({ page }) {
  await openModule(page, 'Maintenance');
  await pressButtons(page, /^Maintenance jobs/);
}

defineScenes('jobs', [
  { name: 'list', role: 'manager', navigate: openList() },
  { name: 'empty', role: 'emptyOrganisation', navigate: openList() },
  { name: 'offline', role: 'staff', navigate: openList(), isOffline: true },
  { name: 'park-list', role: 'manager', navigate: openParkJobs },
  { name: 'unsent', role: 'emptyOrganisation', navigate: openUnsentJob },
  {
    name: 'loading',
    role: 'manager',
    prepare: ({ phone }) => phone.stallRequests('/maintenance-jobs'),
    navigate: openList(),
  },
  {
    name: 'error',
    role: 'manager',
    prepare: ({ phone }) => phone.failRequests('/maintenance-jobs'),
    navigate: openList(),
  },
  { name: 'form', role: 'staff', navigate: openList('Report a fault') },
  { name: 'detail', role: 'manager', navigate: openList(/dripping gutter/) },
  { name: 'assign', role: 'manager', navigate: openJob(/Assignee/) },
  { name: 'edit', role: 'manager', navigate: openJob('More actions', 'Edit job') },
  { name: 'delete', role: 'manager', navigate: openJob('More actions', 'Delete job') },
  { name: 'mention', role: 'manager', navigate: openJob('Mention someone') },
  { name: 'edit-comment', role: 'manager', navigate: openJob(/Go ahead/, 'Edit comment') },
]);
