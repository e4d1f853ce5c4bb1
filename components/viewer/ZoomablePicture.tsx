import { useEffect, useRef, type ReactElement } from 'react';
import { Image } from 'react-native';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import type { Size } from './Pager';

interface Props {
  uri: string;
  name: string;
  size: Size;
  isZoomed: boolean;
  onZoom(isZoomed: boolean): void;
  onError(): void;
}

const MOST_ZOOM = 4;
/** Twice the screen's size: sharper when zoomed, and never 100 megapixels in memory. */
const DECODING = { resizeMethod: 'resize', resizeMultiplier: 2 } as const;

export function ZoomablePicture({
  uri,
  name,
  size,
  isZoomed,
  onZoom,
  onError,
}: Props): ReactElement {
  const zoom = useRef<ResumableZoomRefType>(null);
  useEffect(() => {
    if (!isZoomed) zoom.current?.reset(false);
  }, [isZoomed]);
  return (
    <ResumableZoom
      ref={zoom}
      maxScale={MOST_ZOOM}
      panEnabled={isZoomed}
      onPinchStart={() => onZoom(true)}
      onDoubleTapStart={() => onZoom(true)}
      onGestureEnd={() => onZoom((zoom.current?.getState().scale ?? 1) > 1.05)}
    >
      <Image
        aria-label={name}
        source={{ uri }}
        resizeMode="contain"
        {...DECODING}
        fadeDuration={0}
        onError={onError}
        style={{ width: size.width, height: size.height }}
      />
    </ResumableZoom>
  );
}
