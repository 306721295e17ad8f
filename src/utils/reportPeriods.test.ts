import { getPresetRange } from './reportPeriods';

it.each([
  ['week', '2027-07-16', '2027-07-10'],
  ['month', '2027-04-10', '2027-03-12'],
  ['quarter', '2027-07-16', '2027-04-17'],
  ['quarter', '2027-05-31', '2027-03-01'],
  ['year', '2028-02-29', '2027-03-01'],
])('starts the %s that ends on %s on %s', (preset, today, expectedStart) => {
  expect(getPresetRange(preset, today)).toEqual({ startsOn: expectedStart, endsOn: today });
});
