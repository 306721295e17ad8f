export function buildCheckTemplate(overrides = {}) {
  return {
    id: 'template-1',
    parkId: 'park-1',
    moduleKey: 'pool_hottub',
    version: 1,
    title: 'Pool water test',
    items: [
      { id: 'ph', label: 'pH', kind: 'number', min: 7.2, max: 7.8 },
      { id: 'clarity', label: 'Is the water clear?', kind: 'bool' },
    ],
    assetIds: [],
    activeAssetCount: 0,
    recurrence: 'daily',
    recurrenceInterval: 1,
    dueTimes: ['10:00'],
    startsOn: '2027-07-01',
    defaultAssigneeId: null,
    runsDuringClosedPeriod: false,
    active: true,
    starterKey: null,
    nextDueAt: '2027-07-16T09:00:00.000Z',
    createdAt: '2027-07-01T08:00:00.000Z',
    ...overrides,
  };
}

export function buildStarterTemplate(overrides = {}) {
  return {
    key: 'hot-tub-test',
    moduleKey: 'pool_hottub',
    title: 'Hot tub water test',
    summary: 'Test the water twice a day.',
    guidanceTitle: 'HSG282',
    assetType: 'Hot tub',
    items: [{ id: 'bromine', label: 'Bromine', kind: 'number', min: 4, max: 6, unit: 'mg/l' }],
    recurrence: 'daily',
    recurrenceInterval: 1,
    dueTimes: ['11:00', '17:00'],
    runsDuringClosedPeriod: false,
    ...overrides,
  };
}

/** A facility with a twice-daily check of each asset and a monthly check of the whole park. */
export function buildHotTubFacility({ existingCount = 0, isAdded = false } = {}) {
  const labSamples = {
    key: 'lab-samples',
    title: 'Lab samples',
    recurrence: 'monthly',
    assetType: null,
  };
  return {
    key: 'hot-tubs',
    label: 'Hot tubs',
    description: 'Water tests and lab samples.',
    moduleKey: 'pool_hottub',
    isPreselected: false,
    asset: { countLabel: 'Number of hot tubs', defaultCount: 10, existingCount },
    checks: [
      buildStarterTemplate({ startOffsetDays: 0, isAdded }),
      buildStarterTemplate({ ...labSamples, startOffsetDays: 9, isAdded }),
    ],
  };
}
