import type pg from 'pg';

/** The pool, or the client of an open transaction. */
export type Database = pg.Pool | pg.PoolClient;

function toCamelCase(columnName: string): string {
  return columnName.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase());
}

/** Runs `sql` and returns its rows with camelCase keys. */
export async function queryRows<Row>(
  db: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const result = await db.query<unknown[]>({ text: sql, values, rowMode: 'array' });
  const keys = result.fields.map(field => toCamelCase(field.name));
  return result.rows.map(columns => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => {
      row[key] = columns[index];
    });
    return row as Row;
  });
}

export async function queryOptionalRow<Row>(
  db: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(db, sql, values);
  return row;
}

/** For statements that always return a row, such as an aggregate or INSERT … RETURNING. */
export async function queryRow<Row>(
  db: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(db, sql, values);
  if (row === undefined) {
    throw new Error(`Expected one row, received none: ${sql}`);
  }
  return row;
}
