import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useWords } from '@/hooks/useWords';
import { i18n, isRightToLeft } from '@/locales/i18n';

export function Directed({ isRtl, ...props }: ViewProps & { isRtl?: boolean }): ReactElement {
  useWords();
  const attributes = isRtl === undefined ? { lang: i18n.language } : {};
  return (
    <View {...props} {...attributes} {...{ dir: (isRtl ?? isRightToLeft()) ? 'rtl' : 'ltr' }} />
  );
}
