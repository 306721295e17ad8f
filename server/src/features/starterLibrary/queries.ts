import { type Database, queryRows } from '../../db/query.js';
import type { Asset } from '../assets/schemas.js';

export type ParkAsset = Pick<Asset, 'id' | 'moduleKey' | 'name' | 'type'>;

export function listParkAssets(db: Database, parkId: string) {
  return queryRows<ParkAsset>(
    db,
    'SELECT id, module_key, name, type FROM assets WHERE park_id = $1 AND deleted_at IS NULL',
    [parkId],
  );
}
