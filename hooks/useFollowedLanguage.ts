import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { I18nManager } from 'react-native';

import { isRightToLeft, setLocale } from '@/locales/i18n';
import { localeFor } from '@/locales/languages';

import { useSettings } from './useSettings';

/** Keeps the app in the language that Settings or the phone asks for. */
export function useFollowedLanguage(): void {
  const phoneTags = useLocales().map(({ languageTag }) => languageTag);
  const { language, region } = localeFor(useSettings().language, phoneTags);
  useLayoutEffect(() => {
    setLocale({ language, region });
    // React Native does not detect a right-to-left language by itself. These calls change `isRTL`
    // only at the next start, so `Directed` turns the layout until then.
    I18nManager.allowRTL(isRightToLeft());
    I18nManager.forceRTL(isRightToLeft());
    I18nManager.swapLeftAndRightInRTL?.(false);
  }, [language, region]);
}
