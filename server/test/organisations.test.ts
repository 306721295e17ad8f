import { expect, it } from 'vitest';
import { createOrganisationFixture, createUserFixture } from './support/fixtures.js';

function buildOrganisationBody(postcode = 'LA23 1LF') {
  return { name: 'Lakeside', displayName: 'Ruth Okafor', park: { name: 'Birch Park', postcode } };
}

it('makes the creator the admin of the first park', async () => {
  const { client } = await createUserFixture();

  await client.post('/organisations').send(buildOrganisationBody()).expect(201);

  const { body } = await client.get('/me').expect(200);
  expect(body.member).toMatchObject({ role: 'admin', parkIds: [body.parks[0].id] });
});

it.each(['la231lf', ' La23  1lF ', 'L A 2 3 1 L F'])('stores %j as LA23 1LF', async postcode => {
  const { client } = await createUserFixture();

  const response = await client.post('/organisations').send(buildOrganisationBody(postcode));

  expect(response.body.parks[0].postcode).toBe('LA23 1LF');
});

it('names the field of an invalid postcode', async () => {
  const { client } = await createUserFixture();

  const response = await client.post('/organisations').send(buildOrganisationBody('90210'));

  expect(response.body.fieldErrors).toEqual({
    'park.postcode': 'Enter a UK postcode like LA23 1LF.',
  });
});

it('creates one organisation from concurrent requests', async () => {
  const { client } = await createUserFixture();
  const postOrganisation = () => client.post('/organisations').send(buildOrganisationBody());

  const responses = await Promise.all([postOrganisation(), postOrganisation()]);

  expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
});

it('lets only an admin rename the organisation', async () => {
  const { admin, manager, organisation } = await createOrganisationFixture();
  const path = `/organisations/${organisation.id}`;

  await admin.client.patch(path).send({ name: 'Lakeside' }).expect(200);
  await manager.client.patch(path).send({ name: 'Seaside' }).expect(403);

  const { body } = await manager.client.get('/me').expect(200);
  expect(body.organisation.name).toBe('Lakeside');
});
