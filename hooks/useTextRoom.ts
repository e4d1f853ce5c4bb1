import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/theme/layout';
import { emulatedTextScale } from '@/theme/textScale';

const CRAMPED_BELOW = 290;

export interface TextRoom {
  fontScale: number;
  /** Large text on a narrow screen: what sits side by side should stack. */
  isCramped: boolean;
}

export function useTextRoom(): TextRoom {
  const window = useWindowDimensions();
  const fontScale = window.fontScale * emulatedTextScale;
  return {
    fontScale,
    isCramped: Math.min(window.width, MAX_CONTENT_WIDTH) / fontScale < CRAMPED_BELOW,
  };
}
