import { type Database, prepareStatement } from '../../db/query.js';
import { createFieldError } from '../../http/errors.js';
import type { CreateJobBody } from './schemas.js';

const REFERENCES = [
  { fieldName: 'assetId', tableName: 'assets', label: 'asset' },
  { fieldName: 'sourceRecordId', tableName: 'check_records', label: 'check' },
  { fieldName: 'sourceIncidentId', tableName: 'incidents', label: 'incident' },
] as const;

type JobReferences = Pick<CreateJobBody, (typeof REFERENCES)[number]['fieldName']>;

/**
 * Throws a 422 unless each id in `references` belongs to `parkId`. A deleted record is accepted:
 * a fault reported offline still needs fixing.
 */
export async function validateReferences(db: Database, parkId: string, references: JobReferences) {
  for (const { fieldName, tableName, label } of REFERENCES) {
    const id = references[fieldName];
    if (!id) {
      continue;
    }
    const { rowCount } = await db.query(
      prepareStatement(`SELECT FROM ${tableName} WHERE id = $1 AND park_id = $2`),
      [id, parkId],
    );
    if (rowCount === 0) {
      throw createFieldError(fieldName, `That ${label} isn’t at this park.`);
    }
  }
}
