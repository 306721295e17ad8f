import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { createInstance } from 'i18next';

// Leaves only the parts of Intl that the app may rely on in Hermes, then loads the polyfills.
beforeAll(() => {
  const { Collator, NumberFormat, getCanonicalLocales } = Intl;
  delete NumberFormat.prototype.formatToParts;
  globalThis.Intl = { Collator, NumberFormat, getCanonicalLocales };
  require('./polyfills');
});

it.each([
  [{ count: 0 }, '0 items waiting'],
  [{ count: 1 }, '1 item waiting'],
  [{ count: 2, ordinal: true }, '2nd item waiting'],
])('selects the en-GB plural form for %j', async (options, expectedText) => {
  const translation = {
    waiting_one: '{{count}} item waiting',
    waiting_other: '{{count}} items waiting',
    waiting_ordinal_two: '{{count}}nd item waiting',
  };

  const t = await createInstance().init({ lng: 'en-GB', resources: { 'en-GB': { translation } } });

  expect(t('waiting', options)).toBe(expectedText);
});

it.each([
  ['2027-03-28T00:59:00Z', '28 Mar 00:59'],
  ['2027-03-28T01:00:00Z', '28 Mar 02:00'],
  ['2027-10-31T00:59:00Z', '31 Oct 01:59'],
  ['2027-10-31T01:00:00Z', '31 Oct 01:00'],
  ['2045-07-15T23:30:00Z', '16 Jul 00:30'],
])('formats %s in London time', (instant, expectedText) => {
  expect(format(new TZDate(instant, 'Europe/London'), 'd MMM HH:mm')).toBe(expectedText);
});

it('finds the start of a London day in summer', () => {
  const dayStart = startOfDay(new TZDate('2027-07-16T12:00:00Z', 'Europe/London'));

  expect(dayStart.getTime()).toBe(Date.parse('2027-07-15T23:00:00Z'));
});
