import { randomUUID } from 'node:crypto';
import {
  createMoreNavigation,
  getButton,
  navigateFromMore,
  pressButtons,
} from '../support/buttons';
import { samplePhoto } from '../support/sampleFiles';
import { defineScenes, type SceneContext } from '../support/scenes';

const REFUSAL = {
  code: 'unsupported_file_type',
  message: 'One of the photos is damaged. Remove it and try again.',
};

async function openIncidentForm({ page, phone }: SceneContext, photoCount = 0) {
  await pressButtons(page, 'Report');
  if (photoCount > 0) {
    await phone.attachFiles(getButton(page, 'Gallery'), ...Array(photoCount).fill(samplePhoto));
    await getButton(page, `Remove photo ${photoCount}`).waitFor();
    await getButton(page, 'Take photo').scrollIntoViewIfNeeded();
  }
}

async function reportIncident(context: SceneContext, type: string, photoCount = 0) {
  const { page } = context;
  await openIncidentForm(context, photoCount);
  await page.getByRole('radio', { name: type }).click();
  await page.getByLabel('Where').fill('Steps by shower block B');
  await page.getByLabel('What happened?').fill('A guest slipped on the wet bottom step.');
  await pressButtons(page, 'Submit report');
}

async function reportOffline(context: SceneContext) {
  await context.phone.waitUntilIdle();
  await context.phone.setAirplaneMode(true);
  await reportIncident(context, 'Injury', 2);
  await reportIncident(context, 'Near miss');
}

async function reportRefusedIncident(context: SceneContext) {
  await reportIncident(context, 'Near miss');
  await context.phone.waitUntilIdle();
  await context.page.route('**/api/incidents', route =>
    route.fulfill({ status: 422, json: REFUSAL }),
  );
  await reportIncident(context, 'Injury', 1);
  await getButton(context.page, '1 item needs attention').waitFor();
}

/** Signs a task off in airplane mode after it has been completed on another phone. */
async function completeTaskTwice({ page, phone, user }: SceneContext) {
  const { parks } = await user?.api.get('/me');
  const task = await user?.api.post('/tasks', {
    parkId: parks[0].id,
    moduleKey: 'playground',
    title: 'Inspect the pirate ship, rope bridge and toddler swings after last night’s storm',
    dueAt: new Date().toISOString(),
  });
  await page.reload();
  await phone.waitUntilIdle();
  await phone.setAirplaneMode(true);
  await user?.api.post('/check-records', { clientId: randomUUID(), taskId: task.id });
  await page.getByRole('tab', { name: 'Today' }).click();
  await pressButtons(page, /^Inspect the pirate ship/, 'Review and sign off', 'Sign off', 'Done');
  await phone.setAirplaneMode(false);
  await pressButtons(page, '1 item needs attention');
}

async function skipOverdueTasksOffline({ page, phone, user }: SceneContext) {
  const { parks } = await user?.api.get('/me');
  const task = { parkId: parks[0].id, moduleKey: 'playground', title: 'Play area inspection' };
  for (const dueAt of ['2026-01-05T09:00:00Z', '2026-01-06T09:00:00Z']) {
    await user?.api.post('/tasks', { ...task, dueAt });
  }
  await page.reload();
  await phone.waitUntilIdle();
  await phone.setAirplaneMode(true);
  await pressButtons(page, /^Overdue/, 'Choose checks to skip', 'Select all', 'Skip 2 checks');
  await page.getByLabel('Reason').fill('Closed for resurfacing');
  await pressButtons(page, 'Skip', 'Offline – 1 item waiting');
}

const openSyncScreen = createMoreNavigation(/^Sync/);

const NAVIGATIONS: Record<string, (context: SceneContext) => Promise<unknown>> = {
  empty: openSyncScreen,
  'banner-offline': reportOffline,
  'banner-attention': reportRefusedIncident,
  async waiting(context) {
    await reportOffline(context);
    await openSyncScreen(context);
  },
  async sending(context) {
    await context.phone.failRequests('/incidents');
    await context.phone.stallRequests('/files');
    await reportIncident(context, 'Near miss');
    await reportIncident(context, 'Injury', 3);
    await openSyncScreen(context);
  },
  async refused(context) {
    await reportRefusedIncident(context);
    await openSyncScreen(context);
  },
  'bulk-skip': skipOverdueTasksOffline,
  'already-completed': completeTaskTwice,
  async discard(context) {
    await reportRefusedIncident(context);
    await openSyncScreen(context);
    await pressButtons(context.page, 'Discard');
  },
  async 'sign-out'(context) {
    await reportOffline(context);
    await navigateFromMore(context.page, /^Settings/, 'Sign out');
  },
  photos: context => openIncidentForm(context, 3),
  async 'photo-viewer'(context) {
    await openIncidentForm(context, 3);
    await pressButtons(context.page, 'Photo 2 of 3');
  },
  async 'camera-denied'(context) {
    await context.phone.denyPermission('camera');
    await openIncidentForm(context);
    await pressButtons(context.page, 'Take photo');
    await getButton(context.page, 'Open settings').scrollIntoViewIfNeeded();
  },
};

defineScenes(
  'sync',
  Object.entries(NAVIGATIONS).map(([name, navigate]) => ({
    name,
    role: 'emptyOrganisation',
    navigate,
  })),
);
