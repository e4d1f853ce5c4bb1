import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GROWTH_ICON } from '@/components/icons';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { openNewFiles, useGrowth, usePeriodStart } from '@/hooks/useGrowth';
import { usePalette } from '@/hooks/usePalette';
import { usePathFormat } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes, formatDay, quoteName } from '@/locales/format';
import { joinFacts } from '@/locales/phrases';
import { nameOf } from '@/services/platform/device/paths';
import { space } from '@/theme/layout';

/** What is new, at the foot of the volume's figures. */
export function NewFilesLine(): ReactElement | null {
  const t = useWords();
  const { border, tones } = usePalette();
  const formatPath = usePathFormat();
  const start = usePeriodStart();
  const growth = useGrowth();
  if (start === null || !growth?.newFiles.fileCount) return null;
  const { bytes, fileCount } = growth.newFiles;
  const [top] = growth.folders;
  const title = t('changes.amountSince', { size: formatBytes(bytes), day: formatDay(start) });
  const holdsMost = top && top.bytes + top.removedBytes - top.hiddenBytes > bytes / 2;
  const facts = [
    t('common.files', { count: fileCount }),
    holdsMost && t('changes.mostly', { folder: quoteName(nameOf(formatPath(top.path))) }),
  ];
  return (
    <Tappable
      label={joinFacts([title, ...facts])}
      onPress={() => openNewFiles()}
      style={[styles.line, { borderColor: border }]}
    >
      <Icon name={GROWTH_ICON.icon} color={tones.amber.ink} />
      <Text variant="caption" style={styles.words}>
        <Text variant="chip">{`${title}\n`}</Text>
        {joinFacts(facts, 'dot')}
      </Text>
      <Icon name="chevron-forward" size={16} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    marginBottom: -space.small,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1 },
});
