import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { joinFacts } from '@/locales/phrases';
import type { Tone } from '@/theme/colors';
import { corners, space } from '@/theme/layout';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; title: string; note?: string; tone?: Tone }[];
  value: Value;
  onChange(value: Value): void;
}

/** One of a few, as pills. */
export function Choice<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, position) => {
        const isChosen = option.value === value;
        const tone = palette.tones[option.tone ?? 'green'];
        const ink = isChosen ? tone.ink : palette.text;
        return (
          <Tappable
            key={position}
            role="radio"
            aria-checked={isChosen}
            label={joinFacts([option.title, option.note])}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              isChosen
                ? {
                    backgroundColor: tone.tint,
                    borderColor: tone.solid,
                  }
                : { backgroundColor: palette.card, borderColor: palette.border },
            ]}
          >
            {isChosen && <Icon name="checkmark" color={ink} size={16} />}
            <View style={styles.words}>
              <Text variant="strong" color={ink} align="center">
                {option.title}
              </Text>
              {option.note && (
                <Text variant="caption" color={ink} align="center">
                  {option.note}
                </Text>
              )}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  words: { flexShrink: 1, paddingVertical: space.tight },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    paddingHorizontal: space.small,
    borderRadius: corners.pill,
    borderWidth: 1.5,
  },
});
