import type { ReactElement } from 'react';
import {
  Platform,
  Text as NativeText,
  type TextProps as NativeProps,
  type TextStyle,
} from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { emulatedTextScale } from '@/theme/textScale';
import { typography, type TextVariant } from '@/theme/typography';

export interface TextProps extends NativeProps {
  variant?: TextVariant;
  /** Captions and section labels are muted unless this says otherwise. */
  color?: string;
  align?: 'start' | 'center' | 'end';
}

export function textStyleOf(variant: TextVariant, maxScale?: number | null): TextStyle {
  const { fontSize, lineHeight, ...rest } = typography[variant];
  const scale = Math.min(emulatedTextScale, maxScale ?? Infinity);
  return { ...rest, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

/** In Android's text, left and right already follow the layout's direction. */
const ON_ANDROID = { start: 'left', center: 'center', end: 'right' };

/** Aligned by the layout and not by its own script, so that any name stays in line with its row. */
export function Text({
  variant = 'body',
  color,
  align = 'start',
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  const isQuiet = variant === 'caption' || variant === 'section';
  return (
    <NativeText
      {...props}
      style={[
        textStyleOf(variant, props.maxFontSizeMultiplier),
        {
          color: color ?? (isQuiet ? palette.muted : palette.text),
          textAlign: (Platform.OS === 'web' ? align : ON_ANDROID[align]) as TextStyle['textAlign'],
          flexShrink: 1,
          minWidth: 0,
        },
        style,
      ]}
    />
  );
}
