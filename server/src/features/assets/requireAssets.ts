import type { Database } from '../../db/query.js';
import { createFieldError } from '../../http/errors.js';
import { listAssetsById } from './queries.js';
import type { Asset } from './schemas.js';

/** Returns the assets by name, or throws a 422 on `fieldName` unless all exist in `parkId`. */
export async function requireAssets(
  db: Database,
  parkId: string,
  assetIds: string[],
  fieldName: string,
): Promise<Asset[]> {
  const assets = assetIds.length > 0 ? await listAssetsById(db, parkId, assetIds) : [];
  if (assets.length !== new Set(assetIds).size) {
    throw createFieldError(fieldName, 'An asset you chose has been deleted or isn’t at this park.');
  }
  return assets;
}
