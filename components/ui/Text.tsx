import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeProps, type TextStyle } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { emulatedTextScale } from '@/theme/textScale';
import { typography, type TextVariant } from '@/theme/typography';

export interface TextProps extends NativeProps {
  variant?: TextVariant;
  /** Captions and section labels are muted unless this says otherwise. */
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export function textStyleOf(variant: TextVariant, maxScale?: number | null): TextStyle {
  const { fontSize, lineHeight, ...rest } = typography[variant];
  const scale = Math.min(emulatedTextScale, maxScale ?? Infinity);
  return { ...rest, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

/** Aligned left by default, so that a right-to-left name stays in line with its row. */
export function Text({
  variant = 'body',
  color,
  align = 'left',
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
          textAlign: align,
          flexShrink: 1,
          minWidth: 0,
        },
        style,
      ]}
    />
  );
}
