import type { z } from 'zod';
import type { ActorContext } from '../auth/actor.js';
import { buildParkTimeSql } from '../reports/formatting.js';
import { reportScopeSchema } from '../reports/scope.js';

/** Small enough that formatting one batch does not delay other requests. */
export const BATCH_SIZE = 100;

export const exportScopeSchema = reportScopeSchema.partial();

export type ExportScope = z.output<typeof exportScopeSchema>;

/** A number is written as a numeric cell, and a string is never written as a formula. */
type CsvValue = string | number | null | undefined;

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

/** Yields batches until one is short. `readBatch` returns up to BATCH_SIZE rows after `lastRow`. */
export async function* readByKeyset<Row>(
  readBatch: (lastRow: Row | undefined) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let lastRow: Row | undefined;
  do {
    const rows = await readBatch(lastRow);
    yield rows;
    lastRow = rows[BATCH_SIZE - 1];
  } while (lastRow);
}
