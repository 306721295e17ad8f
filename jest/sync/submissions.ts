import { createClientId } from '../../src/sync/clientId';

const task = { id: 'task-1', parkId: 'park-1', dueAt: '2027-07-16T11:00:00.000Z' };

/** `title` is repeated in the body, so that a test can recognise the server's record. */
export function buildSubmission(kind = 'incident', { title = 'Wet step', ...body } = {}) {
  return {
    kind,
    parkId: 'park-1',
    moduleKey: 'pool_hottub',
    title,
    ...((kind === 'checkRecord' || kind === 'skip') && { task }),
    body: { clientId: createClientId(), parkId: 'park-1', title, ...body },
  };
}
