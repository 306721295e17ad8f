import { readFileSync } from 'node:fs';
import { matchesSearch } from './search';

// The server's tests run the same cases, so that a search gives the same result offline.
const SEARCH_CASES = JSON.parse(readFileSync('server/test/support/searchCases.json', 'utf8'));

describe.each(SEARCH_CASES)('$text', ({ text, matches, mismatches }) => {
  it.each(matches)('is found by "%s"', searchText => {
    expect(matchesSearch(text, searchText)).toBe(true);
  });

  it.each(mismatches)('is not found by "%s"', searchText => {
    expect(matchesSearch(text, searchText)).toBe(false);
  });
});

it.each(['LA23 1', 'la231lf'])('finds a postcode by "%s"', searchText => {
  expect(matchesSearch('Birch Park · LA23 1LF', searchText)).toBe(true);
});
