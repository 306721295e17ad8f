import { buildHotTubFacility } from '../../../jest/scheduleFactories';
import { createSetupSchema, getSetupPlan } from './setupPlan';

function buildValues(countText, excludedStarterKeys = []) {
  return {
    facilityKeys: ['hot-tubs'],
    assetCounts: { 'hot-tubs': countText },
    excludedStarterKeys,
    startsOn: '2027-07-16',
  };
}

it('counts the checks, assets and daily tasks of a new facility', () => {
  const plan = getSetupPlan([buildHotTubFacility()], buildValues('60'));

  expect(plan).toMatchObject({ newCheckCount: 2, newAssetCount: 60, dailyTaskCount: 120 });
});

it('does not count an excluded check', () => {
  const plan = getSetupPlan([buildHotTubFacility()], buildValues('60', ['hot-tub-test']));

  expect(plan).toMatchObject({ newCheckCount: 1, dailyTaskCount: 0 });
});

it('plans only the new assets of a facility that is already set up', () => {
  const plan = getSetupPlan(
    [buildHotTubFacility({ existingCount: 58, isAdded: true })],
    buildValues('60'),
  );

  expect(plan).toMatchObject({
    checks: [{ key: 'hot-tub-test', assetCount: 2 }],
    newCheckCount: 0,
    dailyTaskCount: 4,
  });
});

it.each(['', '4', '5.5', '501', 'many'])(
  'refuses the count "%s" when 5 assets exist',
  countText => {
    const schema = createSetupSchema([buildHotTubFacility({ existingCount: 5 })], '2027-07-16');

    expect(schema.safeParse(buildValues(countText)).error.issues).toMatchObject([
      { path: ['assetCounts', 'hot-tubs'], message: 'Enter a whole number from 5 to 500.' },
    ]);
  },
);
