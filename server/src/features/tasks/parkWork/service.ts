import type { Database } from '../../../db/query.js';
import type { Task } from '../schemas.js';
import {
  getReferenceData,
  getSyncState,
  listChangedTasks,
  listSnapshotTasks,
  listTemplateVersions,
} from './queries.js';
import type { ParkWorkQuery, ParkWorkUpdate, TemplateSummary } from './schemas.js';

/** With this many changes a snapshot is no larger. */
const MAX_CHANGED_TASK_COUNT = 2000;

async function listUsedVersions(db: Database, tasks: Task[], templates: TemplateSummary[] = []) {
  const versionKeys = new Set([
    ...tasks.flatMap(task => (task.templateId ? `${task.templateId}:${task.templateVersion}` : [])),
    ...templates.map(template => `${template.id}:${template.version}`),
  ]);
  return versionKeys.size > 0 ? listTemplateVersions(db, [...versionKeys]) : [];
}

/**
 * Returns the tasks changed since `syncToken`. Returns a snapshot instead without a token, on a
 * new park day, after a change to the park's templates, assets, members or closed periods, and
 * after a database restart, because a restored database reuses transaction ids.
 */
export async function getParkWorkUpdate(
  db: Database,
  { parkId, syncToken = '' }: ParkWorkQuery,
  now: Date,
): Promise<ParkWorkUpdate> {
  const { referenceHash, pendingXids, overdueCount } = await getSyncState(db, parkId, now);
  const state = {
    syncToken: [referenceHash, ...pendingXids].join('.'),
    syncedAt: now,
    overdueCount,
  };

  const [previousHash, ...xids] = syncToken.split('.');
  if (previousHash === referenceHash) {
    const limit = MAX_CHANGED_TASK_COUNT;
    const tasks = await listChangedTasks(db, { parkId, xids, limit }, now);
    if (tasks.length < limit) {
      const unfinishedTasks = tasks.filter(task => task.status !== 'done');
      return { ...state, tasks, versions: await listUsedVersions(db, unfinishedTasks) };
    }
  }

  const reference = await getReferenceData(db, parkId);
  const tasks = await listSnapshotTasks(db, parkId, now);
  const versions = await listUsedVersions(db, tasks, reference.templates);
  return { ...state, tasks, versions, reference };
}
