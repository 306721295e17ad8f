import { pressButtons } from './support/buttons';
import { fillField } from './support/fields';
import { expect, test } from './support/fixtures';
import { samplePhoto } from './support/sampleFiles';

test('a fault is reported, assigned, discussed and finished', async ({
  page,
  phone,
  manager,
  staff,
}) => {
  await phone.openApp(manager);

  await test.step('report the fault with a photo', async () => {
    await page.getByRole('tab', { name: 'Jobs' }).click();
    await pressButtons(page, 'Report a fault');
    await fillField(page, 'Title', 'Leaking tap');
    await phone.attachFiles(page.getByRole('button', { name: 'Take photo' }), samplePhoto);
    await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
    await pressButtons(page, 'Raise job', /Leaking tap/);
  });

  await test.step('assign it', async () => {
    await pressButtons(page, /Assignee/);
    await page.getByRole('radio', { name: /Sam Price/ }).click();
    await expect(page.getByRole('button', { name: /Sam Price.*Assignee/ })).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  await test.step('mention the assignee', async () => {
    const commentInput = page.getByRole('textbox', { name: 'Write a comment' });
    await commentInput.pressSequentially('@sa');
    await pressButtons(page, 'Mention Sam Price');
    await commentInput.pressSequentially('today please');
    await pressButtons(page, 'Send comment');
    await expect(page.getByRole('button', { name: /@Sam Price today please/ })).toBeInViewport();
    const notifications = await staff.api.listItems('/notifications');
    expect(notifications).toMatchObject([{ kind: 'mention' }, { kind: 'assignment' }]);
  });

  await test.step('finish it as the assignee', async () => {
    await phone.openApp(staff);
    await page.getByRole('tab', { name: 'Jobs' }).click();
    await page.getByRole('checkbox', { name: 'Mine' }).click();
    await pressButtons(page, /Leaking tap/, 'Mark as done');
    await expect(page.getByRole('button', { name: 'Reopen job' })).toBeVisible();
  });

  expect(await manager.api.listItems('/maintenance-jobs')).toMatchObject([
    { status: 'done', completedByName: 'Sam Price', photoIds: [expect.any(String)] },
  ]);
});
