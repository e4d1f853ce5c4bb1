import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';

import type { Size } from './Pager';

interface Props {
  uri: string;
  size: Size;
  onError(): void;
}

/** For video and audio, with the system's controls. It waits for Play, so that no swipe makes a sound. */
export function Player({ uri, size, onError }: Props): ReactElement {
  const player = useVideoPlayer(uri);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  return (
    <VideoView
      nativeControls
      player={player}
      contentFit="contain"
      // The default surface does not move with its page.
      surfaceType="textureView"
      fullscreenOptions={{ enable: false }}
      style={{ width: size.width, height: size.height }}
    />
  );
}
