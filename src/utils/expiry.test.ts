import { addCalendarMonths, describeExpiry, filterByExpiry, getExpiryStatus } from './expiry';

const TODAY = '2027-07-16';

it.each([
  ['2027-07-15', 'expired'],
  ['2027-07-16', 'expiring'],
  ['2027-08-15', 'expiring'],
  ['2027-08-16', 'valid'],
  [null, 'valid'],
])('classifies an expiry of %s as %s', (expiresOn, expectedStatus) => {
  expect(getExpiryStatus(expiresOn, TODAY)).toBe(expectedStatus);
});

it.each([
  ['2027-07-12', 'Expired 12\u00A0Jul'],
  ['2027-07-16', 'Expires 16\u00A0Jul'],
  ['2027-12-27', 'Expires 27\u00A0Dec\u00A02027'],
  ['2028-03-02', 'Expires 2\u00A0Mar\u00A02028'],
  [null, 'No expiry'],
])('describes an expiry of %s as "%s"', (expiresOn, expectedText) => {
  expect(describeExpiry(expiresOn, TODAY)).toBe(expectedText);
});

it.each([
  ['2027-07-16', 6, '2028-01-16'],
  ['2027-08-31', 6, '2028-02-29'],
  ['2028-02-29', 12, '2029-02-28'],
])('adds to %s %i months, giving %s', (date, monthCount, expectedDate) => {
  expect(addCalendarMonths(date, monthCount)).toBe(expectedDate);
});

it('neither counts nor matches a superseded item', () => {
  const items = [{ expiresOn: '2027-01-01', isSuperseded: true }, { expiresOn: null }];

  expect(filterByExpiry(items, 'expired', TODAY)).toEqual({
    items: [],
    counts: { expired: 0, expiring: 0, valid: 1 },
  });
});
