import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { isRightToLeft } from '@/locales/i18n';
import { corners, space, TOUCH_TARGET } from '@/theme/layout';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { textStyleOf } from './Text';

interface Props {
  value: string;
  autoFocus?: boolean;
  onChange(text: string): void;
  onFocus(): void;
}

const LEAST_WIDTH = 108;

export function SearchField({ value, autoFocus, onChange, onFocus }: Props): ReactElement {
  const t = useWords();
  const { card, border, text, muted, tones } = usePalette();
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <View
      style={[
        styles.field,
        value !== '' && styles.withClearButton,
        { backgroundColor: card, borderColor: hasFocus ? tones.green.solid : border },
      ]}
    >
      <Icon name="search" size={18} />
      <TextInput
        aria-label={t('filters.search')}
        placeholder={t('filters.searchHint')}
        placeholderTextColor={muted}
        value={value}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        onChangeText={onChange}
        onFocus={() => {
          setHasFocus(true);
          onFocus();
        }}
        onBlur={() => setHasFocus(false)}
        style={[
          textStyleOf('body', 1.5),
          styles.input,
          { textAlign: isRightToLeft() ? 'right' : 'left', color: text },
        ]}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('filters.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexBasis: LEAST_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingStart: space.medium,
    borderWidth: 1,
    borderRadius: corners.field,
  },
  withClearButton: { flexBasis: LEAST_WIDTH + space.small + TOUCH_TARGET },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, outlineStyle: 'solid', outlineWidth: 0 },
});
