import { createParameters, joinConditions } from '../../db/parameters.js';
import { buildParkPageSql } from '../../db/parkPage.js';
import { type Database, queryOptionalRow, queryRows } from '../../db/query.js';
import { prepareListStatement, toPage } from '../../http/pagination.js';
import type { ActorContext } from '../auth/actor.js';
import type { CheckItem } from '../checkTemplates/schemas.js';
import { getPeriodStart } from '../tasks/periods.js';
import type { CheckRecord, ListCheckRecordsQuery } from './schemas.js';

/** Selects a CheckRecord from a relation named `records`. */
const RECORD_COLUMNS = `
  records.id, records.park_id, records.module_key, records.task_id, records.due_at,
  records.is_extra, records.template_id, records.template_version, records.asset_id, records.title,
  records.answers, records.note, records.photo_ids, records.failed_count, records.completed_by,
  records.completed_by_name, records.completed_at, records.received_at, records.client_id,
  (SELECT name FROM assets WHERE id = records.asset_id) AS asset_name,
  (SELECT count(*) > 0 FROM maintenance_jobs
   WHERE source_record_id = records.id AND deleted_at IS NULL) AS has_job`;

export function findCheckRecord(db: Database, recordId: string) {
  return queryOptionalRow<CheckRecord>(
    db,
    `SELECT ${RECORD_COLUMNS} FROM check_records AS records WHERE id = $1 AND deleted_at IS NULL`,
    [recordId],
  );
}

/** Also returns a deleted record, so that a replay is acknowledged and restores nothing. */
export function findCheckRecordByClientId(db: Database, userId: string, clientId: string) {
  return queryOptionalRow<CheckRecord>(
    db,
    `SELECT ${RECORD_COLUMNS} FROM check_records AS records
     WHERE completed_by = $1 AND client_id = $2`,
    [userId, clientId],
  );
}

export async function listCheckRecords(
  db: Database,
  parkIds: string[],
  query: ListCheckRecordsQuery,
  now: Date,
) {
  const { cursor } = query;
  const { values, bind } = createParameters();
  const order = 'completed_at DESC, id DESC';
  const pageSql = buildParkPageSql({
    table: 'check_records',
    parkIds: bind(parkIds),
    parkCount: parkIds.length,
    condition: joinConditions([
      'deleted_at IS NULL',
      query.isFailedOnly && 'failed_count > 0',
      query.dayCount !== undefined &&
        `completed_at >= ${bind(getPeriodStart(query.dayCount, now))}`,
      query.moduleKey && `module_key = ${bind(query.moduleKey)}`,
      query.assetId && `asset_id = ${bind(query.assetId)}`,
      cursor && `(completed_at, id) < (${bind(cursor.sortKey)}, ${bind(cursor.id)})`,
    ]),
    isIndexedAcrossParks: query.assetId !== undefined,
    order,
    rowCount: query.limit + 1,
  });
  const sql = `SELECT ${RECORD_COLUMNS} FROM (${pageSql}) AS records ORDER BY ${order}`;
  const rows = await queryRows<CheckRecord>(db, prepareListStatement(sql, query), values);
  return toPage(rows, query.limit, record => record.completedAt);
}

/** Returns no items for a one-off task or its record. */
export async function listVersionItems(
  db: Database,
  { templateId, templateVersion }: Pick<CheckRecord, 'templateId' | 'templateVersion'>,
): Promise<CheckItem[]> {
  const version = await queryOptionalRow<{ items: CheckItem[] }>(
    db,
    'SELECT items FROM check_template_versions WHERE template_id = $1 AND version = $2',
    [templateId, templateVersion],
  );
  return version?.items ?? [];
}

/** Returns false if a concurrent request has already deleted the record. */
export async function markCheckRecordDeleted({ db, actor, now }: ActorContext, recordId: string) {
  const { rowCount } = await db.query(
    `UPDATE check_records SET deleted_at = $2, deleted_by_name = $3
     WHERE id = $1 AND deleted_at IS NULL`,
    [recordId, now, actor.displayName],
  );
  return rowCount === 1;
}
