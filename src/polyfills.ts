// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';

// Hermes has no PluralRules, which i18next requires. Matching "en-GB" to "en" requires Locale.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
