// For a longer search: FUZZ_RUN_COUNT=500 FUZZ_SEED=2 npx vitest run test/malformedInput.test.ts
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { getAllowedCaller } from './support/operations/accessRules.js';
import { brokenBodyArbitrary } from './support/operations/malformedValues.js';
import {
  applyMutation,
  createMutationsArbitrary,
  inferCursorSchema,
} from './support/operations/mutations.js';
import { OPERATIONS, sendRequest } from './support/operations/openApi.js';
import {
  createEveryRecord,
  createScenario,
  resolvePlaceholders,
} from './support/operations/placeholders.js';
import { VALID_REQUESTS } from './support/operations/validRequests.js';
import { pool } from './support/testServer.js';

const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 10);
const TIMEOUT_MS = RUN_COUNT * 4000;

fc.configureGlobal({
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: RUN_COUNT,
  unbiased: true,
});

/** Holds two records of every kind, so that each list has a second page. Only reads use it. */
let readScenario;

beforeAll(async () => {
  readScenario = await createScenario();
  await createEveryRecord(readScenario);
  const { job } = await createEveryRecord(readScenario);
  const comment = { parentType: 'job', parentId: job, body: 'It has arrived.' };
  await readScenario.staff.client.post('/comments').send(comment).expect(201);
});

/** Returns the valid input of an operation, with the client of a caller who may send it. */
async function prepareRequest({ operationId, method }, reusedScenario?) {
  const scenario = method === 'get' ? readScenario : (reusedScenario ?? (await createScenario()));
  const caller = await getAllowedCaller(scenario, operationId);
  const input = await resolvePlaceholders(VALID_REQUESTS[operationId], scenario, caller);
  return { scenario, client: caller.client, input };
}

/** A write that succeeds uses up its records, and one to the team or a park its whole scenario. */
async function prepareRequestAfterWrite(operation, scenario) {
  await pool.query('DELETE FROM rate_limits');
  scenario.records.clear();
  const isReusable = !/^\/(members|parks)/.test(operation.path);
  return prepareRequest(operation, isReusable ? scenario : undefined);
}

function expectHandled({ status, type, body }) {
  expect(status).toBeLessThan(500);
  if (status >= 400 && type !== 'text/html') {
    expect(body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
  }
}

describe('malformed input never causes a 500', { timeout: TIMEOUT_MS }, () => {
  const operationsWithFields = OPERATIONS.filter(operation =>
    createMutationsArbitrary(operation.inputSchemas, {}),
  );
  const operationsWithBody = OPERATIONS.filter(operation => operation.mediaType);
  const pagedOperations = OPERATIONS.filter(
    ({ inputSchemas }) => inputSchemas.query.properties.cursor,
  );

  it.each(operationsWithFields)('in the fields of $operationId', async operation => {
    let request = await prepareRequest(operation);
    const mutationsArbitrary = createMutationsArbitrary(operation.inputSchemas, request.input);

    await fc.assert(
      fc.asyncProperty(mutationsArbitrary, async mutations => {
        const input = mutations.reduce(applyMutation, request.input);

        const response = await sendRequest(request.client, operation, input);

        expectHandled(response);
        if (response.ok && operation.method !== 'get') {
          request = await prepareRequestAfterWrite(operation, request.scenario);
        }
      }),
    );
  });

  it.each(operationsWithBody)('in the encoding of the body of $operationId', async operation => {
    const { client, input } = await prepareRequest(operation);

    await fc.assert(
      fc.asyncProperty(brokenBodyArbitrary, async ({ content, headers }) => {
        const response = await sendRequest(client, operation, { params: input.params })
          .set({ 'Content-Type': operation.mediaType, ...headers })
          .send(content);

        expectHandled(response);
      }),
      { numRuns: Math.ceil(RUN_COUNT / 3) },
    );
  });

  it.each(pagedOperations)('in the cursor of $operationId', async operation => {
    const { input, client: adminClient } = await prepareRequest(operation);
    const client = input.query ? adminClient : readScenario.staff.client;
    const fetchPage = query =>
      sendRequest(client, operation, { query: { ...input.query, ...query } });
    const { body: firstPage } = await fetchPage({ limit: 1 });
    const validInput = {
      cursor: JSON.parse(Buffer.from(firstPage.nextCursor, 'base64url').toString()),
    };
    const schemas = { cursor: inferCursorSchema(validInput.cursor) };

    await fc.assert(
      fc.asyncProperty(createMutationsArbitrary(schemas, validInput), async mutations => {
        const { cursor } = mutations.reduce(applyMutation, validInput);

        const response = await fetchPage({
          cursor: Buffer.from(JSON.stringify(cursor)).toString('base64url'),
        });

        expectHandled(response);
      }),
    );
  });
});

describe('oversized input', () => {
  const postTitle = title =>
    readScenario.staff.client
      .post('/maintenance-jobs')
      .send({ parkId: readScenario.park.id, title });

  it('gets a 413 above 1 MB', async () => {
    const { body } = await postTitle('x'.repeat(1_100_000)).expect(413);

    expect(body.code).toBe('payload_too_large');
  });

  it('gets a message naming the limit for a long run of combining marks', async () => {
    const { body } = await postTitle(`a${'\u0301\u0316'.repeat(250_000)}`).expect(422);

    expect(body.message).toBe('Keep the title to 120 characters.');
  });

  it('is refused for more than 30 combining marks in a row', async () => {
    const { body } = await postTitle(`a${'\u0316'.repeat(31)}`).expect(422);

    expect(body.message).toBe('The title contains a character that can’t be saved.');
  });
});
