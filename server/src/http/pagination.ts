import { z } from 'zod';
import { prepareStatement, type Statement } from '../db/query.js';
import { idSchema } from './schemas.js';

/** Two or three phone screens of rows. A page's cost grows with its row count. */
export const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 500;
/** Each combination of filters is a statement, and each connection keeps a plan for it. */
const MAX_PREPARED_LIST_COUNT = 200;
/** Searches also differ by their words' number and kind, so they could crowd out the lists. */
const MAX_PREPARED_SEARCH_COUNT = 100;
/** A plan's memory grows with its number of words. */
const MAX_PREPARED_WORD_COUNT = 4;

/** The sort key and id of the last row of the previous page. */
interface Cursor<SortKey> {
  sortKey: SortKey;
  id: string;
}

interface ListQuery {
  limit: number;
  search?: string[];
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

function decodeCursor(encodedCursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(encodedCursor, 'base64url').toString());
  } catch {
    return undefined;
  }
}

/** The `cursor` and `limit` parameters of a list whose sort key matches `sortKeySchema`. */
export function createPageQuerySchema<SortKey>(sortKeySchema: z.ZodType<SortKey>) {
  const cursorSchema = z.object({ sortKey: sortKeySchema, id: idSchema });
  return z.object({
    cursor: z
      .string()
      .transform((encodedCursor, context): Cursor<SortKey> => {
        const result = cursorSchema.safeParse(decodeCursor(encodedCursor));
        if (!result.success) {
          context.addIssue('This list is out of date. Refresh it and try again.');
          return z.NEVER;
        }
        return result.data;
      })
      .optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  });
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Returns a function that prepares the first `maxCount` statements of the default page size. */
function createStatementPreparer(maxCount: number) {
  const preparedTexts = new Set<string>();
  return (text: string, limit: number): Statement => {
    if (limit === DEFAULT_PAGE_SIZE && preparedTexts.size < maxCount) {
      preparedTexts.add(text);
    }
    return preparedTexts.has(text) ? prepareStatement(text) : text;
  };
}

const prepareList = createStatementPreparer(MAX_PREPARED_LIST_COUNT);
const prepareSearch = createStatementPreparer(MAX_PREPARED_SEARCH_COUNT);

/** Prepares a list's statement, unless it has a search, whose plan varies with its words. */
export function prepareListStatement(text: string, { limit, search }: ListQuery): Statement {
  return search ? text : prepareList(text, limit);
}

/** For a list that searches with buildSearchPageSql, whose one plan suits all words. */
export function prepareListOrSearchStatement(
  text: string,
  { limit, search }: ListQuery,
): Statement {
  return search && search.length <= MAX_PREPARED_WORD_COUNT
    ? prepareSearch(text, limit)
    : prepareListStatement(text, { limit, search });
}

/** Builds a page from `rows` selected with `LIMIT limit + 1`; the extra row signals a next page. */
export function toPage<Row extends { id: string }>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || !lastItem) {
    return { items, nextCursor: null };
  }
  const cursor: Cursor<unknown> = { sortKey: getSortKey(lastItem), id: lastItem.id };
  return { items, nextCursor: Buffer.from(JSON.stringify(cursor)).toString('base64url') };
}
