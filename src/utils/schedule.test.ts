import { describeFrequency, describeItem, describeSchedule, isDueAtEndOfDay } from './schedule';

const DAILY_SCHEDULE = {
  recurrence: 'daily',
  recurrenceInterval: 1,
  dueTimes: ['09:00'],
  startsOn: '2027-07-16',
};

it.each([
  [{ dueTimes: ['17:00', '09:00', '13:00', '09:00'] }, 'Every day at 09:00, 13:00 and 17:00'],
  [{ recurrence: 'weekly', recurrenceInterval: 2 }, 'Every 2 weeks on Friday at 09:00'],
  [{ recurrence: 'quarterly', recurrenceInterval: 2 }, 'Every 6 months on the 16th at 09:00'],
  [
    { recurrence: 'monthly', startsOn: '2027-01-31' },
    'Every month on the 31st (or the month’s last day) at 09:00',
  ],
  [{ recurrence: 'yearly' }, 'Every year on 16 July at 09:00'],
  [{ recurrence: 'on_demand', dueTimes: [] }, 'On demand'],
])('describes the schedule %j', (overrides, expectedText) => {
  expect(describeSchedule({ ...DAILY_SCHEDULE, ...overrides })).toBe(expectedText);
});

it.each([
  [{ dueTimes: ['09:00', '17:00'] }, 'Twice a day'],
  [{ dueTimes: ['09:00', '13:00', '17:00'] }, '3 times a day'],
  [{ dueTimes: ['09:00', '17:00'], recurrenceInterval: 2 }, 'Every 2 days'],
])('describes the frequency %j', (overrides, expectedText) => {
  expect(describeFrequency({ ...DAILY_SCHEDULE, ...overrides })).toBe(expectedText);
});

it.each([
  [{ kind: 'number', min: -22, max: -18, unit: '°C' }, 'Number · −22 to −18\u00A0°C'],
  [{ kind: 'number', max: 0 }, 'Number · no more than 0'],
  [{ kind: 'number', min: 0 }, 'Number · at least 0'],
  [{ kind: 'number' }, 'Number'],
  [{ kind: 'bool', expectedValue: false }, 'Yes/no · “No” passes'],
])('describes the item %j', (item, expectedText) => {
  expect(describeItem(item)).toBe(expectedText);
});

it.each([
  ['2027-07-16', ['08:59'], true],
  ['2027-07-16', ['08:59', '09:01'], false],
  ['2027-07-15', ['08:59'], false],
])(
  'at 09:00 on 16 July, a start on %s at %j is due at 23:59: %s',
  (startsOn, dueTimes, expected) => {
    expect(isDueAtEndOfDay(startsOn, dueTimes, new Date('2027-07-16T08:00Z'))).toBe(expected);
  },
);
