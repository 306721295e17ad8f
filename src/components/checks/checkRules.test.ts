import {
  buildCheckRecord,
  buildRound,
  buildTask,
  CLARITY_ITEM,
  DONE_FIELDS,
  PH_ITEM,
} from '../../../jest/checkFactories';
import { formatRange, getFailure } from '../../utils/answers';
import { findNextTask } from '../../utils/tasks';
import { createJobValues } from '../jobs/jobForm';
import { createCheckValues, toAnswers } from './form/checkValues';
import { getChartGeometry } from './records/chartGeometry';
import { buildJobPrefill } from './records/jobPrefill';
import { buildDayPlan, listUpcomingEntries } from './tasks/taskSections';

const NOW = new Date('2027-07-16T08:00:00Z');
const getIds = entries => entries.map(entry => entry.task.id);

describe('answers', () => {
  it.each([
    [PH_ITEM, 7.2, undefined],
    [PH_ITEM, 7.8, undefined],
    [PH_ITEM, 0, 'tooLow'],
    [{ max: -18 }, -17, 'tooHigh'],
    [CLARITY_ITEM, false, 'unexpected'],
    [{ expectedValue: false }, false, undefined],
  ])('evaluates %j answered with %j as %s', (item, value, expected) => {
    expect(getFailure(item, value)).toBe(expected);
  });

  it.each([
    [{ min: 7, max: 7.6 }, '7.0 to 7.6'],
    [{ min: 50, unit: '°C' }, 'at least 50\u00A0°C'],
    [{ max: -18, unit: '°C' }, 'no more than −18\u00A0°C'],
  ])('describes the range %j as "%s"', (item, expected) => {
    expect(formatRange(item)).toBe(expected);
  });

  it('restores a draft by item id after the template is reordered', () => {
    const items = [CLARITY_ITEM, PH_ITEM];

    const values = createCheckValues(items, { answers: [{ itemId: 'ph', text: '7,4' }] });

    expect(toAnswers(items, values.answers)).toEqual([{ itemId: 'ph', value: 7.4 }]);
  });

  it('drops the action note of an answer that was corrected to pass', () => {
    const values = [{ itemId: 'ph', text: '7.4', actionNote: 'Dosed it' }];

    expect(toAnswers([PH_ITEM], values)).toEqual([{ itemId: 'ph', value: 7.4 }]);
  });
});

describe('buildDayPlan', () => {
  it('separates overdue, due and finished tasks, and ends at midnight in London', () => {
    const plan = buildDayPlan(
      [
        buildTask({ id: 'yesterday', dueAt: '2027-07-15T11:00:00.000Z' }),
        buildTask({ id: 'earlier', dueAt: '2027-07-16T07:00:00.000Z' }),
        buildTask({ id: 'done', ...DONE_FIELDS }),
        buildTask({ id: 'tonight', dueAt: '2027-07-16T22:59:00.000Z' }),
        buildTask({ id: 'tomorrow', dueAt: '2027-07-16T23:00:00.000Z' }),
      ],
      NOW,
    );

    expect(getIds(plan.overdue)).toEqual(['earlier', 'yesterday']);
    expect(plan.dueSections.map(section => section.heading.title)).toEqual(['Due by 23:59']);
    expect(getIds(plan.finished)).toEqual(['done']);
  });

  it.each([
    [3, 3],
    [4, 1],
  ])('shows a round of %d tasks as %d rows', (taskCount, expectedRowCount) => {
    expect(buildDayPlan(buildRound(taskCount), NOW).dueSections[0].items).toHaveLength(
      expectedRowCount,
    );
  });
});

it('lists only the next occurrence of a template as upcoming', () => {
  const tasks = ['2027-07-18', '2027-07-17'].flatMap(date => buildRound(1, date));

  expect(getIds(listUpcomingEntries(tasks, NOW.toISOString()))).toEqual(['2027-07-17-tub-1']);
});

describe('findNextTask', () => {
  const round = buildRound(10);

  it.each([
    ['Hot tub 1', 'Hot tub 2'],
    ['Hot tub 9', 'Hot tub 10'],
    ['Hot tub 10', 'Hot tub 1'],
  ])('follows %s with %s', (assetName, expected) => {
    const current = round.find(task => task.assetName === assetName);

    expect(findNextTask(round, current, 'member-1', NOW).assetName).toBe(expected);
  });

  it('passes over tasks that are done, unavailable or someone else’s', () => {
    const tasks = [
      DONE_FIELDS,
      { availableAt: '2027-07-16T10:00:00.000Z' },
      { assigneeId: 'member-2' },
      { assigneeId: 'member-1' },
    ].map((fields, index) => buildTask({ id: `other-${index}`, templateId: null, ...fields }));

    expect(findNextTask(tasks, buildTask(), 'member-1', NOW).id).toBe('other-3');
  });
});

describe('buildJobPrefill', () => {
  it('describes a failed reading', () => {
    expect(buildJobPrefill(buildCheckRecord())).toMatchObject({
      title: 'Indoor pool: pH too high',
      description: 'Pool water test, 16 July at 08:30. pH was 8.1 and should be 7.2 to 7.8.',
      sourceRecordId: 'record-1',
    });
  });

  it('separates a value from its unit with an ordinary space', () => {
    const record = buildCheckRecord({ items: [{ ...PH_ITEM, unit: 'mg/l' }] });

    expect(buildJobPrefill(record).description).toContain('8.1 mg/l and should be 7.2 to 7.8 mg/l');
  });

  it('keeps the title within the limit of a job', () => {
    const prefill = buildJobPrefill(buildCheckRecord({ assetName: 'x'.repeat(120) }));

    expect(createJobValues(prefill).title).toHaveLength(120);
  });
});

describe('getChartGeometry', () => {
  const buildReadings = values =>
    values.map((value, index) => ({ value, completedAt: `2027-07-1${index}T08:00:00Z` }));

  it('draws a high reading above the allowed band', () => {
    const { points, band } = getChartGeometry(
      { item: PH_ITEM, readings: buildReadings([7.4, 8.1]) },
      300,
    );

    expect(points.map(({ y }) => y > band.top && y < band.bottom)).toEqual([true, false]);
  });

  it('centres a single reading that has no limits', () => {
    const { points } = getChartGeometry({ item: {}, readings: buildReadings([5]) }, 300);

    expect(points).toMatchObject([{ x: 150, y: 60 }]);
  });
});
