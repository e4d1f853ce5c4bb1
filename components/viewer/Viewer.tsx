import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { trashMarkOf } from '@/components/trash/trashMark';
import { Badge } from '@/components/ui/Badge';
import { Directed } from '@/components/ui/Directed';
import { usePalette } from '@/hooks/usePalette';
import { useBarrierAt } from '@/hooks/useProtection';
import { useReel } from '@/hooks/useReel';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { burstAt, type Reel } from '@/services/operations/selection/decisions';
import { space } from '@/theme/layout';
import type { FileEntry, Total } from '@/types/storage';

import { Pager } from './Pager';
import { ViewedFile } from './ViewedFile';
import { ViewerControls } from './ViewerControls';
import { ViewerHeader } from './ViewerHeader';

interface Props<File extends FileEntry> {
  /** It must hold a file. */
  reel: Reel<File>;
  first: FileEntry;
  /** Of all the files, where the reel has only the first of them so far. */
  count?: number;
  marked: Total;
  /** Why a file cannot be marked, beyond its protection. */
  refusalFor?(file: File): string | false;
  onArrive?(position: number): void;
  onReview?(): void;
  onClose(last: File): void;
}

const SIDE_PANEL_WIDTH = 320;

/** One file at a time, over the whole screen. It only marks: each removal goes through Review. */
export function Viewer<File extends FileEntry>({ reel, ...props }: Props<File>): ReactElement {
  const t = useWords();
  const { background } = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  const way = useReel(reel, props.first);
  const { position } = way;
  const { files } = reel;
  const file = files[position];
  const barrier = useBarrierAt(file.path);
  const refusal = props.refusalFor?.(file);
  const canMark = !barrier && !refusal;
  const trashMark = trashMarkOf(file.path, useVolume().mounted);
  const [zoomedPath, setZoomedPath] = useState<string>();
  if (zoomedPath && zoomedPath !== file.path) setZoomedPath(undefined);
  const arrive = useEffectEvent(() => props.onArrive?.(position));
  useEffect(() => arrive(), [position]);
  const close = (): void => props.onClose(file);

  const header = <ViewerHeader file={file} onClose={close} />;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('viewer.title')}
      onRequestClose={close}
    >
      <GestureHandlerRootView>
        <Directed
          style={{
            flex: 1,
            flexDirection: isWide ? 'row' : 'column',
            backgroundColor: background,
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
          }}
        >
          {!isWide && header}
          <View style={styles.stage}>
            <Pager
              count={files.length}
              position={position}
              isLocked={zoomedPath === file.path}
              canLift={canMark}
              keyOf={page => files[page].path}
              renderPage={(page, size) => (
                <ViewedFile
                  file={files[page]}
                  size={size}
                  isCurrent={page === position}
                  isZoomed={zoomedPath === files[page].path}
                  onZoom={isZoomed => setZoomedPath(isZoomed ? files[page].path : undefined)}
                />
              )}
              onTurn={way.goTo}
              onLift={page => way.decideAt(page, 'mark')}
            />
            <View aria-live="polite" style={styles.badges}>
              {reel.isMarked(file) && <Badge tone="red" title={t('viewer.isMarked')} />}
              {barrier && <Badge tone="teal" title={t(`viewer.barriers.${barrier}`)} />}
              {trashMark && <Badge tone="grey" title={trashMark} />}
              {refusal && <Badge tone="amber" title={refusal} />}
              {way.isAtEnd && <Badge tone="green" title={t('viewer.atEnd')} />}
            </View>
          </View>
          <ScrollView
            style={isWide ? styles.beside : styles.below}
            contentContainerStyle={styles.panel}
          >
            {isWide && header}
            <ViewerControls
              {...way}
              count={props.count ?? files.length}
              burst={burstAt(reel, position)}
              canMark={canMark}
              marked={props.marked}
              onReview={() => {
                close();
                props.onReview?.();
              }}
            />
          </ScrollView>
        </Directed>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  badges: {
    position: 'absolute',
    top: 0,
    width: '100%',
    gap: space.tight,
    padding: space.medium,
    pointerEvents: 'none',
  },
  below: { flexGrow: 0, maxHeight: '50%' },
  beside: { flexGrow: 0, width: SIDE_PANEL_WIDTH },
  panel: { flexGrow: 1, justifyContent: 'space-between' },
});
