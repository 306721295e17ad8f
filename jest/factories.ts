import { MODULE_KEYS } from '../src/utils/modules';

export function buildPark(overrides = {}) {
  return {
    id: 'park-1',
    orgId: 'org-1',
    name: 'Birch Park',
    postcode: 'LA23 1LF',
    enabledModules: MODULE_KEYS,
    createdAt: '2027-01-01T09:00:00.000Z',
    ...overrides,
  };
}

export function buildMember(overrides = {}) {
  return {
    id: 'member-1',
    orgId: 'org-1',
    userId: 'user-1',
    email: 'lena@example.com',
    displayName: 'Lena Górska',
    role: 'staff',
    parkIds: ['park-1'],
    status: 'active',
    isWelcomePending: false,
    invitedAt: null,
    ...overrides,
  };
}

export function buildMe({ role = 'staff', ...overrides } = {}) {
  return {
    userId: 'user-1',
    email: 'lena@example.com',
    wantsSummaryEmail: true,
    member: buildMember({ role }),
    organisation: {
      id: 'org-1',
      name: 'Westcoast Holidays',
      createdAt: '2027-01-01T09:00:00.000Z',
    },
    parks: [buildPark()],
    ...overrides,
  };
}

export function buildPage(items = [], overrides = {}) {
  return { items, nextCursor: null, ...overrides };
}
