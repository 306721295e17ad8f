// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';

// Hermes has no PluralRules, which i18next requires. Matching "en-GB" to "en" requires Locale.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

// @date-fns/tz reads offsets with timeZoneName "longOffset", which Hermes does not format reliably.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-golden-tz.js';
