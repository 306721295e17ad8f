// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';

// Hermes has no PluralRules, which i18next requires.
import 'intl-pluralrules';
