export function buildAssetBody(overrides) {
  return { moduleKey: 'pool_hottub', name: 'Hot tub 1', type: 'Hot tub', ...overrides };
}

/** `client` is a manager's or an admin's, and `overrides` must hold `parkId`. */
export async function createAssetFixture(client, overrides) {
  const { body } = await client.post('/assets').send(buildAssetBody(overrides)).expect(201);
  return body;
}
