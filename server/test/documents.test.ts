import { beforeEach, describe, expect, it } from 'vitest';
import { sendExpiryReminders } from '../src/features/notifications/expiryReminders.js';
import {
  buildDocumentBody,
  createDocumentFixture,
  renewDocumentFixture,
} from './support/documentFixtures.js';
import { uploadFileFixture } from './support/fileFixtures.js';
import { createOrganisationFixture } from './support/fixtures.js';
import { createAssetFixture } from './support/assetFixtures.js';
import { clock, pool } from './support/testServer.js';

let admin, manager, staff, park, otherPark;
beforeEach(async () => {
  ({ admin, manager, staff, park, otherPark } = await createOrganisationFixture());
});

const getBody = async path => (await manager.client.get(path).expect(200)).body;
const listIds = async () => (await getBody('/documents')).items.map(document => document.id);

describe('uploading a document', () => {
  it('records the uploader and the detected file type', async () => {
    const document = await createDocumentFixture(manager, park.id, { mimeType: 'image/png' });

    expect(document).toMatchObject({
      mimeType: 'application/pdf',
      uploadedBy: manager.userId,
      uploadedByName: 'Dylan Morgan',
      expiresOn: null,
      version: 1,
    });
  });

  it('reminds at once when 25 days are left', async () => {
    const document = await createDocumentFixture(manager, park.id, { expiresOn: '2027-08-10' });

    const { items } = await getBody('/notifications');

    expect(items).toMatchObject([{ kind: 'expiry', targetId: document.id }]);
  });

  it.each([
    ['2026-08-09', 422],
    ['2026-08-10', 201],
  ])(
    'answers an expiry of %s for an issue date of 2026-08-10 with %i',
    async (expiresOn, status) => {
      const body = await buildDocumentBody(manager, park.id, { expiresOn });

      await manager.client.post('/documents').send(body).expect(status);
    },
  );

  it('returns the same document when a request is repeated', async () => {
    const body = await buildDocumentBody(manager, park.id);
    const firstResponse = await manager.client.post('/documents').send(body).expect(201);

    await manager.client.post('/documents').send(body).expect(200, firstResponse.body);
  });

  it('refuses a file that another document holds', async () => {
    const { fileId } = await createDocumentFixture(manager, park.id);
    const body = await buildDocumentBody(manager, park.id, { fileId, title: 'Another record' });

    await manager.client.post('/documents').send(body).expect(422);
  });

  it('refuses another member’s upload', async () => {
    const body = await buildDocumentBody(admin, park.id);

    await manager.client.post('/documents').send(body).expect(422);
  });

  it('refuses a file from another park', async () => {
    const body = await buildDocumentBody(admin, otherPark.id, { parkId: park.id });

    await admin.client.post('/documents').send(body).expect(422);
  });

  it('refuses an asset from another park', async () => {
    const asset = await createAssetFixture(admin.client, { parkId: otherPark.id });
    const body = await buildDocumentBody(admin, park.id, { assetId: asset.id });

    const response = await admin.client.post('/documents').send(body).expect(422);

    expect(response.body.fieldErrors).toHaveProperty('assetId');
  });
});

describe('access', () => {
  it.each([
    ['post', () => '/documents'],
    ['post', id => `/documents/${id}/renew`],
    ['patch', id => `/documents/${id}`],
    ['delete', id => `/documents/${id}`],
  ])('refuses a %s by staff (%#)', async (method, buildPath) => {
    const document = await createDocumentFixture(manager, park.id);
    const body = await buildDocumentBody(staff, park.id);

    await staff.client[method](buildPath(document.id)).send(body).expect(403);
  });

  it('hides another park’s document', async () => {
    const document = await createDocumentFixture(admin, otherPark.id);

    await manager.client.get(`/documents/${document.id}`).expect(404);
    expect(await listIds()).toEqual([]);
  });
});

describe('editing a document', () => {
  it('keeps the fields that are not sent', async () => {
    const document = await createDocumentFixture(manager, park.id, { expiresOn: '2028-01-01' });

    await manager.client
      .patch(`/documents/${document.id}`)
      .send({ title: 'Gas record, Tŷ Gwyn' })
      .expect(200, { ...document, title: 'Gas record, Tŷ Gwyn' });
  });

  it('checks a new issue date against the stored expiry date', async () => {
    const document = await createDocumentFixture(manager, park.id, { expiresOn: '2027-01-01' });

    await manager.client
      .patch(`/documents/${document.id}`)
      .send({ issuedOn: '2027-01-02' })
      .expect(422);
  });

  it('stops serving a file that was replaced', async () => {
    const document = await createDocumentFixture(manager, park.id);
    const fileId = await uploadFileFixture(manager, park.id);

    await manager.client.patch(`/documents/${document.id}`).send({ fileId }).expect(200);

    await staff.client.get(`/files/${document.fileId}`).expect(404);
    await staff.client.get(`/files/${fileId}`).expect(200);
  });
});

describe('versions', () => {
  let first, second;
  beforeEach(async () => {
    first = await createDocumentFixture(manager, park.id, { expiresOn: '2027-09-01' });
    second = await renewDocumentFixture(manager, first);
  });

  it('lists only the renewal', async () => {
    expect(await listIds()).toEqual([second.id]);
  });

  it('keeps the superseded version and its file in the history', async () => {
    const { versions } = await getBody(`/documents/${second.id}`);

    expect(versions).toEqual([second, { ...first, supersededBy: second.id }]);
    await staff.client.get(`/files/${first.fileId}`).expect(200);
  });

  it('sends no reminder for the superseded version', async () => {
    clock.setNow('2027-08-25T08:00:00Z');

    await sendExpiryReminders({ db: pool, now: clock.now });

    expect((await getBody('/notifications')).items).toEqual([]);
  });

  it('returns the same renewal when a request is repeated', async () => {
    await manager.client.post(`/documents/${first.id}/renew`).send(second).expect(200, second);
  });

  it('accepts one of two concurrent renewals', async () => {
    const responses = await Promise.all(
      [admin, manager].map(async member => {
        const body = await buildDocumentBody(member, park.id);
        return member.client.post(`/documents/${second.id}/renew`).send(body);
      }),
    );

    expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
  });

  it('restores the previous version when the current one is deleted', async () => {
    await manager.client.delete(`/documents/${second.id}`).expect(204);

    expect(await listIds()).toEqual([first.id]);
  });

  it('restores the first version when two later ones are deleted concurrently', async () => {
    const third = await renewDocumentFixture(manager, second);

    await Promise.all(
      [second, third].map(({ id }) => manager.client.delete(`/documents/${id}`).expect(204)),
    );

    expect(await listIds()).toEqual([first.id]);
  });

  it('deletes the whole history with allVersions', async () => {
    await manager.client.delete(`/documents/${second.id}?allVersions=true`).expect(204);

    await manager.client.get(`/documents/${first.id}`).expect(404);
  });
});
