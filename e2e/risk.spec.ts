import { navigateFromMore, pressButtons } from './support/buttons';
import { fillField } from './support/fields';
import { expect, test } from './support/fixtures';

test('an unsaved assessment survives a restart, and staff read it once approved', async ({
  page,
  phone,
  manager,
  staff,
}) => {
  await phone.openApp(manager);
  await navigateFromMore(page, /^Risk assessments/, 'New assessment');
  await fillField(page, 'Title', 'Indoor pool');
  await pressButtons(page, 'Add hazard');
  await fillField(page, 'Hazard', 'Wet tiles');
  await page.getByRole('radio', { name: 'Likelihood 4, severity 4' }).click();
  await fillField(page, 'Controls', 'Anti-slip matting');
  await pressButtons(page, 'Risk after controls');
  await page
    .getByRole('radiogroup', { name: 'Risk after controls' })
    .getByRole('radio', { name: 'Likelihood 2, severity 3' })
    .click();
  await pressButtons(page, 'Done', 'Save hazard');
  await expect(page.getByRole('button', { name: /^Wet tiles/ })).toBeVisible();

  await page.reload();
  await pressButtons(page, 'Approve');
  await expect(page.getByRole('button', { name: 'Mark reviewed' })).toBeVisible();

  await phone.openApp(staff);
  await navigateFromMore(page, /^Risk assessments/);
  await expect(
    page.getByRole('button', { name: /^Indoor pool.*16 · High.*6 · Low/ }),
  ).toBeVisible();
});
