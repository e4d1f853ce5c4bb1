import dayjs from 'dayjs';
import { createInstance, type TFunction } from 'i18next';

import { LANGUAGES } from '@/types/languages';

import type { en } from './en';
import { LANGUAGE_TABLE, type Locale } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    strictKeyChecks: true;
  }
}

export const i18n = createInstance();

export const isRightToLeft = (): boolean => i18n.language === 'ar';

/** Keeps a text's direction apart from that of the words around it. */
export const isolate = (text: string): string => `\u2068${text}\u2069`;

// Made once for each language, since on Hermes that is a slow call into Java.
let numberFormat = new Intl.NumberFormat('en');

export const formatNumber = (value: number): string => numberFormat.format(value);

void i18n.init({
  resources: Object.fromEntries(
    LANGUAGES.map(language => [language, { translation: LANGUAGE_TABLE[language].words }])
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native draws plain text, so a value needs no escaping but that of its direction.
  interpolation: { escape: value => (isRightToLeft() ? isolate(value) : value) },
});
i18n.services.formatter?.add('number', formatNumber);

export function setLocale({ language, region }: Locale): void {
  // Digits are 0 to 9 in every language, as they are in file names and in Day.js's dates.
  numberFormat = new Intl.NumberFormat(`${language}${region ? `-${region}` : ''}-u-nu-latn`);
  dayjs.locale(LANGUAGE_TABLE[language].calendar);
  void i18n.changeLanguage(language);
}

/** For plain functions that a component calls as it draws. A component itself has `useWords`. */
export const t: TFunction = i18n.t;
