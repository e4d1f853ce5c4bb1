import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { joinFacts } from '@/locales/phrases';
import { corners, space } from '@/theme/layout';

import type { ChoiceProps } from './Choice';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** One of a few, where each needs more words than a pill holds. */
export function RadioRows<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { tones, border } = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, position) => {
        const isChosen = option.value === value;
        const tone = isChosen ? tones[option.tone ?? 'green'] : undefined;
        return (
          <Tappable
            key={position}
            role="radio"
            aria-checked={isChosen}
            label={joinFacts([option.title, option.note])}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              { backgroundColor: tone?.tint, borderColor: tone?.solid ?? border },
            ]}
          >
            <Icon
              name={isChosen ? 'radio-button-on' : 'radio-button-off'}
              color={tone?.ink}
              size={22}
            />
            <View style={styles.words}>
              <Text variant="strong" color={tone?.ink}>
                {option.title}
              </Text>
              {option.note && (
                <Text variant="caption" color={tone?.ink}>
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
  group: { gap: space.small },
  words: { flex: 1 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: corners.card,
    borderWidth: 1.5,
  },
});
