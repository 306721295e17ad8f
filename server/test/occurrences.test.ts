import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { getFirstDueAtAfter, listOccurrences } from '../src/features/scheduling/occurrences.js';
import { getDueAt, listScheduledDates } from '../src/features/scheduling/recurrence.js';

const PROPERTY_OPTIONS = { seed: 20270716, numRuns: 150 };
const DAY_MS = 86_400_000;

const shiftDate = (date, dayCount) =>
  new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
const toUtcText = instant => instant.toISOString().slice(0, 16);

/** Created at midnight on Monday 4 January 2027, when London is on UTC. */
function buildSchedule(overrides = {}) {
  return {
    recurrence: 'daily',
    recurrenceInterval: 1,
    startsOn: '2027-01-04',
    dueTimes: ['09:00'],
    createdAt: new Date('2027-01-04T00:00Z'),
    carriedOverOn: null,
    closedPeriods: [],
    ...overrides,
  };
}

function listFromCreation(overrides, lastDate) {
  const schedule = buildSchedule(overrides);
  return listOccurrences(schedule, schedule.createdAt, lastDate);
}

const listDates = (overrides, lastDate) =>
  listFromCreation(overrides, lastDate).map(({ dueOn }) => dueOn);
const listDueTimes = (overrides, lastDate) =>
  listFromCreation(overrides, lastDate).map(({ dueAt }) => toUtcText(dueAt));
const listAvailableTimes = (overrides, lastDate) =>
  listFromCreation(overrides, lastDate).map(({ availableAt }) => toUtcText(availableAt));

afterEach(() => vi.unstubAllEnvs());

describe('recurrence', () => {
  it.each([
    ['daily', 3, '2027-02-26', ['2027-03-01', '2027-03-04']],
    ['weekly', 2, '2027-12-24', ['2028-01-07', '2028-01-21']],
    ['monthly', 1, '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
    ['monthly', 1, '2028-01-31', ['2028-02-29', '2028-03-31']],
    ['monthly', 6, '2027-08-31', ['2028-02-29', '2028-08-31']],
    ['quarterly', 1, '2027-11-30', ['2028-02-29', '2028-05-30']],
    ['yearly', 1, '2028-02-29', ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
  ])('repeats %s × %i from %s', (recurrence, recurrenceInterval, startsOn, expectedDates) => {
    const dates = listDates({ recurrence, recurrenceInterval, startsOn }, expectedDates.at(-1));

    expect(dates).toEqual([startsOn, ...expectedDates]);
  });

  it('keeps the weekday of a start date in the past', () => {
    const dates = listDates({ recurrence: 'weekly', startsOn: '1999-01-01' }, '2027-01-16');

    expect(dates).toEqual(['2027-01-08', '2027-01-15']);
  });
});

describe('clock changes', () => {
  it('moves a skipped time forward an hour', () => {
    const dueTimes = listDueTimes({ startsOn: '2027-03-27', dueTimes: ['01:30'] }, '2027-03-29');

    expect(dueTimes).toEqual(['2027-03-27T01:30', '2027-03-28T01:30', '2027-03-29T00:30']);
  });

  it('uses the first instance of a repeated time', () => {
    const dueTimes = listDueTimes({ startsOn: '2027-10-30', dueTimes: ['01:30'] }, '2027-11-01');

    expect(dueTimes).toEqual(['2027-10-30T00:30', '2027-10-31T00:30', '2027-11-01T01:30']);
  });

  it('merges a skipped time with the time that it moves to', () => {
    const overrides = { startsOn: '2027-03-28', dueTimes: ['01:30', '02:30'] };

    expect(listDueTimes(overrides, '2027-03-28')).toEqual(['2027-03-28T01:30']);
  });
});

describe('first day', () => {
  const createdAt = new Date('2027-01-04T15:00Z');

  it('is due at 23:59 when every due time has passed', () => {
    expect(listDueTimes({ createdAt }, '2027-01-05')).toEqual([
      '2027-01-04T23:59',
      '2027-01-05T09:00',
    ]);
  });

  it('has only its remaining due times when some have passed', () => {
    expect(listDueTimes({ createdAt, dueTimes: ['09:00', '17:00'] }, '2027-01-04')).toEqual([
      '2027-01-04T17:00',
    ]);
  });

  it('has no 23:59 occurrence if the start date has passed', () => {
    expect(listDueTimes({ createdAt, startsOn: '2027-01-03' }, '2027-01-04')).toEqual([]);
  });
});

describe('availability', () => {
  it('starts at midnight for the first daily task and halfway for later ones', () => {
    expect(
      listAvailableTimes({ startsOn: '2027-07-16', dueTimes: ['09:00', '17:00'] }, '2027-07-16'),
    ).toEqual(['2027-07-15T23:00', '2027-07-16T12:00']);
  });

  it('starts at once for the first weekly task and halfway for the next', () => {
    expect(
      listAvailableTimes({ recurrence: 'weekly', startsOn: '2027-01-08' }, '2027-01-15'),
    ).toEqual(['2027-01-04T00:00', '2027-01-11T21:00']);
  });

  it('ignores a due time that passed before the template existed', () => {
    const overrides = { createdAt: new Date('2027-01-04T10:00Z'), dueTimes: ['09:00', '17:00'] };

    expect(listAvailableTimes(overrides, '2027-01-04')).toEqual(['2027-01-04T00:00']);
  });
});

describe('closed periods', () => {
  const closedPeriods = [{ startsOn: '2027-01-05', endsOn: '2027-03-09' }];

  it('drop weekly occurrences', () => {
    expect(listDates({ recurrence: 'weekly', closedPeriods }, '2027-03-15')).toEqual([
      '2027-01-04',
      '2027-03-15',
    ]);
  });

  it('defer several monthly occurrences to one on the first open day', () => {
    expect(listDates({ recurrence: 'monthly', closedPeriods }, '2027-04-04')).toEqual([
      '2027-01-04',
      '2027-03-10',
      '2027-04-04',
    ]);
  });

  it('defer a six-weekly check, which is rarer than monthly', () => {
    const overrides = { recurrence: 'weekly', recurrenceInterval: 6, closedPeriods };

    expect(listDates(overrides, '2027-03-10')).toEqual(['2027-01-04', '2027-03-10']);
  });
});

describe('properties', () => {
  const dateArbitrary = fc.nat(1500).map(dayCount => shiftDate('2027-01-05', dayCount));
  const monthEndArbitrary = fc
    .tuple(fc.integer({ min: 1, max: 48 }), fc.nat(2))
    .map(([month, dayCount]) =>
      new Date(Date.UTC(2027, month, -dayCount)).toISOString().slice(0, 10),
    );
  const timeArbitrary = fc
    .nat(1439)
    .map(minute => new Date(minute * 60_000).toISOString().slice(11, 16));
  const scheduleArbitrary = fc
    .record({
      recurrence: fc.constantFrom('daily', 'weekly', 'monthly', 'quarterly', 'yearly'),
      recurrenceInterval: fc.integer({ min: 1, max: 3 }),
      startsOn: fc.oneof(dateArbitrary, monthEndArbitrary),
      dueTime: timeArbitrary,
      closures: fc.array(fc.tuple(fc.nat(120), fc.nat(60)), { maxLength: 3 }),
    })
    .map(({ dueTime, closures, ...rule }) =>
      buildSchedule({
        ...rule,
        dueTimes: [dueTime],
        closedPeriods: closures.map(([offset, length]) => ({
          startsOn: shiftDate(rule.startsOn, offset),
          endsOn: shiftDate(rule.startsOn, offset + length),
        })),
      }),
    );

  const listCalendarDates = (firstDate, length) =>
    Array.from({ length }, (_, index) => shiftDate(firstDate, index));

  /** An independent model that tests one date instead of stepping between dates. */
  function isScheduled({ recurrence, recurrenceInterval, startsOn }, date) {
    const stepDays = { daily: 1, weekly: 7 }[recurrence];
    if (stepDays) {
      return (
        (Date.parse(date) - Date.parse(startsOn)) % (stepDays * recurrenceInterval * DAY_MS) === 0
      );
    }
    const [startYear, startMonth, startDay] = startsOn.split('-').map(Number);
    const [year, month, day] = date.split('-').map(Number);
    const stepMonths = { monthly: 1, quarterly: 3, yearly: 12 }[recurrence] * recurrenceInterval;
    const daysInMonth = new Date(Date.UTC(year, month, 0)).getUTCDate();
    return (
      ((year - startYear) * 12 + month - startMonth) % stepMonths === 0 &&
      day === Math.min(startDay, daysInMonth)
    );
  }

  function simulateDueDates(schedule, calendarDates) {
    const isDeferrable = !['daily', 'weekly'].includes(schedule.recurrence);
    let isDeferred = false;
    return calendarDates.filter(date => {
      const isClosed = schedule.closedPeriods.some(
        period => period.startsOn <= date && date <= period.endsOn,
      );
      const isDue = isDeferred || isScheduled(schedule, date);
      isDeferred = isDue && isClosed && isDeferrable;
      return isDue && !isClosed;
    });
  }

  it('scheduled dates match a day-by-day model', () => {
    const property = fc.property(scheduleArbitrary, schedule => {
      const dates = listCalendarDates(
        schedule.startsOn,
        schedule.recurrence === 'daily' ? 60 : 1500,
      );

      expect(listScheduledDates(schedule, dates[20], dates.at(-1))).toEqual(
        dates.slice(20).filter(date => isScheduled(schedule, date)),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('occurrences from any day match a simulation of closed periods', () => {
    const property = fc.property(scheduleArbitrary, fc.nat(150), (schedule, todayIndex) => {
      const dates = listCalendarDates(schedule.startsOn, todayIndex + 31);
      const today = dates[todayIndex];

      const occurrences = listOccurrences(schedule, getDueAt(today, '23:59'), dates.at(-1));

      expect(occurrences.map(({ dueOn }) => dueOn)).toEqual(
        simulateDueDates(schedule, dates).filter(date => date > today),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('the next due time after any day matches the simulation', () => {
    const property = fc.property(scheduleArbitrary, fc.nat(200), (schedule, dateIndex) => {
      const dates = listCalendarDates(schedule.startsOn, 1100);
      const expectedDate = simulateDueDates(schedule, dates).find(date => date > dates[dateIndex]);

      expect(getFirstDueAtAfter(schedule, dates[dateIndex])).toEqual(
        getDueAt(expectedDate, schedule.dueTimes[0]),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('an occurrence is the same whichever day computes it', () => {
    const property = fc.property(scheduleArbitrary, fc.nat(99), (schedule, dayCount) => {
      const lastDate = shiftDate(schedule.startsOn, 100);
      const now = getDueAt(shiftDate(schedule.startsOn, dayCount), '23:59');

      expect(listOccurrences(schedule, now, lastDate)).toEqual(
        listFromCreation(schedule, lastDate).filter(({ dueAt }) => dueAt > now),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('a due time outside the skipped hour reads the same on a London clock', () => {
    const clockFormat = new Intl.DateTimeFormat('sv', {
      timeZone: 'Europe/London',
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const dates = fc.oneof(dateArbitrary, fc.constantFrom('2027-03-28', '2027-10-31'));
    const times = timeArbitrary.filter(time => !time.startsWith('01'));
    const property = fc.property(dates, times, (date, time) => {
      expect(clockFormat.format(getDueAt(date, time))).toBe(`${date} ${time}`);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each(['America/Los_Angeles', 'America/Santiago', 'Pacific/Auckland', 'Europe/London'])(
    'occurrences are the same on a server in %s',
    timeZone => {
      const property = fc.property(scheduleArbitrary, schedule => {
        const lastDate = shiftDate(schedule.startsOn, 370);
        vi.stubEnv('TZ', 'UTC');
        const expectedOccurrences = listFromCreation(schedule, lastDate);

        vi.stubEnv('TZ', timeZone);

        expect(new Date('2027-07-16').getTimezoneOffset()).not.toBe(0);
        expect(listFromCreation(schedule, lastDate)).toEqual(expectedOccurrences);
      });
      fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 15, examples: [[buildSchedule()]] });
    },
  );
});
