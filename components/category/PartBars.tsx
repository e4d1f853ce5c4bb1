import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LIST_ICONS } from '@/components/icons';
import { Bar } from '@/components/ui/Bar';
import { RowGroup, Section } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { usePalette } from '@/hooks/usePalette';
import { isSamePart, type PartName } from '@/services/categories/fileClass';
import { countOf, formatBytes, formatCount } from '@/services/format/format';
import type { Part } from '@/services/records/schemas';
import { sumOf } from '@/services/sums';
import { space } from '@/theme/layout';

const SHOWN_AT_FIRST = 4;

interface Props {
  /** One facet of one category, largest first. */
  parts: Part[];
  filter: PartName | null;
  onFilter(part: PartName | null): void;
}

export function PartBars({ parts, filter, onFilter }: Props): ReactElement | null {
  const palette = usePalette();
  const [showsAll, setShowsAll] = useState(false);
  if (parts.length === 0) return null;
  const { solid, tint, ink } = palette.tones[LIST_ICONS[parts[0].category].tone];
  const wholeBytes = sumOf(parts, part => part.bytes);
  const shown =
    showsAll || parts.length <= SHOWN_AT_FIRST + 1 ? parts : parts.slice(0, SHOWN_AT_FIRST);

  return (
    <Section label={parts[0].facet === 'origin' ? 'Where it came from' : 'What it is made of'}>
      <RowGroup>
        {shown.map(part => {
          const isFilter = filter !== null && isSamePart(part, filter);
          return (
            <Row
              key={part.label}
              clamp
              title={part.label}
              value={formatBytes(part.bytes)}
              trailing={
                <Icon
                  name={isFilter ? 'checkmark-circle' : 'funnel-outline'}
                  color={isFilter ? ink : undefined}
                  size={16}
                />
              }
              onPress={() => onFilter(isFilter ? null : part)}
              control={{
                role: 'checkbox',
                'aria-checked': isFilter,
                label: `Show only ${part.label}, ${formatBytes(part.bytes)}, ${countOf(part.fileCount, 'file')}`,
              }}
              style={isFilter ? { ...styles.row, backgroundColor: tint } : styles.row}
            >
              <Bar segments={[{ share: part.bytes / wholeBytes, color: solid }]} />
            </Row>
          );
        })}
        {shown.length < parts.length && (
          <Row
            title={`Show all ${formatCount(parts.length)}`}
            trailing={<Icon name="chevron-down" size={16} />}
            onPress={() => setShowsAll(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.small + 1 } });
