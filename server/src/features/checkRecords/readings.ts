import { createParameters, joinConditions } from '../../db/parameters.js';
import { type Database, queryRows } from '../../db/query.js';
import type { CheckItem } from '../checkTemplates/schemas.js';
import { getPeriodStart } from '../tasks/periods.js';
import type { CheckRecord, ListReadingsQuery, ReadingSeries } from './schemas.js';

/** More points than this cannot be told apart on a phone's chart. */
const MAX_CHARTED_RECORD_COUNT = 300;
/** The number of records of each check that are read when the query names no period. */
const DEFAULT_RECORD_COUNT = 30;

const NEWEST_FIRST = 'ORDER BY completed_at DESC, id DESC';

interface RecordRow extends Pick<CheckRecord, 'title' | 'completedAt' | 'answers'> {
  templateId: string;
  templateVersion: number;
  /** Null except on the latest record of each template version. */
  items: CheckItem[] | null;
}

/** Returns the records to chart, newest first. */
function listChartedRecords(db: Database, query: ListReadingsQuery, now: Date) {
  const { parkId, moduleKey, assetId, dayCount } = query;
  const { values, bind } = createParameters(parkId);
  const condition = joinConditions([
    // Given both ids on each record, the planner expects few rows and sorts the asset's history.
    assetId
      ? `asset_id = (SELECT id FROM assets WHERE id = ${bind(assetId)} AND park_id = $1)`
      : 'asset_id IS NULL AND park_id = $1',
    moduleKey && `module_key = ${bind(moduleKey)}`,
    dayCount !== undefined && `completed_at >= ${bind(getPeriodStart(dayCount, now))}`,
  ]);
  return queryRows<RecordRow>(
    db,
    `SELECT template_id, template_version, title, completed_at, answers,
       CASE version_rank WHEN 1 THEN (
         SELECT items FROM check_template_versions
         WHERE template_id = records.template_id AND version = template_version
       ) END AS items
     FROM (
       SELECT *, row_number() OVER (PARTITION BY template_id ${NEWEST_FIRST}) AS template_rank,
         row_number() OVER (PARTITION BY template_id, template_version ${NEWEST_FIRST})
           AS version_rank
       FROM (
         SELECT * FROM check_records
         WHERE deleted_at IS NULL AND template_id IS NOT NULL AND ${condition}
         ${NEWEST_FIRST} LIMIT ${MAX_CHARTED_RECORD_COUNT}
       ) AS recent_records
     ) AS records
     WHERE template_rank <= ${dayCount ? MAX_CHARTED_RECORD_COUNT : DEFAULT_RECORD_COUNT}
     ${NEWEST_FIRST}`,
    values,
  );
}

/** Returns one series per numeric item, the most recently recorded check first. */
export async function listReadingSeries(db: Database, query: ListReadingsQuery, now: Date) {
  const itemsByVersionKey = new Map<string, CheckItem[]>();
  const seriesById = new Map<string, ReadingSeries>();
  for (const record of await listChartedRecords(db, query, now)) {
    const { templateId, title: checkTitle, completedAt } = record;
    const versionKey = `${templateId}:${record.templateVersion}`;
    const items = record.items ?? itemsByVersionKey.get(versionKey) ?? [];
    itemsByVersionKey.set(versionKey, items);

    for (const { itemId, value, failed } of record.answers) {
      const item = items.find(candidate => candidate.id === itemId);
      if (item && typeof value === 'number') {
        // Readings in different units cannot share an axis.
        const id = [templateId, item.id, item.unit].join(':');
        const series = seriesById.get(id) ?? { id, checkTitle, item, readings: [] };
        series.readings.unshift({ completedAt, value, failed });
        seriesById.set(id, series);
      }
    }
  }
  return [...seriesById.values()];
}
