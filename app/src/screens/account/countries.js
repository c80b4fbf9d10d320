import ar from 'i18n-iso-countries/langs/ar.json';
import en from 'i18n-iso-countries/langs/en.json';

const NAMES = { ar: ar.countries, en: en.countries };

// A country has one name, or a list that starts with the usual one.
const namesOf = (code, language) => [NAMES[language][code] ?? code].flat();

export const countryName = (code, language) => namesOf(code, language)[0];

/** Lets a country be found by any of its names, in either language. */
export const countryKeywords = code => [...namesOf(code, 'en'), ...namesOf(code, 'ar')].join(' ');

export const countryOptions = language =>
  Object.keys(NAMES.en)
    .map(code => ({
      value: code,
      label: countryName(code, language),
      keywords: countryKeywords(code),
    }))
    .sort((one, other) => one.label.localeCompare(other.label, language));
