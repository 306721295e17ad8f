import { formatScore, getScoreColor } from './compliance';

it.each([
  [90, 'score-high'],
  [89, 'score-medium'],
  [75, 'score-medium'],
  [74, 'score-low'],
])('colours %i percent as %s', (percent, expectedColor) => {
  expect(getScoreColor(percent)).toBe(expectedColor);
});

it('distinguishes a score of zero from no score', () => {
  expect([formatScore(0), formatScore(null)]).toEqual(['0%', '—']);
});
