import { findBestLanguageTag, getTimeZone } from 'react-native-localize';
import { LANGUAGES } from '#rules/fields.js';

export const deviceLanguage = () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';

export const deviceTimeZone = getTimeZone;
