import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { isRightToLeft } from '@/locales/i18n';
import { corners, space, TOUCH_TARGET } from '@/theme/layout';

import { textStyleOf } from './Text';

export function TextField(props: TextInputProps & { 'aria-label': string }): ReactElement {
  const { text, muted } = usePalette();
  return (
    <TextInput
      disableFullscreenUI
      {...props}
      style={[
        textStyleOf('strong'),
        styles.input,
        { textAlign: isRightToLeft() ? 'right' : 'left', color: text, borderColor: muted },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET,
    borderWidth: 1,
    borderRadius: corners.icon,
    paddingHorizontal: space.medium,
  },
});
