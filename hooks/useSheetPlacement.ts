import type BottomSheet from '@gorhom/bottom-sheet';
import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { onReturnToApp } from './onReturnToApp';

const RETRY_MS = 400;
const NO_OFFSET = { top: 0, right: 0, bottom: 0, left: 0 };

type Placement = Pick<
  BottomSheetProps,
  'containerLayoutState' | 'enablePanDownToClose' | 'onChange'
> & { ref: RefObject<BottomSheet | null> };

/**
 * Props that make a bottom sheet show. When the JS thread is busy as it mounts on Android, the
 * reactions that measure and open it can be lost, and it then stays off screen.
 */
export function useSheetPlacement(): Placement {
  const ref = useRef<BottomSheet>(null);
  const { height } = useWindowDimensions();
  // Without a height the sheet ignores `snapToIndex`.
  const containerLayoutState = useSharedValue({ height, offset: NO_OFFSET });
  const [isPlaced, setIsPlaced] = useState(false);

  useEffect(() => {
    const place = (): void => ref.current?.snapToIndex(0);
    const retries = isPlaced ? undefined : setInterval(place, RETRY_MS);
    const stopListening = onReturnToApp(place);
    return () => {
      clearInterval(retries);
      stopListening();
    };
  }, [isPlaced]);

  return {
    ref,
    containerLayoutState,
    // A sheet that is still off screen could take itself for closed.
    enablePanDownToClose: isPlaced,
    onChange: useCallback(() => setIsPlaced(true), []),
  };
}
