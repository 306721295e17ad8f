import { beforeEach, describe, expect, it } from 'vitest';
import { buildAssetBody, createAssetFixture } from './support/assetFixtures.js';
import { createOrganisationFixture } from './support/fixtures.js';
import {
  createHotTubs,
  createTemplateFixture,
  listTemplateTasks,
} from './support/templateFixtures.js';

let parkId, client, assetIds, template;

async function createHotTubPark() {
  const { park, manager } = await createOrganisationFixture();
  const scope = { parkId: park.id, assetIds: await createHotTubs(manager.client, park.id, 2) };
  return {
    ...scope,
    ...(await createTemplateFixture(manager.client, scope)),
    client: manager.client,
  };
}

beforeEach(async () => {
  ({ parkId, client, assetIds, template } = await createHotTubPark());
});

async function getScheduledAssetIds() {
  return new Set((await listTemplateTasks(template.id)).map(task => task.assetId));
}

const postAsset = templateIds =>
  client.post('/assets').send(buildAssetBody({ parkId, templateIds }));
const patchAsset = (assetId, changes) => client.patch(`/assets/${assetId}`).send(changes);

describe('a new asset', () => {
  it('gets the tasks of templateIds', async () => {
    const asset = await createAssetFixture(client, { parkId, templateIds: [template.id] });

    expect(await getScheduledAssetIds()).toEqual(new Set([...assetIds, asset.id]));
  });

  it('gets the tasks of templateIds when added in a batch', async () => {
    const range = { namePrefix: 'Hot tub', firstNumber: 2, lastNumber: 5 };

    await client
      .post('/assets/batch')
      .send(buildAssetBody({ parkId, templateIds: [template.id], ...range }))
      .expect(201);

    expect((await getScheduledAssetIds()).size).toBe(5);
  });

  it('cannot join a template of the whole park', async () => {
    const { template: parkTemplate } = await createTemplateFixture(client, { parkId });

    const { body } = await postAsset([parkTemplate.id]).expect(422);

    expect(body.fieldErrors).toHaveProperty('templateIds');
  });

  it('cannot join a template of another park', async () => {
    const otherPark = await createHotTubPark();

    const { body } = await postAsset([otherPark.template.id]).expect(422);

    expect(body.fieldErrors).toHaveProperty('templateIds');
  });
});

describe('an edited asset', () => {
  it('leaves a template that templateIds omits', async () => {
    await patchAsset(assetIds[0], { templateIds: [] }).expect(200);

    expect(await getScheduledAssetIds()).toEqual(new Set([assetIds[1]]));
  });

  it('keeps its templates when templateIds is absent', async () => {
    await patchAsset(assetIds[0], { name: 'Lodge 1 tub' }).expect(200);

    expect(await getScheduledAssetIds()).toEqual(new Set(assetIds));
  });

  it('cannot leave a template that has no other asset', async () => {
    await patchAsset(assetIds[0], { templateIds: [] }).expect(200);

    const { body } = await patchAsset(assetIds[1], { templateIds: [] }).expect(422);

    expect(body.message).toContain('has no other asset');
  });
});
