import fc from 'fast-check';
import { expect, it } from 'vitest';
import { pool } from './support/testServer.js';

const ORG_ID = '1a2b0000-0000-4000-8000-000000000000';
const OTHER_ORG_ID = '3c4d0000-0000-4000-8000-000000000000';

async function matchesTerms(text, fragment, queryOrgId = ORG_ID) {
  const { rows } = await pool.query(
    'SELECT to_search_terms($1, $2) @@ to_search_query($3, $4) AS is_match',
    [ORG_ID, text, queryOrgId, fragment],
  );
  return rows[0].is_match;
}

it('matches the terms of a text with the query for any fragment of it', async () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."ab1 &|!:*'\\é山😀") });

  await fc.assert(
    fc.asyncProperty(textArbitrary, textArbitrary, textArbitrary, async (start, fragment, end) => {
      expect(await matchesTerms(` ${start}${fragment}${end}`, fragment)).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it('matches at every position of a word of several hundred characters', async () => {
  const word = Array.from({ length: 100 }, (_, index) => 100 + index).join('');
  const fragments = [...word].map((_, index) => word.slice(index, index + 8));

  const results = await Promise.all(fragments.map(fragment => matchesTerms(word, fragment)));

  expect(results).toEqual(fragments.map(() => true));
});

it('does not match a word whose halves are in different words', async () => {
  expect(await matchesTerms(' chloride fluorine', 'chlorine')).toBe(false);
});

it.each(['chlorine', ''])('does not match "%s" for another organisation', async fragment => {
  expect(await matchesTerms(' chlorine', fragment, OTHER_ORG_ID)).toBe(false);
});
