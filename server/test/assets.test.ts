import { beforeEach, describe, expect, it } from 'vitest';
import { buildAssetBody, createAssetFixture } from './support/assetFixtures.js';
import { uploadFileFixture } from './support/fileFixtures.js';
import { createOrganisationFixture } from './support/fixtures.js';
import { createTemplateFixture, listTemplateTasks } from './support/templateFixtures.js';
import { clock, pool } from './support/testServer.js';

let admin, manager, staff, park, otherPark;

beforeEach(async () => {
  ({ admin, manager, staff, park, otherPark } = await createOrganisationFixture());
});

const createAsset = (overrides = {}) =>
  createAssetFixture(admin.client, { parkId: park.id, ...overrides });
const postAsset = (member, overrides = {}) =>
  member.client.post('/assets').send(buildAssetBody({ parkId: park.id, ...overrides }));
const patchAsset = (asset, changes) => manager.client.patch(`/assets/${asset.id}`).send(changes);

function postBatch(firstNumber, lastNumber) {
  const body = {
    parkId: park.id,
    moduleKey: 'pool_hottub',
    type: 'Hot tub',
    namePrefix: 'Hot tub',
  };
  return manager.client.post('/assets/batch').send({ ...body, firstNumber, lastNumber });
}

async function listNames(query = {}) {
  const { body } = await staff.client.get('/assets').query(query).expect(200);
  return body.items.map(asset => asset.name);
}

describe('creating', () => {
  it('makes the photo readable by the park’s staff', async () => {
    const photoId = await uploadFileFixture(manager, park.id);

    await postAsset(manager, { photoId }).expect(201);

    await staff.client.get(`/files/${photoId}`).expect(200);
  });

  it('refuses a photo from another park', async () => {
    const photoId = await uploadFileFixture(admin, otherPark.id);

    const response = await postAsset(admin, { photoId });

    expect(response.body.code).toBe('file_missing');
  });

  it('returns 403 for staff', () => postAsset(staff).expect(403));

  it('returns 404 for an inaccessible park', () =>
    postAsset(manager, { parkId: otherPark.id }).expect(404));
});

describe('creating a batch', () => {
  it('reuses a name that exists in any letter case', async () => {
    await createAsset({ name: 'HOT TUB 2' });

    const { body } = await postBatch(1, 3).expect(201);

    expect(body.createdCount).toBe(2);
    expect(await listNames()).toEqual(['Hot tub 1', 'HOT TUB 2', 'Hot tub 3']);
  });

  it('creates each asset once from concurrent requests', async () => {
    await Promise.all([postBatch(1, 20), postBatch(1, 20), postBatch(1, 20)]);

    expect(await listNames()).toHaveLength(20);
  });

  it.each([
    [5, 4, 'The last number can’t be lower than the first.'],
    [1, 501, 'Add up to 500 at a time.'],
  ])('refuses the range %i to %i', async (firstNumber, lastNumber, expectedMessage) => {
    const { body } = await postBatch(firstNumber, lastNumber).expect(422);

    expect(body.fieldErrors).toEqual({ lastNumber: expectedMessage });
  });
});

describe('listing', () => {
  it('orders numbers by value across pages', async () => {
    await postBatch(8, 11).expect(201);

    const { body: firstPage } = await staff.client.get('/assets').query({ limit: 2 });

    expect(await listNames({ cursor: firstPage.nextCursor })).toEqual(['Hot tub 10', 'Hot tub 11']);
  });

  it.each([{ moduleKey: 'gas' }, { active: false }])('filters by %j', async query => {
    await createAsset();
    await createAsset({
      name: 'Boiler',
      moduleKey: 'gas',
      active: false,
    });

    expect(await listNames(query)).toEqual(['Boiler']);
  });

  it('omits inaccessible parks', async () => {
    await createAsset({ parkId: otherPark.id });

    expect(await listNames()).toEqual([]);
  });
});

describe('updating', () => {
  it('keeps the fields that are not sent', async () => {
    const asset = await createAsset({ locationNote: 'Lodge 4', active: false });

    const { body } = await patchAsset(asset, { name: 'Cedar tub' }).expect(200);

    expect(body).toEqual({ ...asset, name: 'Cedar tub' });
  });

  it('records what changed in the audit log', async () => {
    const asset = await createAsset();

    await patchAsset(asset, { active: false, locationNote: 'Workshop' }).expect(200);

    const { rows } = await pool.query(
      `SELECT detail FROM audit_events WHERE entity_id = $1 AND action = 'updated'`,
      [asset.id],
    );
    expect(rows).toEqual([{ detail: 'Taken out of service. Changed the location note.' }]);
  });

  it('returns 404 once the asset is deleted', async () => {
    const asset = await createAsset();

    await manager.client.delete(`/assets/${asset.id}`).expect(204);

    await patchAsset(asset, { active: true }).expect(404);
  });
});

describe('with an overdue task and future tasks', () => {
  let asset, template, tasks;
  const listTaskIds = async () => (await listTemplateTasks(template.id)).map(task => task.id);

  beforeEach(async () => {
    asset = await createAsset();
    ({ template, tasks } = await createTemplateFixture(manager.client, {
      parkId: park.id,
      assetIds: [asset.id],
    }));
    clock.advanceBy({ hours: 2 });
  });

  it('keeps only the overdue task when the asset is deactivated', async () => {
    await patchAsset(asset, { active: false }).expect(200);

    expect(await listTaskIds()).toEqual([tasks[0].id]);
  });

  it('keeps only the overdue task when the asset is deleted', async () => {
    await manager.client.delete(`/assets/${asset.id}`).expect(204);

    expect(await listTaskIds()).toEqual([tasks[0].id]);
  });

  it('restores the future tasks when the asset is reactivated', async () => {
    await patchAsset(asset, { active: false }).expect(200);

    await patchAsset(asset, { active: true }).expect(200);

    expect(await listTaskIds()).toEqual(tasks.map(task => task.id));
  });
});
