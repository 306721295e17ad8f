import { readFile } from 'node:fs/promises';
import { navigateFromMore, pressButtons } from './support/buttons';
import { createDocument, getDateInDays } from './support/documents';
import { expect, test } from './support/fixtures';
import { samplePdf, samplePhoto } from './support/sampleFiles';

test('a manager uploads a certificate and reads it', async ({ page, phone, manager }) => {
  await phone.openApp(manager);
  await navigateFromMore(page, /^Documents/, 'Upload');

  await phone.attachFiles(page.getByRole('button', { name: 'Choose a file' }), samplePdf);
  await expect(page.getByRole('button', { name: 'Remove file' })).toBeVisible();
  await page.getByLabel('Title').fill('Gas record, Lodge 14');
  await pressButtons(page, /^Module/);
  await page.getByRole('radio', { name: 'Gas safety' }).click();
  await pressButtons(page, /^Expiry date/);
  await phone.pickDateTime({ date: getDateInDays(25) });
  await pressButtons(page, 'Save document', /^Gas record.*25 days left/);

  await expect(page.getByAltText('Page 2')).toBeVisible();
});

test('an opened document reopens and is shared offline', async ({
  page,
  phone,
  admin,
  staff,
  park,
}) => {
  await createDocument(admin, park.id);
  await phone.openApp(staff);
  await navigateFromMore(page, /^Documents/, /^Gas record/);
  await expect(page.getByAltText('Page 1')).toBeVisible();

  await phone.setAirplaneMode(true);
  await page.reload();
  await navigateFromMore(page, /^Documents/, /^Gas record/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButtons(page, 'Share'),
  ]);

  await expect(page.getByAltText('Page 1')).toBeVisible();
  expect(await readFile(await download.path())).toEqual(samplePdf.buffer);
});

test('renewing keeps the old version, and deleting the renewal restores it', async ({
  page,
  phone,
  manager,
  park,
}) => {
  await createDocument(manager, park.id, { expiresOn: getDateInDays(-4) });
  await phone.openApp(manager);
  await navigateFromMore(page, /^Documents/, /^Gas record/, 'Renew');

  await phone.attachFiles(page.getByRole('button', { name: 'Take photo' }), samplePhoto);
  await expect(page.getByText('File attached')).toBeVisible();
  await page.getByRole('checkbox', { name: '1 year' }).click();
  await pressButtons(page, 'Save new version');
  await expect(page.getByRole('button', { name: /2 versions.*In date/ })).toBeVisible();

  await pressButtons(page, 'More actions', 'Delete this version', 'Delete');
  await expect(page.getByRole('button', { name: /^Gas record.*Expired/ })).toBeVisible();
});
