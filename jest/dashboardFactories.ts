import { MODULE_KEYS } from '../src/utils/modules';
import { buildPage } from './factories';

const score = { doneCount: 47, scoredCount: 50, compliancePercent: 94 };
const trend = Array(30).fill(94);

export function buildParkSummary(overrides = {}) {
  return {
    id: 'park-1',
    name: 'Birch Park',
    postcode: 'LA23 1LF',
    ...score,
    trend,
    overdueCount: 2,
    dueTodayCount: 11,
    openIncidentCount: 1,
    ownIncidentClientIds: [],
    expiringDocumentCount: 3,
    expiredDocumentCount: 1,
    hasTemplates: true,
    isClosedToday: false,
    ...overrides,
  };
}

export function buildDashboard(parks = [buildParkSummary()]) {
  return { ...score, trend, parks };
}

export function buildComplianceBreakdown() {
  const total = {
    ...score,
    onTimeCount: 43,
    lateCount: 4,
    failedCount: 5,
    overdueCount: 2,
    skippedCount: 1,
  };
  return {
    startsOn: '2027-06-17',
    endsOn: '2027-07-16',
    total,
    days: [{ date: '2027-07-16', ...score }],
    modules: [{ moduleKey: 'fire', ...total }],
  };
}

/** `overridesByKey` maps a module key to the fields in which it differs from an unused module. */
export function buildModulePage(overridesByKey = {}) {
  const defaults = { overdueCount: 0, dueTodayCount: 0, schedule: 'none' };
  return buildPage(MODULE_KEYS.map(key => ({ key, ...defaults, ...overridesByKey[key] })));
}

export function buildAsset(overrides = {}) {
  return {
    id: 'asset-1',
    parkId: 'park-1',
    moduleKey: 'pool_hottub',
    name: 'Hot tub 1',
    type: 'Hot tub',
    locationNote: 'Lodge 14',
    photoId: null,
    active: true,
    ...overrides,
  };
}
