import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useWords } from '@/hooks/useWords';
import { isRightToLeft } from '@/locales/i18n';

/** Lays its children out in the language's direction. Each window needs one: the app's, and each modal. */
export function Directed({
  isRtl,
  style,
  ...props
}: ViewProps & { isRtl?: boolean }): ReactElement {
  useWords();
  return (
    <View {...props} style={[style, { direction: (isRtl ?? isRightToLeft()) ? 'rtl' : 'ltr' }]} />
  );
}
