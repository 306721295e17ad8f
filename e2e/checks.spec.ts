import { randomUUID } from 'node:crypto';
import { pressButtons } from './support/buttons';
import { openWaterTest, scheduleWaterTest, signOffWaterTest } from './support/checks';
import { expect, test } from './support/fixtures';

test('a round is completed with "Next check" and never returns to the list', async ({
  page,
  phone,
  manager,
  staff,
}) => {
  const assetNames = ['Hot tub 1', 'Hot tub 2', 'Hot tub 9', 'Hot tub 10'];
  await scheduleWaterTest(manager, assetNames);
  await phone.openApp(staff);
  await openWaterTest(page);

  for (const [index, assetName] of assetNames.entries()) {
    await pressButtons(page, index === 0 ? 'Start round' : 'Next check');
    await signOffWaterTest(page, `7.${index + 2}`);
    await expect(page.getByText(`${assetName} · Due today`)).toBeVisible();
  }
  await pressButtons(page, 'Done');

  await expect(page.getByRole('progressbar', { name: '4 of 4 checks done' })).toBeVisible();
  const getReadings = async () =>
    Object.fromEntries(
      (await staff.api.listItems('/check-records')).map(record => [
        record.assetName,
        record.answers[0].value,
      ]),
    );
  await expect
    .poll(getReadings)
    .toEqual({ 'Hot tub 1': 7.2, 'Hot tub 2': 7.3, 'Hot tub 9': 7.4, 'Hot tub 10': 7.5 });
});

test('a second completion is refused and kept as an extra record', async ({
  page,
  phone,
  manager,
  staff,
}) => {
  await scheduleWaterTest(manager, ['Indoor pool']);
  await phone.openApp(staff);
  await phone.waitUntilIdle();
  await phone.setAirplaneMode(true);
  const [task] = await manager.api.listItems('/tasks');
  const answers = [{ itemId: 'ph', value: 7.3 }];
  await manager.api.post('/check-records', { taskId: task.id, answers, clientId: randomUUID() });
  await openWaterTest(page);
  await signOffWaterTest(page, '7.6');

  await phone.setAirplaneMode(false);
  await expect(page.getByRole('alert')).toContainText('Mark Reid already completed this check');
  await pressButtons(page, 'Keep as an extra record');

  await expect(page.getByText('Saved as an extra record.')).toBeVisible();
  expect(await staff.api.listItems('/check-records')).toMatchObject([
    { completedByName: 'Sam Price', isExtra: true, taskId: null, answers: [{ value: 7.6 }] },
    { completedByName: 'Mark Reid', isExtra: false, taskId: task.id },
  ]);
});
