import { buildTask } from '../../jest/checkFactories';
import { buildMember, buildPark } from '../../jest/factories';
import { decodeAlertTarget } from './alerts';
import { planReminders } from './reminders';

const defaultOptions = {
  member: buildMember(),
  parks: [buildPark()],
  now: new Date('2027-07-16T08:00:00Z'),
  clockOffsetMs: 0,
};

const planWithDefaults = (tasks, options?) =>
  planReminders(tasks, { ...defaultOptions, ...options });

it('triggers an hour before dueAt', () => {
  expect(planWithDefaults([buildTask()])).toMatchObject([
    {
      title: 'Due soon: Pool water test',
      body: 'Birch Park · Due 12:00 · Indoor pool',
      triggerAt: Date.parse('2027-07-16T10:00:00Z'),
    },
  ]);
});

it('converts the trigger to a device clock that is five minutes slow', () => {
  const [reminder] = planWithDefaults([buildTask()], { clockOffsetMs: 300_000 });

  expect(reminder.triggerAt).toBe(Date.parse('2027-07-16T09:55:00Z'));
});

it('groups the tasks of one park and due time into a reminder that opens the list', () => {
  const reminders = planWithDefaults([buildTask(), buildTask({ id: 'task-2' })]);

  expect(reminders).toMatchObject([{ title: '2 checks are due soon' }]);
  expect(decodeAlertTarget(reminders[0])).toMatchObject({
    targetType: 'task_list',
    dueAt: buildTask().dueAt,
  });
});

it.each([
  ['is assigned to someone else', { assigneeId: 'member-2' }],
  ['belongs to a park that the member is not assigned to', { parkId: 'park-2' }],
  ['is overdue', { dueAt: '2027-07-16T07:00:00.000Z' }],
])('leaves out a task that %s', (_description, overrides) => {
  expect(planWithDefaults([buildTask(overrides)])).toEqual([]);
});

it('keeps the nearest 48 reminders', () => {
  const tasks = Array.from({ length: 60 }, (_, index) =>
    buildTask({ title: `Check ${index}`, dueAt: new Date(Date.UTC(2027, 7, index)).toISOString() }),
  );

  const reminders = planWithDefaults(tasks.reverse());

  expect(reminders).toHaveLength(48);
  expect(reminders.at(-1).title).toBe('Due soon: Check 47');
});
