import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/theme/layout';
import { emulatedTextScale } from '@/theme/textScale';

const CRAMPED_BELOW = 290;
const SHORT_BELOW = 640;

export interface TextRoom {
  fontScale: number;
  /** Large text on a narrow screen: what sits side by side should stack. */
  isCramped: boolean;
  /** Large text, or a phone held sideways: only the top of a page is in view. */
  isShort: boolean;
}

export function useTextRoom(): TextRoom {
  const window = useWindowDimensions();
  const fontScale = window.fontScale * emulatedTextScale;
  return {
    fontScale,
    isCramped: Math.min(window.width, MAX_CONTENT_WIDTH) / fontScale < CRAMPED_BELOW,
    isShort: window.height / fontScale < SHORT_BELOW,
  };
}
