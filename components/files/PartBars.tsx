import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Bar } from '@/components/ui/Bar';
import { RowGroup, Section } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { sumOf } from '@/services/platform/sums';
import type { Tone } from '@/theme/colors';
import { space } from '@/theme/layout';
import type { Total } from '@/types/storage';

const SHOWN_AT_FIRST = 4;

interface Props {
  label: string;
  tone: Tone;
  bars: (Total & { label: string; onPress(): void })[];
}

/** One way to split a list. A tap shows only that part's files. */
export function PartBars({ label, tone, bars }: Props): ReactElement | null {
  const t = useWords();
  const { solid } = usePalette().tones[tone];
  const [showsAll, setShowsAll] = useState(false);
  if (bars.length === 0) return null;
  const wholeBytes = sumOf(bars, bar => bar.bytes);
  const shown =
    showsAll || bars.length <= SHOWN_AT_FIRST + 1 ? bars : bars.slice(0, SHOWN_AT_FIRST);

  return (
    <Section label={label}>
      <RowGroup>
        {shown.map((bar, position) => (
          <Row
            key={position}
            clamp
            title={bar.label}
            value={formatBytes(bar.bytes)}
            onPress={bar.onPress}
            control={{
              label: t('filters.showOnly', {
                part: bar.label,
                size: formatBytes(bar.bytes),
                count: bar.fileCount,
              }),
            }}
            style={styles.row}
          >
            <Bar segments={[{ share: bar.bytes / wholeBytes, color: solid }]} />
          </Row>
        ))}
        {shown.length < bars.length && (
          <Row
            title={t('common.showAll', { total: bars.length })}
            trailing={<Icon name="chevron-down" size={16} />}
            onPress={() => setShowsAll(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.small } });
