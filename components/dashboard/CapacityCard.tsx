import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NewFilesLine } from '@/components/changes/NewFilesLine';
import { LIST_ICONS } from '@/components/icons';
import { Bar } from '@/components/ui/Bar';
import { Card } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { Icon } from '@/components/ui/Icon';
import { Legend } from '@/components/ui/Legend';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useBreakdown, type ShownBreakdown } from '@/hooks/useBreakdown';
import { usePalette } from '@/hooks/usePalette';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes, formatChange } from '@/locales/format';
import { sumOf } from '@/services/platform/sums';
import { isLowOnSpace } from '@/services/storage/categories/breakdown';
import { NOTABLE_CHANGE_BYTES } from '@/services/storage/growth/findGrowth';
import type { Palette } from '@/theme/colors';
import { space } from '@/theme/layout';
import { CATEGORIES } from '@/types/storage';

import { AboutTheFigures } from './AboutTheFigures';

interface BarPart {
  label: string;
  bytes: number;
  color: string;
}

function usedPartsOf(
  t: TFunction,
  breakdown: ShownBreakdown | null,
  usedBytes: number,
  palette: Palette
): BarPart[] {
  if (!breakdown)
    return [{ label: t('dashboard.used'), bytes: usedBytes, color: palette.unscanned }];
  return [
    ...CATEGORIES.map(category => ({
      label: category === 'other' ? t('category.otherFiles') : t(`category.names.${category}`),
      bytes: breakdown.totals[category].bytes,
      color: palette.tones[LIST_ICONS[category].tone].solid,
    })),
    { label: t('category.notScanned'), bytes: breakdown.unscannedBytes, color: palette.unscanned },
  ].filter(({ bytes }) => bytes > 0);
}

export function CapacityCard(): ReactElement {
  const t = useWords();
  const palette = usePalette();
  const { capacity } = useVolume().volume;
  const breakdown = useBreakdown();
  const [isExplained, setIsExplained] = useState(false);
  const { usedBytes, freeBytes, totalBytes } = capacity;
  const sinceScan = breakdown ? usedBytes - breakdown.usedBytes : 0;
  const parts = usedPartsOf(t, breakdown, usedBytes, palette);
  // The parts always fill the used share, even when a scan found more than is used.
  const sharePerByte = usedBytes / totalBytes / sumOf(parts, part => part.bytes);
  const isLow = isLowOnSpace(capacity);
  const legend = [
    ...parts,
    {
      label: isLow ? t('dashboard.freeLow') : t('dashboard.free'),
      bytes: freeBytes,
      color: palette.track,
    },
  ];

  return (
    <Card style={styles.card}>
      <Figures
        figures={[
          [t('dashboard.used'), formatBytes(usedBytes)],
          isLow
            ? [t('dashboard.freeLow'), formatBytes(freeBytes), 'amber']
            : [t('dashboard.free'), formatBytes(freeBytes)],
          [t('dashboard.total'), formatBytes(totalBytes)],
        ]}
      />
      <Tappable
        label={t('dashboard.about')}
        aria-expanded={isExplained}
        onPress={() => setIsExplained(!isExplained)}
        style={styles.bar}
      >
        <Bar
          height={isLow ? 22 : 16}
          warning={isLow ? palette.tones.amber.ink : undefined}
          segments={parts.map(({ bytes, color }) => ({ share: bytes * sharePerByte, color }))}
        />
        <View style={styles.key}>
          <Legend
            entries={legend.map(({ label, bytes, color }) => ({
              color,
              label: isExplained
                ? t('dashboard.legendEntry', { label, size: formatBytes(bytes) })
                : label,
            }))}
          />
          <Icon name={isExplained ? 'chevron-up' : 'information-circle-outline'} size={18} />
        </View>
      </Tappable>
      {Math.abs(sinceScan) >= NOTABLE_CHANGE_BYTES && (
        <Text variant="caption" color={palette.text}>
          {t('dashboard.usedSinceScan', { change: formatChange(sinceScan) })}
        </Text>
      )}
      {isExplained && <AboutTheFigures />}
      {breakdown && <NewFilesLine />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.small, paddingVertical: space.medium },
  bar: { gap: space.small },
  key: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
});
