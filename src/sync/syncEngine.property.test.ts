import fc from 'fast-check';
import { createSyncFixture } from '../../jest/sync/FakePhone';
import { findByClientId, RECORD_ROUTES } from '../../jest/sync/FakeServer';
import * as faults from '../../jest/sync/faults';
import { Simulation, USER_IDS } from '../../jest/sync/Simulation';

const RUN_COUNT = Number(process.env.SYNC_PROPERTY_RUNS ?? 50);
const SEED = Number(process.env.SYNC_PROPERTY_SEED ?? 20270716);
const TEST_TIMEOUT_MS = 60_000 + RUN_COUNT * 1000;

const refuseRequest = faults.createRefusal();

/** The outcome of one write request; undefined is a normal response. */
const faultArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.constant(undefined) },
  { weight: 1, arbitrary: fc.constant(refuseRequest) },
  {
    weight: 4,
    arbitrary: fc.constantFrom(
      faults.dropRequest,
      faults.loseResponse,
      faults.stallRequest,
      faults.stallResponse,
      faults.delayResponse,
      faults.truncateResponse,
      faults.sendLoginPage,
      faults.sendUnrelatedJson,
      faults.sendServerError,
      faults.sendRateLimit,
      faults.expireSession,
    ),
  },
);

/** `name` is a method of Simulation, and `args` holds an arbitrary for each of its arguments. */
function defineStep(name, weight, args = {}) {
  return { weight, arbitrary: fc.record({ name: fc.constant(name), ...args }) };
}

const stepArbitrary = fc.oneof(
  defineStep('fillForm', 10, {
    kind: fc.constantFrom(...Object.keys(RECORD_ROUTES)),
    photoCount: fc.nat(2),
    tapCount: fc.nat(3),
  }),
  defineStep('advanceTime', 4, { durationMs: fc.nat(40_000) }),
  defineStep('setOnline', 2, { isOnline: fc.boolean() }),
  defineStep('switchUser', 2, { userId: fc.constantFrom(...USER_IDS) }),
  defineStep('restartApp', 1),
  defineStep('scheduleKill', 2, { operationCount: fc.nat(12) }),
  defineStep('setStorageFailure', 2, {
    operation: fc.constantFrom('none', 'none', 'read', 'write'),
  }),
  defineStep('deleteUnattachedFiles', 1),
  defineStep('correctItem', 1),
  defineStep('retryItem', 1),
  defineStep('discardItem', 1),
);

async function runSequence(steps, requestFaults) {
  const { phone, server } = await createSyncFixture();
  const simulation = new Simulation({ phone, server });
  server.selectFault = ({ userId, body }) => {
    const fault = requestFaults[server.requests.length - 1];
    // The server acknowledges a stored clientId before it applies any rule that could refuse it.
    const isStored = findByClientId([...server.records, ...server.files], userId, body.clientId);
    return fault === refuseRequest && isStored ? undefined : fault;
  };

  for (const step of steps) {
    await simulation.runStep(step);
    simulation.assertVisibleState();
  }

  server.clearFaults();
  simulation.scheduleKill({ operationCount: Infinity });
  simulation.setStorageFailure({ operation: 'none' });
  await phone.setOnline(true);
  for (const userId of USER_IDS) {
    await simulation.runStep({ name: 'switchUser', userId });
    simulation.assertFinalState();
  }
  phone.kill();
  // The AppState mock's call log would otherwise retain every store.
  jest.clearAllMocks();
}

it(
  'leaves every saved item on the server exactly once, or visible to its owner',
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
      fc.array(faultArbitrary, { maxLength: 40, size: 'max' }),
      runSequence,
    );

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
  TEST_TIMEOUT_MS,
);
