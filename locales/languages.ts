// Hermes has no Intl.PluralRules. Forced everywhere, so that tests use the rules that a phone does.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/hi.js';
import '@formatjs/intl-pluralrules/locale-data/id.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';
import 'dayjs/locale/ar.js';
import 'dayjs/locale/de.js';
import 'dayjs/locale/es.js';
import 'dayjs/locale/fr.js';
import 'dayjs/locale/hi.js';
import 'dayjs/locale/id.js';
import 'dayjs/locale/pt-br.js';

import { LANGUAGES, type Language } from '@/types/languages';

import ar from './ar.json';
import de from './de.json';
import { en } from './en';
import es from './es.json';
import fr from './fr.json';
import hi from './hi.json';
import id from './id.json';
import pt from './pt.json';

/** `name` is in the language itself, and `calendar` is Day.js's name for it. */
export const LANGUAGE_TABLE: Record<Language, { name: string; calendar: string; words: object }> = {
  en: { name: 'English', calendar: 'en', words: en },
  de: { name: 'Deutsch', calendar: 'de', words: de },
  es: { name: 'Español', calendar: 'es', words: es },
  fr: { name: 'Français', calendar: 'fr', words: fr },
  id: { name: 'Bahasa Indonesia', calendar: 'id', words: id },
  pt: { name: 'Português (Brasil)', calendar: 'pt-br', words: pt },
  ar: { name: 'العربية', calendar: 'ar', words: ar },
  hi: { name: 'हिन्दी', calendar: 'hi', words: hi },
};

export interface Locale {
  language: Language;
  /** Where the phone speaks this language, its region decides how numbers are written. */
  region: string | undefined;
}

/** Without a choice, the first of the phone's languages that the app has. */
export function localeFor(choice: Language | 'auto', phoneTags: string[]): Locale {
  const spoken = phoneTags.flatMap(tag => {
    const [, code, region] = /^(\w+)(?:-\w{4})?(?:-([A-Z]{2}|\d{3})\b)?/.exec(tag) ?? [];
    const language = LANGUAGES.find(known => known === code);
    return language ? { language, region } : [];
  });
  const language = choice === 'auto' ? (spoken[0]?.language ?? 'en') : choice;
  return spoken.find(locale => locale.language === language) ?? { language, region: undefined };
}
