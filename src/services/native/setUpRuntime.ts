// Every phone entry point imports this module first. The order of the imports matters.
import './setExpoEnvironment';
// Installs standard URL and URLSearchParams classes now, and not when the first cover renders.
import 'expo';
import 'react-native-get-random-values';
// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
