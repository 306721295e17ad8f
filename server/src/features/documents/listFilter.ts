import { joinConditions, type Bind } from '../../db/parameters.js';
import { EXPIRY_KEY } from './expiry.js';
import type { DocumentListQuery } from './schemas.js';

export type ListRequest = DocumentListQuery & { parkIds: string[]; today: string };

/** The order within a module, and of a search. */
export const SORT_KEY = `${EXPIRY_KEY}, sort_title`;

/** Returns the SQL values of SORT_KEY and `id` at `cursor`. */
export function buildCursorKey(
  { sortKey, id }: NonNullable<ListRequest['cursor']>,
  bind: Bind,
): string {
  const expiresOn = bind(sortKey.expiresOn ?? 'infinity');
  return `${expiresOn}, to_natural_sort_key(${bind(sortKey.title)}), ${bind(id)}`;
}

/** Returns the condition for every filter of `request` but its parks, `expiryStatus` and `search`. */
export function buildFilterCondition(request: ListRequest, bind: Bind): string {
  return joinConditions([
    request.moduleKey && `module_key = ${bind(request.moduleKey)}`,
    request.category && `category = ${bind(request.category)}`,
    request.assetId && `asset_id = ${bind(request.assetId)}`,
  ]);
}
