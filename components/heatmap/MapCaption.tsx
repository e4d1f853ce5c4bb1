import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useScan, useScanProgress } from '@/hooks/useScan';
import { useTextRoom } from '@/hooks/useTextRoom';
import { usePathFormat } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { joinFacts } from '@/locales/phrases';
import { isFolder } from '@/services/storage/fileIndex/folderNode';
import type { HeatmapTile } from '@/services/tools/heatmap/heatmapLevel';
import { space } from '@/theme/layout';
import { typography } from '@/theme/typography';

import { titleOf } from './Treemap';

const LINE_COUNT = 3;
const LARGEST_SCALE = 1.3;

function detailsOf(
  t: TFunction,
  tile: HeatmapTile,
  formatPath: (path: string) => string
): [string, string] {
  const { child, sizeBytes, mergedCount } = tile;
  const itemCount = !child ? mergedCount : isFolder(child) ? child.itemCount : 1;
  const unmeasured = child && isFolder(child) ? child.unmeasuredCount : 0;
  return [
    child ? formatPath(child.path) : titleOf(t, tile),
    joinFacts([
      formatBytes(sizeBytes),
      t('common.items', { count: itemCount }),
      unmeasured > 0 && t('notScanned.unmeasured', { count: unmeasured }),
    ]),
  ];
}

/** A held tile's details, the scan behind the map, or a hint. Its height never changes, so the map stays still. */
export function MapCaption({ tile }: { tile: HeatmapTile | undefined }): ReactElement {
  const t = useWords();
  const formatPath = usePathFormat();
  const progress = useScanProgress();
  const { waiters, cancel } = useScan();
  const height =
    LINE_COUNT * typography.caption.lineHeight * Math.min(useTextRoom().fontScale, LARGEST_SCALE);
  const idle = progress
    ? [t('heatmap.scanning'), t('common.files', { count: progress.fileCount })]
    : [t('heatmap.tapHint'), t('heatmap.holdHint')];
  const [first, second] = tile ? detailsOf(t, tile, formatPath) : idle;
  const text = { variant: 'caption', maxFontSizeMultiplier: LARGEST_SCALE } as const;
  return (
    <View style={[styles.caption, { height }]}>
      <View aria-live={tile ? 'polite' : 'off'} style={styles.words}>
        <Text {...text} variant="chip" numberOfLines={LINE_COUNT - 1} ellipsizeMode="head">
          {first}
        </Text>
        <Text {...text} numberOfLines={1}>
          {second}
        </Text>
      </View>
      {waiters.includes('screens') && (
        <Button kind="soft" title={t('common.cancel')} onPress={cancel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  words: { flex: 1 },
});
