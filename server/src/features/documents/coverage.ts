import { createParameters } from '../../db/parameters.js';
import { z } from 'zod';
import { queryRows } from '../../db/query.js';
import {
  createPageQuerySchema,
  createPageSchema,
  prepareListStatement,
  toPage,
} from '../../http/pagination.js';
import { createTextSchema, dateSchema, idSchema, storedIdSchema } from '../../http/schemas.js';
import { getParkDate } from '../../utils/time.js';
import { requirePark } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { moduleKeySchema } from '../modules/moduleKeys.js';
import { expiryCountsSchema, expiryStatusSchema } from './expiry.js';

/** In list order. */
const statusSchema = z.enum(['missing', ...expiryStatusSchema.options]);

const assetCoverageSchema = z
  .object({
    id: storedIdSchema.meta({ description: 'The id of the asset.' }),
    name: z.string(),
    type: z.string(),
    status: statusSchema,
    documentId: storedIdSchema
      .nullable()
      .meta({ description: 'The certificate that expires first.' }),
    expiresOn: dateSchema.nullable(),
  })
  .meta({ id: 'AssetCoverage' });

export const coverageQuerySchema = createPageQuerySchema(
  z.object({ status: statusSchema, name: createTextSchema('name') }),
).extend({ parkId: idSchema, moduleKey: moduleKeySchema });

export const coveragePageSchema = createPageSchema(assetCoverageSchema).extend({
  counts: expiryCountsSchema.extend({ missing: z.int() }),
});

type CoverageRow = z.output<typeof assetCoverageSchema> &
  z.output<typeof coveragePageSchema>['counts'];

// Only a certificate counts, and the first to expire, so that a manual or a lifetime certificate
// cannot hide a gas record that is missing or out of date.
const WITH_COVERAGE = `
  WITH coverage AS (
    SELECT id, name, sort_name, type, document_id, expires_on,
      CASE WHEN document_id IS NULL THEN 'missing' ELSE get_expiry_status(expires_on, $3) END
        AS status
    FROM assets
    LEFT JOIN LATERAL (
      SELECT id AS document_id, expires_on FROM current_documents
      WHERE asset_id = assets.id AND module_key = $2 AND category = 'certificate'
      ORDER BY expires_on, id LIMIT 1
    ) AS certificate ON true
    WHERE park_id = $1 AND module_key = $2 AND active AND deleted_at IS NULL
  )`;

const SORT_KEY = 'array_position($4::text[], status), sort_name, id';

const STATUS_COUNTS = statusSchema.options
  .map(status => `count(*) FILTER (WHERE status = '${status}') AS ${status}`)
  .join(', ');

/** Returns a module's in-service assets with the state of their certificates, gaps first. */
export async function listAssetCoverage(
  { db, actor, now }: ActorContext,
  { parkId, moduleKey, cursor, limit }: z.output<typeof coverageQuerySchema>,
) {
  requirePark(actor, parkId);
  const { values, bind } = createParameters(
    parkId,
    moduleKey,
    getParkDate(now),
    statusSchema.options,
  );
  const isAfterCursor =
    cursor &&
    `(${SORT_KEY}) > (array_position($4, ${bind(cursor.sortKey.status)}::text),
      to_natural_sort_key(${bind(cursor.sortKey.name)}), ${bind(cursor.id)})`;
  const sql = `${WITH_COVERAGE}
    SELECT id, name, type, status, document_id, expires_on, counts.*
    FROM coverage, (SELECT ${STATUS_COUNTS} FROM coverage) AS counts
    WHERE ${isAfterCursor ?? 'true'}
    ORDER BY ${SORT_KEY} LIMIT ${limit + 1}`;
  const rows = await queryRows<CoverageRow>(db, prepareListStatement(sql, { limit }), values);
  const { missing = 0, expired = 0, expiring = 0, valid = 0 } = rows[0] ?? {};
  return {
    counts: { missing, expired, expiring, valid },
    ...toPage(rows, limit, ({ status, name }) => ({ status, name })),
  };
}
