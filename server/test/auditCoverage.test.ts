import { expect, it } from 'vitest';
import { getAllowedCaller } from './support/operations/accessRules.js';
import { OPERATIONS, sendRequest } from './support/operations/openApi.js';
import { createScenario, resolvePlaceholders } from './support/operations/placeholders.js';
import { VALID_REQUESTS } from './support/operations/validRequests.js';
import { createSecondAdminFixture } from './support/teamFixtures.js';
import { pool } from './support/testServer.js';

/** These concern one user, not the organisation. A file is audited with the record that holds it. */
const UNAUDITED_PATH_PREFIXES = ['/auth', '/notifications', '/support', '/files'];

const auditedOperations = OPERATIONS.filter(
  ({ method, path }) =>
    method !== 'get' && !UNAUDITED_PATH_PREFIXES.some(prefix => path.startsWith(prefix)),
);

async function countAuditEvents({ userId }) {
  return (await pool.query('SELECT FROM audit_events WHERE actor_id = $1', [userId])).rowCount;
}

it.each(auditedOperations)('$operationId records an audit event', async operation => {
  const { operationId } = operation;
  const scenario = await createScenario();
  await createSecondAdminFixture(scenario.admin);
  const caller = await getAllowedCaller(scenario, operationId);
  const input = await resolvePlaceholders(VALID_REQUESTS[operationId], scenario, caller);
  const initialCount = await countAuditEvents(caller);

  await sendRequest(caller.client, operation, input);

  expect(await countAuditEvents(caller)).toBeGreaterThan(initialCount);
});
