import { joinConditions, type SqlParameters } from '../../db/parameters.js';
import { buildSearchCondition } from '../../db/search.js';
import type { DocumentListQuery } from './schemas.js';

export type ListRequest = DocumentListQuery & { parkIds: string[]; today: string };

/** Returns the condition for every filter of `request` but its parks and `expiryStatus`. */
export function buildFilterCondition(request: ListRequest, bind: SqlParameters['bind']): string {
  return joinConditions([
    request.moduleKey && `module_key = ${bind(request.moduleKey)}`,
    request.category && `category = ${bind(request.category)}`,
    request.assetId && `asset_id = ${bind(request.assetId)}`,
    buildSearchCondition(request.search, bind),
  ]);
}
