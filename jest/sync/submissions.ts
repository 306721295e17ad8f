import { createClientId } from '../../src/sync/clientId';

const task = {
  id: 'task-1',
  parkId: 'park-1',
  moduleKey: 'pool_hottub',
  templateId: 'template-1',
  templateVersion: 1,
  assetId: null,
  assigneeId: null,
  title: 'Pool water test',
  availableAt: '2027-07-15T23:00:00.000Z',
  dueAt: '2027-07-16T11:00:00.000Z',
  status: 'open',
};

const items = [{ id: 'ph', label: 'pH', kind: 'number' }];

export const PARK_WORK = {
  syncToken: 'sync-token',
  syncedAt: '2027-07-16T08:00:00.000Z',
  overdueCount: 0,
  tasks: [task],
  versions: [{ templateId: 'template-1', version: 1, items }],
  reference: { templates: [], assets: [], members: [] },
};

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
