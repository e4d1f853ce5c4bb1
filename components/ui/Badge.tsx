import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import type { Tone } from '@/theme/colors';
import { corners, space } from '@/theme/layout';

import { Text } from './Text';

export function Badge({ title, tone }: { title: string; tone: Tone }): ReactElement {
  const { tint, ink } = usePalette().tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      <Text variant="badge" color={ink}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.small,
    paddingVertical: space.hair,
    borderRadius: corners.badge,
  },
});
