import { createUniqueEmail } from './support/Accounts';
import { expect, test } from './support/fixtures';

test('a test login opens the seeded organisation in the phone frame', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await page.getByRole('button', { name: 'Sign in as admin' }).click();

  const app = page.getByTitle('Pitchwarden app').contentFrame();
  await app.getByRole('tab', { name: 'More' }).click();
  await expect(app.getByRole('button', { name: 'Ruth Okafor' })).toBeVisible();
});

test('the inbox shows a sign-in code in a narrow window', async ({ page, request, inbox }) => {
  const email = createUniqueEmail();
  await request.post('/api/auth/code', { data: { email } });
  const code = await inbox.waitForSignInCode(email);
  await page.goto('/');

  await page.getByRole('button', { name: 'Open dev panel' }).click();

  await expect(page.getByRole('button', { name: `Copy code ${code}` })).toBeVisible();
});

test('airplane mode fails API requests after a reload', async ({ page, phone }) => {
  await phone.openApp();
  await phone.setAirplaneMode(true);

  await page.reload();

  await expect(page.evaluate(() => fetch('/api/health'))).rejects.toThrow('Network request failed');
});

test('the text size setting scales each text up to its own limit', async ({ page, phone }) => {
  await phone.openApp();

  await phone.setTextScale(2);

  await expect(page.getByRole('textbox')).toHaveCSS('font-size', '32px');
  await expect(page.getByText('Pitchwarden', { exact: true })).toHaveCSS('font-size', '39.2px');
});
