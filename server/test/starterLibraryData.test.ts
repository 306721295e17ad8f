import { describe, expect, it } from 'vitest';
import { MODULE_KEYS } from '../src/features/modules/moduleKeys.js';
import { STARTER_FACILITIES } from '../src/features/starterLibrary/facilities.js';
import { STARTER_TEMPLATES } from '../src/features/starterLibrary/templates/index.js';

const SLUG_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

const templateKeys = STARTER_TEMPLATES.map(template => template.key);
const facilityKeys = STARTER_FACILITIES.map(facility => facility.key);
const facilityTemplateKeys = STARTER_FACILITIES.flatMap(facility => facility.templateKeys);
const items = STARTER_TEMPLATES.flatMap(template =>
  template.items.map(item => ({ ...item, templateKey: template.key })),
);

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function getFacilityTemplates(facility) {
  return STARTER_TEMPLATES.filter(template => facility.templateKeys.includes(template.key));
}

function hasLimit(item) {
  return item.min !== undefined || item.max !== undefined;
}

function countDailyTasks(facility, assetCount = facility.asset?.defaultCount) {
  return getFacilityTemplates(facility)
    .filter(template => template.recurrence === 'daily')
    .map(template => template.dueTimes.length * (template.assetType ? assetCount : 1))
    .reduce((total, taskCount) => total + taskCount, 0);
}

describe('starter templates', () => {
  it('number at least 60', () => {
    expect(STARTER_TEMPLATES.length).toBeGreaterThanOrEqual(60);
  });

  it('cover every module', () => {
    const moduleKeys = STARTER_TEMPLATES.map(template => template.moduleKey);

    expect(new Set(moduleKeys)).toEqual(new Set(MODULE_KEYS));
  });

  it('have unique keys', () => {
    expect(findDuplicates(templateKeys)).toEqual([]);
  });

  it('use slugs as keys', () => {
    expect(templateKeys.filter(key => !SLUG_PATTERN.test(key))).toEqual([]);
  });

  it('have unique titles', () => {
    expect(findDuplicates(STARTER_TEMPLATES.map(template => template.title))).toEqual([]);
  });

  it('have titles of at most 30 characters', () => {
    expect(STARTER_TEMPLATES.filter(template => template.title.length > 30)).toEqual([]);
  });

  it('have a positive integer recurrenceInterval', () => {
    const invalidTemplates = STARTER_TEMPLATES.filter(
      ({ recurrenceInterval }) => !Number.isInteger(recurrenceInterval) || recurrenceInterval < 1,
    );

    expect(invalidTemplates).toEqual([]);
  });

  it('have empty dueTimes if and only if recurrence is on_demand', () => {
    const untimedTemplates = STARTER_TEMPLATES.filter(({ dueTimes }) => dueTimes.length === 0);

    expect(untimedTemplates).toEqual(
      STARTER_TEMPLATES.filter(({ recurrence }) => recurrence === 'on_demand'),
    );
  });

  it('format dueTimes as HH:mm', () => {
    const dueTimes = STARTER_TEMPLATES.flatMap(template => template.dueTimes);

    expect(dueTimes.filter(dueTime => !TIME_PATTERN.test(dueTime))).toEqual([]);
  });

  it('list dueTimes in strictly ascending order', () => {
    for (const { key, dueTimes } of STARTER_TEMPLATES) {
      expect(dueTimes, key).toEqual([...new Set(dueTimes)].sort());
    }
  });

  it('each have an item that can fail', () => {
    const invalidTemplates = STARTER_TEMPLATES.filter(
      template => !template.items.some(item => item.kind === 'bool' || hasLimit(item)),
    );

    expect(invalidTemplates).toEqual([]);
  });

  it.each(['outlet-flushing', 'gas-safety-check'])('run %s during a closed period', key => {
    const template = STARTER_TEMPLATES.find(candidate => candidate.key === key);

    expect(template.runsDuringClosedPeriod).toBe(true);
  });
});

describe('starter items', () => {
  it('have ids that are unique within their template', () => {
    expect(findDuplicates(items.map(item => `${item.templateKey}/${item.id}`))).toEqual([]);
  });

  it('use slugs as ids', () => {
    expect(items.filter(item => !SLUG_PATTERN.test(item.id))).toEqual([]);
  });

  it('never have min greater than max', () => {
    expect(items.filter(item => item.min > item.max)).toEqual([]);
  });

  it('have limits and units only when kind is number', () => {
    const nonNumberItems = items.filter(item => item.kind !== 'number');

    expect(nonNumberItems.filter(item => hasLimit(item) || item.unit)).toEqual([]);
  });

  it('are labelled with a question if and only if kind is bool', () => {
    const questionItems = items.filter(item => item.label.endsWith('?'));

    expect(questionItems).toEqual(items.filter(item => item.kind === 'bool'));
  });

  it('have expectedValue false if and only if the label is an "Any …?" defect question', () => {
    const defectItems = items.filter(item => /^Any .*\?$/.test(item.label));

    expect(defectItems).toEqual(items.filter(item => item.expectedValue === false));
  });

  it('have labels of at most 60 characters', () => {
    expect(items.filter(item => item.label.length > 60)).toEqual([]);
  });
});

describe('starter facilities', () => {
  it('have unique keys', () => {
    expect(findDuplicates(facilityKeys)).toEqual([]);
  });

  it('reference existing templates', () => {
    expect(facilityTemplateKeys.filter(key => !templateKeys.includes(key))).toEqual([]);
  });

  it('never share a template', () => {
    expect(findDuplicates(facilityTemplateKeys)).toEqual([]);
  });

  it('never share an asset type', () => {
    const assetTypes = STARTER_FACILITIES.flatMap(facility => facility.asset?.type ?? []);

    expect(findDuplicates(assetTypes)).toEqual([]);
  });

  it('define the asset type and module that their asset templates require', () => {
    for (const facility of STARTER_FACILITIES) {
      const assetTemplates = getFacilityTemplates(facility).filter(({ assetType }) => assetType);

      for (const { key, assetType, moduleKey } of assetTemplates) {
        expect(facility.asset, key).toMatchObject({ type: assetType, moduleKey });
      }
    }
  });

  it('define no unused asset', () => {
    for (const facility of STARTER_FACILITIES.filter(({ asset }) => asset)) {
      const assetTypes = getFacilityTemplates(facility).map(template => template.assetType);

      expect(assetTypes, facility.key).toContain(facility.asset.type);
    }
  });

  it('schedule 120 daily tasks for 60 hot tubs', () => {
    const hotTubFacility = STARTER_FACILITIES.find(facility => facility.key === 'hot-tubs');

    expect(countDailyTasks(hotTubFacility, 60)).toBe(120);
  });

  it('schedule 2 daily tasks for the preselected set', () => {
    const taskCount = STARTER_FACILITIES.filter(facility => facility.isPreselected).reduce(
      (total, facility) => total + countDailyTasks(facility),
      0,
    );

    expect(taskCount).toBe(2);
  });
});
