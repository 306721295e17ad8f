import { buildPage } from './factories';

export function buildDocument(overrides = {}) {
  return {
    id: 'document-1',
    parkId: 'park-1',
    moduleKey: 'gas',
    assetId: null,
    assetName: null,
    title: 'Gas record, Lodge 14',
    category: 'certificate',
    fileId: 'file-1',
    mimeType: 'application/pdf',
    byteCount: 48_000,
    issuedOn: '2026-08-10',
    expiresOn: '2027-08-10',
    holderMemberId: null,
    version: 1,
    supersededBy: null,
    uploadedBy: 'user-2',
    uploadedByName: 'Dylan Morgan',
    createdAt: '2026-08-10T09:00:00.000Z',
    ...overrides,
  };
}

export function buildTrainingRecord(overrides = {}) {
  return {
    id: 'training-1',
    memberId: 'member-2',
    memberName: 'Tom Braithwaite',
    course: 'Pool plant operator',
    completedOn: '2024-07-20',
    expiresOn: '2027-07-20',
    documentId: 'document-1',
    certificate: { fileId: 'file-1', mimeType: 'application/pdf', byteCount: 48_000 },
    isSuperseded: false,
    ...overrides,
  };
}

export function buildExpiryCounts(overrides = {}) {
  return { expired: 0, expiring: 0, valid: 0, ...overrides };
}

export function buildExpiryPage(items, overrides = {}) {
  return buildPage(items, { counts: buildExpiryCounts({ valid: items.length }), ...overrides });
}
