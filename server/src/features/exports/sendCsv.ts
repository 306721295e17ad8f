import { Readable } from 'node:stream';
import { type Options, stringify } from 'csv-stringify/sync';
import type { Response } from 'express';
import { streamToResponse } from '../../http/streaming.js';
import { recordAuditEvent } from '../audit/events.js';
import type { ActorContext } from '../auth/actor.js';
import { formatDateRange } from '../reports/formatting.js';
import { requireRangeInOrder } from '../reports/scope.js';
import type { Dataset, ExportScope } from './dataset.js';

const IDLE_TIMEOUT_MS = 60_000;

const CSV_OPTIONS: Options = {
  escape_formulas: true,
  record_delimiter: 'windows',
  // By default only a complete record delimiter is quoted, and Excel ends a row at a lone LF too.
  quoted_match: /[\r\n]/,
};

/** Records one event for each exported park, so that its managers see it. */
async function recordExport(context: ActorContext, { label }: Dataset, scope: ExportScope) {
  const { actor } = context;
  const { startsOn, endsOn } = scope;
  const parkIds = scope.parkId ? [scope.parkId] : actor.parkIds;
  for (const parkId of parkIds.length > 0 ? parkIds : [null]) {
    await recordAuditEvent(context, {
      action: 'exported',
      entityType: 'spreadsheet',
      entityId: parkId ?? actor.orgId,
      entityLabel: label,
      parkId,
      detail: startsOn && endsOn && `${formatDateRange({ startsOn, endsOn })}.`,
    });
  }
}

/** Audits the export, then streams `dataset` at the speed at which the client reads it. */
export async function sendCsv(
  context: ActorContext & { response: Response },
  dataset: Dataset,
  scope: ExportScope,
): Promise<void> {
  const { response } = context;
  requireRangeInOrder(scope);
  const batches = dataset.readBatches(context, scope);
  // Reading the first batch runs the access checks while an error body can still be sent.
  const firstBatch = await batches.next();
  await recordExport(context, dataset, scope);

  async function* generateChunks() {
    // Without a byte order mark, Excel reads UTF-8 as Windows-1252.
    yield stringify([dataset.columnTitles, ...(firstBatch.done ? [] : firstBatch.value)], {
      ...CSV_OPTIONS,
      bom: true,
    });
    for await (const rows of batches) {
      yield stringify(rows, CSV_OPTIONS);
    }
  }

  response.attachment(`Pitchwarden ${dataset.label}.csv`).setTimeout(IDLE_TIMEOUT_MS);
  await streamToResponse(Readable.from(generateChunks(), { objectMode: false }), response);
}
