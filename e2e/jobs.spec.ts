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
    await page.getByRole('button', { name: 'Report a fault' }).click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Leaking tap');
    await phone.attachFiles(page.getByRole('button', { name: 'Take photo' }), samplePhoto);
    await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
    await page.getByRole('button', { name: 'Raise job' }).click();
    await page.getByRole('button', { name: /Leaking tap/ }).click();
  });

  await test.step('assign it', async () => {
    await page.getByRole('button', { name: /Assignee/ }).click();
    await page.getByRole('radio', { name: /Sam Price/ }).click();
    await expect(page.getByRole('button', { name: /Sam Price.*Assignee/ })).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  await test.step('mention the assignee', async () => {
    const commentInput = page.getByRole('textbox', { name: 'Write a comment' });
    await commentInput.pressSequentially('@sa');
    await page.getByRole('button', { name: 'Mention Sam Price' }).click();
    await commentInput.pressSequentially('today please');
    await page.getByRole('button', { name: 'Send comment' }).click();
    await expect(page.getByRole('button', { name: /@Sam Price today please/ })).toBeInViewport();
    const { items: notifications } = await staff.api.get('/notifications');
    expect(notifications).toMatchObject([{ kind: 'mention' }, { kind: 'assignment' }]);
  });

  await test.step('finish it as the assignee', async () => {
    await phone.openApp(staff);
    await page.getByRole('tab', { name: 'Jobs' }).click();
    await page.getByRole('checkbox', { name: 'Mine' }).click();
    await page.getByRole('button', { name: /Leaking tap/ }).click();
    await page.getByRole('button', { name: 'Mark as done' }).click();
    await expect(page.getByRole('button', { name: 'Reopen job' })).toBeVisible();
  });

  expect((await manager.api.get('/maintenance-jobs')).items).toMatchObject([
    { status: 'done', completedByName: 'Sam Price', photoIds: [expect.any(String)] },
  ]);
});
