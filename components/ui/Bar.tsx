import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

export interface Segment {
  /** From 0 to 1. */
  share: number;
  color: string;
}

/** Decoration: the figures stand beside it as text. */
export function Bar({
  segments,
  height = 6,
  warning,
}: {
  segments: Segment[];
  height?: number;
  /** Rings the bar in this colour. */
  warning?: string;
}): ReactElement {
  const { track, card } = usePalette();
  const shown = segments.filter(({ share }) => share > 0);
  return (
    <View
      aria-hidden
      style={[
        styles.track,
        { height, borderRadius: height / 2, backgroundColor: track },
        warning !== undefined && { borderWidth: 3, borderColor: warning },
      ]}
    >
      {shown.map(({ share, color }, position) => (
        <View
          key={position}
          style={[
            styles.segment,
            { width: `${Math.min(1, share) * 100}%`, backgroundColor: color },
            shown.length > 1 && { borderEndWidth: 2, borderColor: card },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', overflow: 'hidden' },
  segment: { minWidth: 7, flexShrink: 1 },
});
