import type pg from 'pg';

/** The pool, or the client of an open transaction. */
export type Database = pg.Pool | pg.PoolClient;

export type Statement = string | { name: string; text: string };

interface RowShape {
  keys: string[];
  /** Copying a complete object is faster than adding its keys one at a time. */
  emptyRow: Record<string, null>;
}

const statementNames = new Map<string, string>();
const rowShapesByColumnList = new Map<string, RowShape>();

/**
 * Lets each connection reuse its plan for `text`. Use it only where one plan suits all values, so
 * never with "$1 IS NULL OR …". `text` must name its result columns: a migration can change `*`.
 */
export function prepareStatement(text: string): Statement {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return { name, text };
}

function toQueryConfig(sql: Statement): pg.QueryConfig {
  return typeof sql === 'string' ? { text: sql } : sql;
}

function toCamelCase(columnName: string): string {
  return columnName.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase());
}

function getRowShape(columnNames: string[]): RowShape {
  const columnList = columnNames.join();
  let shape = rowShapesByColumnList.get(columnList);
  if (!shape) {
    const keys = columnNames.map(toCamelCase);
    shape = { keys, emptyRow: Object.fromEntries(keys.map(key => [key, null])) };
    rowShapesByColumnList.set(columnList, shape);
  }
  return shape;
}

/** Runs `sql` and returns its rows with camelCase keys. */
export async function queryRows<Row>(
  db: Database,
  sql: Statement,
  values: unknown[] = [],
): Promise<Row[]> {
  const result = await db.query<unknown[]>({ ...toQueryConfig(sql), values, rowMode: 'array' });
  const { keys, emptyRow } = getRowShape(result.fields.map(field => field.name));
  return result.rows.map(columns => {
    const row: Record<string, unknown> = { ...emptyRow };
    keys.forEach((key, index) => {
      row[key] = columns[index];
    });
    return row as Row;
  });
}

export async function queryOptionalRow<Row>(
  db: Database,
  sql: Statement,
  values: unknown[] = [],
): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(db, sql, values);
  return row;
}

/** For statements that always return a row, such as an aggregate or INSERT … RETURNING. */
export async function queryRow<Row>(
  db: Database,
  sql: Statement,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(db, sql, values);
  if (row === undefined) {
    throw new Error(`Expected one row, received none: ${toQueryConfig(sql).text}`);
  }
  return row;
}
