// Hermes has no Intl.PluralRules, and without it i18next picks wrong Arabic plurals.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './ar/account.json';
import admin from './ar/admin.json';
import auth from './ar/auth.json';
import common from './ar/common.json';
import customer from './ar/customer.json';
import driver from './ar/driver.json';
import errors from './ar/errors.json';
import history from './ar/history.json';
import trip from './ar/trip.json';
import verification from './ar/verification.json';
import standardArabic from './standardArabic.json';

/** What customers and drivers read. */
export const EGYPTIAN_ARABIC = 'ar';
/** What administrators read. It overrides the shared strings, and falls back to `ar`. */
export const STANDARD_ARABIC = 'ar-001';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: EGYPTIAN_ARABIC,
  fallbackLng: EGYPTIAN_ARABIC,
  defaultNS: 'common',
  resources: {
    [EGYPTIAN_ARABIC]: {
      account,
      admin,
      auth,
      common,
      customer,
      driver,
      errors,
      history,
      trip,
      verification,
    },
    [STANDARD_ARABIC]: standardArabic,
  },
  // Strings are rendered as React Native text, never as markup.
  interpolation: { escapeValue: false },
});
