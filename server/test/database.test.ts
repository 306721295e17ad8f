import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildParkPageSql } from '../src/db/parkPage.js';
import { queryRow, queryRows } from '../src/db/query.js';
import { runInTransaction } from '../src/db/transaction.js';
import { pool } from './support/testServer.js';

const PARK_IDS = fc.sample(fc.noBias(fc.uuid()), { seed: 2027, numRuns: 20 });

it('pages across parks in order, however unevenly the rows are spread', async () => {
  const parkIdArbitrary = fc.oneof(fc.constant(PARK_IDS[0]), fc.constantFrom(...PARK_IDS));
  const property = fc.asyncProperty(
    fc.array(parkIdArbitrary, { maxLength: 200, size: 'max' }),
    fc.integer({ min: 1, max: 60 }),
    async (rowParkIds, rowCount) => {
      const sql = buildParkPageSql({
        table: 'unnest($1::uuid[]) WITH ORDINALITY AS items (park_id, id)',
        parkIds: '$2',
        parkCount: PARK_IDS.length,
        condition: 'true',
        order: 'id',
        rowCount,
      });

      const rows = await queryRows(pool, sql, [rowParkIds, PARK_IDS]);

      const allRows = rowParkIds.map((parkId, index) => ({ parkId, id: index + 1 }));
      expect(rows).toEqual(allRows.slice(0, rowCount));
    },
  );

  await fc.assert(property, { seed: 2027 });
});

it.each(['UTC', 'Europe/London', 'America/St_Johns'])(
  'reads instants exactly from a database in %s',
  async timeZone => {
    const expected = ['1950-01-01T00:00:00Z', '2027-07-16T08:00:00.5Z', '2099-12-31T23:59:59.007Z'];

    const row = await runInTransaction(pool, async db => {
      await db.query(`SELECT set_config('TimeZone', $1, true)`, [timeZone]);
      return queryRow(
        db,
        'SELECT $1::timestamptz AS first, $2::timestamptz AS second, $3::timestamptz AS third',
        expected,
      );
    });

    expect(Object.values(row)).toEqual(expected.map(instant => new Date(instant)));
  },
);
