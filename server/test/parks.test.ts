import { beforeEach, expect, it } from 'vitest';
import { createOrganisationFixture } from './support/fixtures.js';
import { fetchMe } from './support/teamFixtures.js';
import { createTemplateFixture, listTemplateTasks } from './support/templateFixtures.js';

let admin, manager, park, otherPark;

beforeEach(async () => {
  ({ admin, manager, park, otherPark } = await createOrganisationFixture());
});

const patchPark = (body, actor = admin) => actor.client.patch(`/parks/${park.id}`).send(body);
const deletePark = (name, actor = admin) =>
  actor.client.delete(`/parks/${park.id}`).query({ name });

it('changes only the fields in a PATCH', async () => {
  const { body } = await patchPark({ postcode: 'ca124ja' }).expect(200);

  expect(body).toEqual({ ...park, postcode: 'CA12 4JA' });
});

it('stores each enabled module once', async () => {
  const { body } = await patchPark({ enabledModules: ['gas', 'fire', 'gas'] }).expect(200);

  expect(body.enabledModules).toEqual(['fire', 'gas']);
});

it.each([
  ['its module is switched off', () => patchPark({ enabledModules: ['fire'] }).expect(200)],
  ['its park is deleted', () => deletePark('Birch Park').expect(204)],
])('removes the future tasks of a template when %s', async (_description, sendRequest) => {
  const { template } = await createTemplateFixture(admin.client, { parkId: park.id });

  await sendRequest();

  expect(await listTemplateTasks(template.id)).toEqual([]);
});

it('refuses changes from a manager', async () => {
  await patchPark({ enabledModules: [] }, manager).expect(403);
  await deletePark('Birch Park', manager).expect(403);
});

it('hides an inaccessible park', async () => {
  await manager.client.get(`/parks/${otherPark.id}`).expect(404);
});

it.each([undefined, 'Birch', 'Gull Point'])('refuses deletion with the name %j', async name => {
  await deletePark(name).expect(422);
});

it('ignores case, spacing and curly apostrophes in the typed name', async () => {
  await patchPark({ name: "St Mary's Bay" }).expect(200);

  await deletePark(' st mary’s  bay').expect(204);
});

it('removes a deleted park from its members', async () => {
  await deletePark('Birch Park').expect(204);

  expect(await fetchMe(manager)).toMatchObject({ member: { parkIds: [] }, parks: [] });
});
