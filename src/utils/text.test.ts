import { matchesSearch } from './text';

it.each([
  ['Lena Górska', 'GORSKA lena'],
  ['Łukasz', 'lukasz'],
  ['Installer’s certificate', "installer's"],
  ['Hot tub 17', 'hottub17'],
  ['Hot tub 17', 'tub 1'],
  ['Pitch B-07', '7'],
  ['Pitch B-07', 'b7'],
  ['Pitch 7', '007'],
  ['Hook-up point', 'hook up'],
  ['Hook-up point', 'hookup'],
  ['Water test (pH)', 'ph'],
  ['Playground', 'ground'],
  ['Extinguisher 20184521', '4521'],
  ['Anything', ' '],
])('finds "%s" by "%s"', (text, searchText) => {
  expect(matchesSearch(text, searchText)).toBe(true);
});

it.each([
  ['Hot tub 17', 'tub 7'],
  ['Hot tub 117', '17'],
  ['Hot tub 17', '007'],
  ['Graph', 'ph'],
  ['Hot tub 17', 'hot lodge'],
])('does not find "%s" by "%s"', (text, searchText) => {
  expect(matchesSearch(text, searchText)).toBe(false);
});
