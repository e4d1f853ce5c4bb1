// Hermes has no Intl.PluralRules. Forced everywhere, so that tests use the rules that a phone does.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { createInstance, type TFunction } from 'i18next';

import { en } from './en';
import { formatCount } from './format';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    strictKeyChecks: true;
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native draws plain text, in which an escaped name would show its escapes.
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('number', formatCount);

/** For plain functions that a component calls as it draws. A component itself has `useWords`. */
export const t: TFunction = i18n.t;
