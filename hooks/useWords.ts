import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { i18n } from '@/locales/i18n';

/** In place of a provider, so that the screen that stands in for a crashed app has words too. */
const OPTIONS = { i18n };

/** The catalogue's `t`. The component is drawn again when the language changes. */
export function useWords(): TFunction {
  return useTranslation('translation', OPTIONS).t;
}
