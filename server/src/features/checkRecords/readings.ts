import { type Database, queryRows } from '../../db/query.js';
import type { CheckItem } from '../checkTemplates/schemas.js';
import { getPeriodStart } from '../tasks/periods.js';
import type { ListReadingsQuery, ReadingSeries } from './schemas.js';

/** More points than this cannot be told apart on a phone's chart. */
const MAX_CHARTED_RECORD_COUNT = 300;
/** The number of records of each check that are read when the query names no period. */
const DEFAULT_RECORD_COUNT = 30;

interface ReadingRow {
  templateId: string;
  checkTitle: string;
  item: CheckItem;
  completedAt: Date;
  value: number;
  failed: boolean;
}

/** Returns one series per numeric item, the most recently recorded check first. */
export async function listReadingSeries(db: Database, query: ListReadingsQuery, now: Date) {
  const rows = await queryRows<ReadingRow>(
    db,
    `SELECT records.template_id, records.title AS check_title, item, completed_at,
       answer -> 'value' AS value, answer -> 'failed' AS failed
     FROM (
       SELECT *, row_number() OVER (PARTITION BY template_id ORDER BY completed_at DESC, id DESC)
       FROM (
         SELECT * FROM check_records
         WHERE park_id = $1 AND deleted_at IS NULL AND completed_at >= $2
           AND ($3::text IS NULL OR module_key = $3)
           AND (asset_id = $4 OR ($4 IS NULL AND asset_id IS NULL))
         ORDER BY completed_at DESC, id DESC LIMIT $5
       ) AS recent_records
     ) AS records
     JOIN check_template_versions AS versions
       ON (versions.template_id, versions.version) = (records.template_id, records.template_version),
     jsonb_array_elements(answers) WITH ORDINALITY AS elements (answer, answer_index),
     jsonb_path_query_first(items, '$[*] ? (@.id == $itemId)', answer) AS item
     WHERE row_number <= $6 AND jsonb_typeof(answer -> 'value') = 'number'
     ORDER BY completed_at DESC, records.id DESC, answer_index`,
    [
      query.parkId,
      getPeriodStart(query.dayCount, now),
      query.moduleKey,
      query.assetId,
      MAX_CHARTED_RECORD_COUNT,
      query.dayCount ? MAX_CHARTED_RECORD_COUNT : DEFAULT_RECORD_COUNT,
    ],
  );

  const seriesById = new Map<string, ReadingSeries>();
  for (const { templateId, checkTitle, item, ...reading } of rows) {
    // Readings in different units cannot share an axis.
    const id = [templateId, item.id, item.unit].join(':');
    const series = seriesById.get(id) ?? { id, checkTitle, item, readings: [] };
    series.readings.unshift(reading);
    seriesById.set(id, series);
  }
  return [...seriesById.values()];
}
