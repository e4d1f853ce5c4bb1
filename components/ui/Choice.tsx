import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { corners, space } from '@/theme/layout';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; title: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** One of a few, as pills. */
export function Choice<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, position) => {
        const isChosen = option.value === value;
        const ink = isChosen ? palette.tones.green.ink : palette.text;
        return (
          <Tappable
            key={position}
            role="radio"
            aria-checked={isChosen}
            label={option.title}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              isChosen
                ? {
                    backgroundColor: palette.tones.green.tint,
                    borderColor: palette.tones.green.solid,
                  }
                : { backgroundColor: palette.card, borderColor: palette.border },
            ]}
          >
            {isChosen && <Icon name="checkmark" color={ink} size={16} />}
            <Text variant="strong" color={ink}>
              {option.title}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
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
