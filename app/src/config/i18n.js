// Hermes has no Intl.PluralRules, and i18next would silently fall back to two forms.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as ar from '@assets/locale/ar';
import * as en from '@assets/locale/en';

i18next.use(initReactI18next).init({
  resources: { ar: { ...ar }, en: { ...en } },
  lng: 'en',
  fallbackLng: false,
  defaultNS: 'common',
  initAsync: false,
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});

export const i18n = i18next;

export const directionOf = language => (language === 'ar' ? 'rtl' : 'ltr');
