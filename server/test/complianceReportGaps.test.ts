import { beforeEach, describe, expect, it } from 'vitest';
import { createCheckFixture, postOneOffTask } from './support/checkFixtures.js';
import { createDocumentFixture, renewDocumentFixture } from './support/documentFixtures.js';
import { getPdfText } from './support/reportFixtures.js';
import { createHotTubs } from './support/templateFixtures.js';
import { clock } from './support/testServer.js';

const JULY = { startsOn: '2027-07-01', endsOn: '2027-07-31' };
let admin, manager, park, template;

beforeEach(async () => {
  ({ admin, manager, park, template } = await createCheckFixture());
});

const getReportText = (overrides = {}) =>
  getPdfText(manager, '/reports/compliance', { parkId: park.id, ...JULY, ...overrides });

describe('gaps in the schedule', () => {
  it('lists a check that was paused before the range began', async () => {
    await manager.client
      .patch(`/check-templates/${template.id}`)
      .send({ active: false })
      .expect(200);
    clock.advanceBy({ days: 5 });

    expect(await getReportText({ startsOn: '2027-07-18' })).toContain(
      `${template.title} Pools & hot tubs Paused`,
    );
  });

  it('explains the gap left by a module that was switched off and on again', async () => {
    for (const enabledModules of [['fire'], ['fire', 'pool_hottub']]) {
      await admin.client.patch(`/parks/${park.id}`).send({ enabledModules }).expect(200);
    }

    expect(await getReportText({ moduleKey: 'pool_hottub' })).toMatch(
      /Switched off .*Pools & hot tubs.*Switched on Pools & hot tubs/,
    );
  });

  it('explains the gap left by an asset that was taken out of service', async () => {
    const [assetId] = await createHotTubs(manager.client, park.id, 1);
    await manager.client.patch(`/assets/${assetId}`).send({ active: false }).expect(200);

    expect(await getReportText({ assetId })).toContain('“Hot tub 1”. Taken out of service.');
  });

  it('lists a one-off task that was deleted after the range ended', async () => {
    const { body: task } = await postOneOffTask(manager, { parkId: park.id }).expect(201);
    clock.advanceBy({ days: 20 });
    await manager.client.delete(`/tasks/${task.id}`).expect(204);

    expect(await getReportText()).toContain('Dylan Morgan deleted the task “Replace the sign”');
  });

  it('lists closed periods', async () => {
    const period = { parkId: park.id, startsOn: '2027-07-20', endsOn: '2027-07-22', note: 'Flood' };
    await manager.client.post('/closed-periods').send(period).expect(201);

    expect(await getReportText()).toContain('20 Jul 2027 to 22 Jul 2027 Flood');
  });

  it('shows when a closed period was backdated', async () => {
    const { body: period } = await manager.client
      .post('/closed-periods')
      .send({ parkId: park.id, startsOn: '2027-07-20', endsOn: '2027-07-22', note: 'Flood' });
    clock.advanceBy({ days: 10 });
    await manager.client
      .patch(`/closed-periods/${period.id}`)
      .send({ startsOn: '2027-07-02' })
      .expect(200);

    expect(await getReportText()).toContain('2 Jul 2027 to 22 Jul 2027 Flood 26 Jul 2027 at 09:00');
  });
});

describe('certificates', () => {
  it('lists certificates with their expiry', async () => {
    await createDocumentFixture(manager, park.id, {
      issuedOn: '2026-07-01',
      expiresOn: '2027-07-01',
    });

    expect(await getReportText()).toContain('1 Jul 2026 1 Jul 2027 Expired');
  });

  it('gives the gap between a certificate and its renewal', async () => {
    const document = await createDocumentFixture(manager, park.id, { expiresOn: '2027-07-05' });
    await renewDocumentFixture(manager, document, { issuedOn: '2027-07-16' });

    expect(await getReportText()).toContain('Out of date for 10 days');
  });

  it('lists the deletion of a certificate', async () => {
    const document = await createDocumentFixture(manager, park.id, { expiresOn: '2027-07-05' });
    await manager.client.delete(`/documents/${document.id}`).expect(204);

    expect(await getReportText()).toContain('Dylan Morgan deleted the document “Gas record”');
  });

  it('lists only the certificates that cover the chosen asset', async () => {
    const [assetId, otherAssetId] = await createHotTubs(manager.client, park.id, 2);
    const moduleKey = 'pool_hottub';
    await createDocumentFixture(manager, park.id, { title: 'file-asset', moduleKey, assetId });
    await createDocumentFixture(manager, park.id, { title: 'file-module', moduleKey });
    await createDocumentFixture(manager, park.id, {
      title: 'file-other',
      moduleKey,
      assetId: otherAssetId,
    });
    await createDocumentFixture(manager, park.id, { title: 'file-gas' });

    expect((await getReportText({ assetId })).match(/file-\w+/g)).toEqual([
      'file-asset',
      'file-module',
    ]);
  });
});
