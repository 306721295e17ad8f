// The test clock starts on 16 July 2027 at 09:00 in London, which is 08:00 UTC.

export const PH_ITEM = { id: 'ph', label: 'pH', kind: 'number', min: 7.2, max: 7.8 };
export const CLARITY_ITEM = { id: 'clarity', label: 'Is the water clear?', kind: 'bool' };

/** A pool test that is due today at 12:00. */
export function buildTask(overrides = {}) {
  return {
    id: 'task-1',
    parkId: 'park-1',
    moduleKey: 'pool_hottub',
    templateId: 'template-1',
    templateVersion: 1,
    assetId: 'asset-1',
    assetName: 'Indoor pool',
    title: 'Pool water test',
    availableAt: '2027-07-15T23:00:00.000Z',
    dueAt: '2027-07-16T11:00:00.000Z',
    assigneeId: null,
    assigneeName: null,
    status: 'open',
    completedRecordId: null,
    completedAt: null,
    completedByName: null,
    hasFailed: false,
    skipReason: null,
    skippedByName: null,
    skippedAt: null,
    ...overrides,
  };
}

/** The fields of a task that Tom completed today at 08:30. */
export const DONE_FIELDS = {
  status: 'done',
  completedRecordId: 'record-1',
  completedAt: '2027-07-16T07:30:00.000Z',
  completedByName: 'Tom Braithwaite',
};

/** One task for each of "Hot tub 1" to "Hot tub `taskCount`", due at 12:00 on `date`. */
export function buildRound(taskCount, date = '2027-07-16') {
  return Array.from({ length: taskCount }, (_, index) =>
    buildTask({
      id: `${date}-tub-${index + 1}`,
      title: 'Hot tub test',
      assetName: `Hot tub ${index + 1}`,
      availableAt: `${date}T00:00:00.000Z`,
      dueAt: `${date}T11:00:00.000Z`,
    }),
  );
}

export const POOL_ASSET = {
  id: 'asset-1',
  parkId: 'park-1',
  moduleKey: 'pool_hottub',
  name: 'Indoor pool',
  type: 'Pool',
  locationNote: '',
  photoId: null,
  active: true,
};

/** A snapshot from GET /park-work, with one template. */
export function buildParkWork({
  tasks = [buildTask()],
  items = [PH_ITEM, CLARITY_ITEM],
  assets = [POOL_ASSET],
  recurrence = 'daily',
  ...overrides
} = {}) {
  const template = {
    id: 'template-1',
    moduleKey: 'pool_hottub',
    title: 'Pool water test',
    version: 1,
  };
  return {
    syncToken: 'token-1',
    syncedAt: '2027-07-16T08:00:00.000Z',
    overdueCount: 0,
    tasks,
    versions: [{ templateId: template.id, version: 1, items }],
    reference: {
      templates: [{ ...template, recurrence, assetIds: assets.map(asset => asset.id) }],
      assets,
      members: [],
      closedPeriods: [],
    },
    ...overrides,
  };
}

/** A pool test that failed on pH. */
export function buildCheckRecord(overrides = {}) {
  return {
    ...buildTask(DONE_FIELDS),
    id: 'record-1',
    clientId: 'client-1',
    taskId: 'task-1',
    isExtra: false,
    items: [PH_ITEM, CLARITY_ITEM],
    answers: [
      { itemId: 'ph', value: 8.1, failed: true },
      { itemId: 'clarity', value: true, failed: false },
    ],
    note: '',
    photoIds: [],
    failedCount: 1,
    hasJob: false,
    completedBy: 'user-2',
    receivedAt: DONE_FIELDS.completedAt,
    ...overrides,
  };
}
