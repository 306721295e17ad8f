import { navigateFromMore, pressButtons } from './support/buttons';
import { fillField } from './support/fields';
import { expect, test } from './support/fixtures';

const SUPPORT_EMAIL = 'support@pitchwarden.example';
const QUESTION = 'How do I pause the pool checks?';
const REPLY = 'Add a closed period in the park’s settings.';

test('a support request is answered through the e-mailed link', async ({
  page,
  browser,
  phone,
  inbox,
  admin,
}) => {
  await phone.openApp(admin);
  await navigateFromMore(page, /^Support/);
  await fillField(page, 'Subject', 'Checks over the winter');
  await fillField(page, 'Message', QUESTION);
  await pressButtons(page, 'Send request');
  await expect(page.getByRole('button', { name: /^Checks over the winter/ })).toBeVisible();

  const [{ ticketNumber }] = await admin.api.listItems('/support-tickets');
  const subjectPattern = new RegExp(`Support request ${ticketNumber}:`);
  const requestMail = await inbox.waitForMessage(SUPPORT_EMAIL, subjectPattern);
  const supportPage = await browser.newPage({ javaScriptEnabled: false });
  await supportPage.goto(requestMail.text.match(/http\S+/)?.[0] ?? '');
  await expect(supportPage.getByText(QUESTION)).toBeVisible();
  await supportPage.getByLabel('Your reply').fill(REPLY);
  await supportPage.getByRole('button', { name: 'Send reply' }).click();
  await expect(supportPage.getByText('Alice Hart has been notified.')).toBeVisible();
  await supportPage.close();

  await page.reload();
  await pressButtons(page, 'Notifications, 1 unread', /^Pitchwarden support replied/);
  await expect(page.getByText(REPLY)).toBeVisible();
  expect((await inbox.waitForMessage(admin.email, subjectPattern)).text).toContain(REPLY);
});
