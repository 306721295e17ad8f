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
 * new park day, and after a change to the park's templates, assets or members.
 */
export async function getParkWorkUpdate(
  db: Database,
  { parkId, syncToken = '' }: ParkWorkQuery,
  now: Date,
): Promise<ParkWorkUpdate> {
  const { referenceHash, oldestXid, overdueCount } = await getSyncState(db, parkId, now);
  const state = { syncToken: `${referenceHash}.${oldestXid}`, syncedAt: now, overdueCount };

  const [previousHash, sinceXid = '0'] = syncToken.split('.');
  // Transaction ids run backwards only if the database was restored from a dump.
  if (previousHash === referenceHash && BigInt(sinceXid) <= BigInt(oldestXid)) {
    const limit = MAX_CHANGED_TASK_COUNT;
    const tasks = await listChangedTasks(db, { parkId, sinceXid, limit }, now);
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
