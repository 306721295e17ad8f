import { createMoreNavigation, navigateFromMore, pressButtons } from '../support/buttons';
import { createDocument } from '../support/documents';
import { openModule } from '../support/moduleNavigation';
import { samplePdf } from '../support/sampleFiles';
import { buildRequestScenes, defineScenes } from '../support/scenes';

const LONG_TITLE =
  'Landlord gas safety record for the Tŷ Gwyn accessible lodge and its outdoor kitchen';

const openList = (...buttonNames) => createMoreNavigation(/^Documents/, ...buttonNames);

function openGasRecord(...buttonNames) {
  return async ({ page }) => {
    await navigateFromMore(page, /^Documents/, /^Gas record, Lodge 14/);
    await page.getByAltText('Page 1').waitFor();
    await pressButtons(page, ...buttonNames);
  };
}

defineScenes('documents', [
  { name: 'list', role: 'manager', navigate: openList() },
  { name: 'empty', role: 'emptyOrganisation', navigate: openList() },
  { name: 'offline', role: 'staff', navigate: openList(), isOffline: true },
  ...buildRequestScenes('/documents', { role: 'manager', navigate: openList() }),
  {
    name: 'search',
    role: 'manager',
    async navigate({ page }) {
      await navigateFromMore(page, /^Documents/, 'Search');
      await page.getByRole('searchbox').fill('gas');
    },
  },
  {
    name: 'no-results',
    role: 'staff',
    async navigate({ page }) {
      await navigateFromMore(page, /^Documents/, 'Search');
      await page.getByRole('searchbox').fill('chlorine');
      await page.getByRole('checkbox', { name: /^Expired/ }).click();
    },
  },
  {
    name: 'module-tab',
    role: 'manager',
    navigate: ({ page }) => openModule(page, 'Gas safety', 'Documents'),
  },
  {
    name: 'coverage',
    role: 'manager',
    async navigate({ page }) {
      await openModule(page, 'Gas safety', 'Documents');
      await pressButtons(page, /^Certificates by asset/);
    },
  },
  { name: 'viewer', role: 'manager', navigate: openGasRecord() },
  {
    name: 'viewer-photo',
    role: 'staff',
    async navigate({ page }) {
      await navigateFromMore(page, /^Documents/, /^Test kit/);
      await page.getByRole('button', { name: 'Share', disabled: false }).waitFor();
    },
    isOffline: true,
  },
  {
    name: 'viewer-downloading',
    role: 'staff',
    prepare: ({ phone }) => phone.stallRequests('/files'),
    navigate: openList(/^Gas record, Lodge 9/),
  },
  {
    name: 'viewer-unreadable',
    role: 'emptyOrganisation',
    async prepare({ user }) {
      const { parks } = await user.api.get('/me');
      const file = { ...samplePdf, buffer: samplePdf.buffer.subarray(0, 100) };
      await createDocument(user, parks[0].id, { file, title: LONG_TITLE });
    },
    async navigate({ page }) {
      await navigateFromMore(page, /^Documents/, /^Landlord/);
      await page.getByText('This file can’t be shown here').waitFor();
    },
  },
  { name: 'history', role: 'manager', navigate: openGasRecord(/3 versions/) },
  { name: 'menu', role: 'manager', navigate: openGasRecord('More actions') },
  {
    name: 'delete',
    role: 'manager',
    navigate: openGasRecord('More actions', 'Delete this version'),
  },
  { name: 'edit', role: 'manager', navigate: openGasRecord('More actions', 'Edit document') },
  { name: 'renew', role: 'manager', navigate: openGasRecord('Renew') },
  { name: 'upload-invalid', role: 'manager', navigate: openList('Upload', 'Save document') },
  { name: 'upload-offline', role: 'manager', navigate: openList('Upload'), isOffline: true },
  {
    name: 'uploading',
    role: 'manager',
    async navigate({ page, phone }) {
      await openGasRecord('Renew')({ page });
      await phone.stallRequests('/files');
      await phone.attachFiles(page.getByRole('button', { name: 'Choose a file' }), samplePdf);
      await page.getByText(samplePdf.name).waitFor();
      await page.getByRole('checkbox', { name: '1 year' }).click();
      await pressButtons(page, 'Save new version');
    },
  },
]);
