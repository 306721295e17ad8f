import type { z } from 'zod';
import { queryRows } from '../../db/query.js';
import { resolveParkIds } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { buildParkTimeSql } from '../reports/formatting.js';
import { getReportScopeValues, IS_IN_SCOPE, reportScopeSchema } from '../reports/scope.js';

/** Small enough that formatting one batch does not delay other requests. */
export const BATCH_SIZE = 100;

export const exportScopeSchema = reportScopeSchema.partial();

export type ExportScope = z.output<typeof exportScopeSchema>;

/** A number is written as a numeric cell, and a string is never written as a formula. */
export type CsvValue = string | number | null | undefined;

/** Maps each column's title to its cell. */
export type Columns<Row> = Record<string, (row: Row) => CsvValue>;

type BatchReader<Row> = (context: ActorContext, scope: ExportScope) => AsyncGenerator<Row[]>;

export interface Dataset {
  /** The user's word for the rows, such as "check records". */
  label: string;
  columnTitles: string[];
  /** Runs one query per batch, so no connection is held while the client reads. */
  readBatches: BatchReader<CsvValue[]>;
}

export function defineDataset<Row>(
  label: string,
  columns: Columns<Row>,
  readRows: BatchReader<Row>,
): Dataset {
  const cellGetters = Object.values(columns);
  return {
    label,
    columnTitles: Object.keys(columns),
    async *readBatches(context, scope) {
      for await (const rows of readRows(context, scope)) {
        yield rows.map(row => cellGetters.map(getCell => getCell(row)));
      }
    },
  };
}

/** Excel reads "2027-07-16 09:38" as a date and time in every locale. */
export function buildCsvTimeSql(column: string): string {
  return buildParkTimeSql(column, 'YYYY-MM-DD HH24:MI');
}

export function formatYesNo(value: boolean): string {
  return value ? 'Yes' : 'No';
}

export interface ParkRow {
  id: string;
  sortKey: Date;
  parkName: string;
  assetName: string | null;
}

interface TableSource {
  /** Aliased as `source`. */
  table: string;
  timeColumn: string;
  columns: string;
}

/** Reads the undeleted rows in `scope`, park by park and oldest first, by keyset. */
export async function* readParkRows<Row extends ParkRow>(
  { db, actor }: ActorContext,
  scope: ExportScope,
  { table, timeColumn, columns }: TableSource,
): AsyncGenerator<Row[]> {
  for (const parkId of resolveParkIds(actor, scope.parkId)) {
    const scopeValues = getReportScopeValues({ ...scope, parkId });
    let lastRow: Row | undefined;
    do {
      const rows = await queryRows<Row>(
        db,
        `SELECT id, ${timeColumn} AS sort_key, ${columns},
           (SELECT name FROM parks WHERE id = $1) AS park_name,
           (SELECT name FROM assets WHERE id = source.asset_id) AS asset_name
         FROM ${table} AS source
         WHERE ${IS_IN_SCOPE} AND deleted_at IS NULL
           AND ${timeColumn} >= coalesce($6::timestamptz, $4) AND ${timeColumn} < $5
           AND ($7::uuid IS NULL OR (${timeColumn}, id) > ($6, $7))
         ORDER BY ${timeColumn}, id LIMIT $8`,
        [...scopeValues, lastRow?.sortKey, lastRow?.id, BATCH_SIZE],
      );
      yield rows;
      lastRow = rows[BATCH_SIZE - 1];
    } while (lastRow);
  }
}
