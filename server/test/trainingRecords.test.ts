import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildTrainingBody,
  createDocumentFixture,
  createTrainingFixture,
} from './support/documentFixtures.js';
import { uploadFileFixture } from './support/fileFixtures.js';
import { createMemberFixture, createOrganisationFixture } from './support/fixtures.js';
import { listEveryPage } from './support/pagination.js';

let admin, manager, staff, park, otherPark, colleague, otherManager;
beforeEach(async () => {
  ({ admin, manager, staff, park, otherPark } = await createOrganisationFixture());
  const { orgId } = admin;
  colleague = await createMemberFixture({ orgId, role: 'staff', parkIds: [park.id] });
  otherManager = await createMemberFixture({ orgId, role: 'manager', parkIds: [otherPark.id] });
});

const listRecords = (member, query = {}) => listEveryPage(member, '/training-records', query);
const postRecord = (member, fields) =>
  member.client
    .post('/training-records')
    .send(buildTrainingBody({ memberId: staff.memberId, ...fields }));
const postBatch = members =>
  manager.client
    .post('/training-records/batch')
    .send(buildTrainingBody({ memberIds: members.map(member => member.memberId) }));

describe('recording training', () => {
  it('is refused to staff, even for themselves', async () => {
    await postRecord(staff, {}).expect(403);
  });

  it.each([
    ['completedOn', { completedOn: '2027-07-17' }],
    ['expiresOn', { expiresOn: '2025-02-28' }],
  ])('refuses an impossible %s', async (fieldName, fields) => {
    const response = await postRecord(manager, fields).expect(422);

    expect(response.body.fieldErrors).toHaveProperty(fieldName);
  });

  it('reminds the holder at once when the course is about to expire', async () => {
    const record = await createTrainingFixture(manager, staff, { expiresOn: '2027-07-20' });

    expect(await listEveryPage(staff, '/notifications')).toMatchObject([{ targetId: record.id }]);
  });

  it('returns the same record when a request is repeated', async () => {
    const fields = { certificateFileId: await uploadFileFixture(manager, park.id) };
    const record = await createTrainingFixture(manager, staff, fields);

    await postRecord(manager, fields).expect(200, record);
  });

  it('stores one record for concurrent repeats', async () => {
    await Promise.all(Array.from({ length: 5 }, () => postRecord(manager, {})));

    expect(await listRecords(manager)).toHaveLength(1);
  });

  it('records one course for several people', async () => {
    await postBatch([staff, colleague, staff]).expect(201);

    expect(await listRecords(manager)).toMatchObject([
      { memberId: staff.memberId },
      { memberId: colleague.memberId },
    ]);
  });

  it('records nothing if one of the people works at another park', async () => {
    await postBatch([staff, otherManager]).expect(422);

    expect(await listRecords(admin)).toEqual([]);
  });
});

describe('listing training', () => {
  it('shows staff their own, managers their parks’ and admins everyone’s', async () => {
    for (const holder of [staff, colleague, otherManager]) {
      await createTrainingFixture(admin, holder);
    }

    const lists = await Promise.all([staff, manager, admin].map(member => listRecords(member)));

    expect(lists.map(records => records.length)).toEqual([1, 2, 3]);
  });

  it('gives staff nothing for a colleague’s memberId', async () => {
    await createTrainingFixture(manager, colleague);

    expect(await listRecords(staff, { memberId: colleague.memberId })).toEqual([]);
  });

  it('pages through expired, expiring, undated and then superseded records', async () => {
    const courses = [
      { course: 'Fire warden', expiresOn: '2027-07-01' },
      { course: 'Lifeguard', expiresOn: '2027-08-01' },
      { course: 'First-Aid at Work', completedOn: '2026-03-01' },
      { course: 'First aid at work', expiresOn: '2026-03-01' },
    ];
    for (const course of courses) {
      await createTrainingFixture(manager, staff, course);
    }

    expect(await listRecords(manager, { limit: 1 })).toMatchObject(courses);
  });

  it('stops counting an expired course once it has been refreshed', async () => {
    await createTrainingFixture(manager, staff, { expiresOn: '2027-03-01' });
    await createTrainingFixture(manager, staff, { completedOn: '2027-07-01' });

    const response = await manager.client.get('/training-records?expiryStatus=expired');

    expect(response.body).toMatchObject({ items: [], counts: { expired: 0, valid: 1 } });
  });

  it('counts the earlier course again when its refresher is deleted', async () => {
    const record = await createTrainingFixture(manager, staff, { expiresOn: '2027-03-01' });
    const refresher = await createTrainingFixture(manager, staff, { completedOn: '2027-07-01' });

    await manager.client.delete(`/training-records/${refresher.id}`).expect(204);

    expect(await listRecords(manager, { expiryStatus: 'expired' })).toEqual([record]);
  });

  it('finds a holder by a name typed without accents', async () => {
    const record = await createTrainingFixture(manager, staff);
    await createTrainingFixture(manager, colleague);

    expect(await listRecords(manager, { search: 'gorska first aid' })).toEqual([record]);
  });

  it('lists people with expired training first, then by name', async () => {
    await createTrainingFixture(manager, staff, { expiresOn: '2027-03-01' });

    expect(await listEveryPage(manager, '/trainees', { limit: 1 })).toMatchObject([
      { displayName: 'Lena Górska', counts: { expired: 1, expiring: 0, valid: 0 } },
      { displayName: 'Dylan Morgan' },
      { displayName: 'Ruth Okafor' },
      { displayName: 'Sam Taylor', counts: { expired: 0, expiring: 0, valid: 0 } },
    ]);
  });

  it('counts the people on every page, and those who have no training', async () => {
    await createTrainingFixture(manager, staff);

    const { body } = await manager.client.get('/trainees').query({ limit: 1 }).expect(200);

    expect(body).toMatchObject({ totalCount: 4, untrainedCount: 3 });
  });

  it('searches people by name', async () => {
    expect(await listEveryPage(manager, '/trainees', { search: 'gorska' })).toMatchObject([
      { displayName: 'Lena Górska' },
    ]);
  });
});

describe('trainee names', () => {
  const listNames = async (member, query) =>
    (await listEveryPage(member, '/trainee-names', query)).map(({ displayName }) => displayName);

  it('are those of a manager’s parks, in order across pages', async () => {
    expect(await listNames(manager, { limit: 1 })).toEqual([
      'Dylan Morgan',
      'Lena Górska',
      'Ruth Okafor',
      'Sam Taylor',
    ]);
  });

  it('are only their own for staff', async () => {
    expect(await listNames(staff)).toEqual(['Lena Górska']);
  });

  it('exclude a removed member', async () => {
    await admin.client.delete(`/members/${staff.memberId}`).expect(204);

    expect(await listNames(admin)).not.toContain('Lena Górska');
  });
});

describe('certificates', () => {
  let record, fileId;
  beforeEach(async () => {
    fileId = await uploadFileFixture(manager, park.id);
    record = await createTrainingFixture(manager, staff, { certificateFileId: fileId });
  });

  async function getStatuses(member) {
    const paths = [
      `/training-records/${record.id}`,
      `/documents/${record.documentId}`,
      `/files/${fileId}`,
      `/files/${fileId}?size=thumbnail`,
    ];
    return Promise.all(paths.map(async path => (await member.client.get(path)).status));
  }

  it.each([
    ['its holder', 200, () => staff],
    ['their manager', 200, () => manager],
    ['an admin', 200, () => admin],
    ['a colleague', 404, () => colleague],
    ['another park’s manager', 404, () => otherManager],
    ['another organisation’s admin', 404, async () => (await createOrganisationFixture()).admin],
  ])('answers %s with %i on every route', async (_description, status, getMember) => {
    expect(await getStatuses(await getMember())).toEqual(Array(4).fill(status));
  });

  it('is left out of the park’s documents', async () => {
    expect(await listEveryPage(admin, '/documents')).toEqual([]);
  });

  it('cannot be changed as a document', async () => {
    await manager.client.delete(`/documents/${record.documentId}`).expect(403);
  });

  it('follows an edit of its record', async () => {
    await manager.client.patch(`/training-records/${record.id}`).send({ expiresOn: '2030-01-01' });

    const response = await staff.client.get(`/documents/${record.documentId}`).expect(200);

    expect(response.body.expiresOn).toBe('2030-01-01');
  });

  it('is no longer served once removed from its record', async () => {
    await manager.client.patch(`/training-records/${record.id}`).send({ certificateFileId: null });

    expect(await getStatuses(staff)).toEqual([200, 404, 404, 404]);
  });

  it('is deleted with its record', async () => {
    await manager.client.delete(`/training-records/${record.id}`).expect(204);

    expect(await getStatuses(staff)).toEqual([404, 404, 404, 404]);
  });

  it('cannot be given to a second member', async () => {
    await postRecord(manager, {
      memberId: colleague.memberId,
      documentId: record.documentId,
    }).expect(422);
  });

  it('makes a park’s document private when a record names it', async () => {
    const document = await createDocumentFixture(manager, park.id, { moduleKey: 'training' });

    await createTrainingFixture(manager, colleague, { documentId: document.id });

    await colleague.client.get(`/files/${document.fileId}`).expect(200);
    await staff.client.get(`/files/${document.fileId}`).expect(404);
  });
});
