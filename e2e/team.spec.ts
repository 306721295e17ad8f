import { createUniqueEmail } from './support/Accounts';
import { navigateFromMore, pressButtons } from './support/buttons';
import { fillField } from './support/fields';
import { expect, test } from './support/fixtures';

test('an invitee joins on sign-in and can decline the organisation', async ({
  page,
  phone,
  inbox,
  accounts,
  admin,
}) => {
  const email = createUniqueEmail('sam');
  await phone.openApp(admin);
  await navigateFromMore(page, /^Team/, 'Invite');
  await fillField(page, 'E-mail address', email);
  await pressButtons(page, 'Send invitation');
  await inbox.waitForMessage(email, /invited to join Lakeside Holidays/);

  await phone.openApp(await accounts.signIn(email));
  await expect(page.getByRole('heading', { name: 'Welcome to Lakeside Holidays' })).toBeVisible();
  await pressButtons(page, 'Not my organisation', 'Leave');

  await expect(page.getByRole('heading', { name: 'Create organisation' })).toBeVisible();
});
