import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { isRightToLeft } from '@/locales/i18n';
import type { Tone } from '@/theme/colors';
import { corners } from '@/theme/layout';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface TintedIcon {
  icon: IconName;
  tone: Tone;
}

const POINTS_SIDEWAYS = /-(back|forward|undo)|^(trending|open|list)/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

/** Decoration: whatever it says, text beside it or its control's label says too. */
export function Icon({
  name,
  color,
  size = 20,
}: {
  name: IconName;
  color?: string;
  size?: number;
}): ReactElement {
  const { muted } = usePalette();
  return (
    <View aria-hidden style={isRightToLeft() && POINTS_SIDEWAYS.test(name) && MIRRORED}>
      <Ionicons name={name} size={size} color={color ?? muted} />
    </View>
  );
}

export function IconSquare({
  icon,
  tone,
  size = 38,
}: TintedIcon & { size?: number }): ReactElement {
  const { tint, ink } = usePalette().tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: Math.max(corners.icon, size / 4),
        backgroundColor: tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} color={ink} size={Math.round(size * 0.52)} />
    </View>
  );
}
