import { formatRiskScore, getNextReviewDate, getReviewStatus } from './risk';

it.each([
  [1, '1 · Low'],
  [6, '6 · Low'],
  [8, '8 · Medium'],
  [12, '12 · Medium'],
  [15, '15 · High'],
  [25, '25 · High'],
])('formats the score %i as %s', (score, expected) => {
  expect(formatRiskScore(score)).toBe(expected);
});

it.each([
  ['2027-07-15', 'overdue'],
  ['2027-07-16', 'dueSoon'],
  ['2027-08-15', 'dueSoon'],
  ['2027-08-16', undefined],
  [null, undefined],
])('gives a review on %s the status %s just after midnight on 16 July', (reviewOn, expected) => {
  expect(getReviewStatus(reviewOn, new Date('2027-07-15T23:30:00Z'))).toBe(expected);
});

it('clamps the next review date to the end of a shorter month', () => {
  expect(getNextReviewDate(new Date('2027-08-31T12:00:00Z'), 6)).toBe('2028-02-29');
});
