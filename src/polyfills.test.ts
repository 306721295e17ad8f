import { createInstance } from 'i18next';

// Leaves only the parts of Intl that the app may rely on in Hermes, then loads the polyfills.
beforeAll(() => {
  const { Collator, NumberFormat, getCanonicalLocales } = Intl;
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
