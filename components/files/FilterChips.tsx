import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Footnote } from '@/components/ui/Card';
import { Chip, ChipRow, ChipWrap } from '@/components/ui/Chip';
import { useRangeTotals } from '@/hooks/useFileList';
import type { ListView } from '@/hooks/useListView';
import { labelOf } from '@/services/categories/fileClass';
import { formatBytes } from '@/services/format/format';
import type { FileFilter } from '@/services/query/fileFilter';
import { SORTS, type Sort } from '@/services/query/firstRows';
import type { Part, Parts } from '@/services/query/parts';
import { ageLimits, SIZE_LIMITS, type Range } from '@/services/query/ranges';

import { sourceLabelOf } from './ActiveFilters';

type Menu = 'age' | 'size' | 'sort';

const SORT_TITLES: Record<Sort, string> = {
  largest: 'Largest',
  newest: 'Newest',
  oldest: 'Oldest',
};
/** The breakdown has the rest. */
const MOST_CHIPS = 20;

interface PartChipsProps<Value> {
  parts: Part<Value>[] | undefined;
  titleOf(value: Value): string;
  onPick(value: Value): void;
}

/** A single part would narrow nothing, so it gets no row. */
function PartChips<Value>({
  parts = [],
  titleOf,
  onPick,
}: PartChipsProps<Value>): ReactElement | null {
  if (parts.length < 2) return null;
  return (
    <ChipRow>
      {parts.slice(0, MOST_CHIPS).map(({ value, bytes }) => (
        <Chip
          key={String(value)}
          title={titleOf(value)}
          note={formatBytes(bytes)}
          onPress={() => onPick(value)}
        />
      ))}
    </ChipRow>
  );
}

function RangeChips({
  filter,
  ranges,
  onPick,
}: {
  filter: FileFilter;
  ranges: Range[];
  onPick(range: Range): void;
}): ReactElement[] {
  const totals = useRangeTotals(filter, ranges);
  return ranges.map((range, position) => (
    <Chip
      key={range.label}
      title={range.shortLabel ?? range.label}
      label={totals ? `${range.label}, ${formatBytes(totals[position].bytes)}` : range.label}
      note={totals && formatBytes(totals[position].bytes)}
      onPress={() => onPick(range)}
    />
  ));
}

export function FilterChips({
  view,
  parts,
}: {
  view: ListView;
  parts: Parts | undefined;
}): ReactElement {
  const [menu, setMenu] = useState<Menu | null>(null);
  const [ages] = useState(() => ageLimits(Date.now()));
  const { filter, sort } = view;
  const choose: ListView['change'] = choices => {
    setMenu(null);
    view.change(choices);
  };
  const menuChip = (name: Menu, title: string, label = title): ReactElement => (
    <Chip
      title={title}
      label={label}
      icon={menu === name ? 'chevron-up' : 'chevron-down'}
      isExpanded={menu === name}
      onPress={() => setMenu(menu === name ? null : name)}
    />
  );

  return (
    <View>
      <PartChips parts={parts?.types} titleOf={labelOf} onPick={type => choose({ type })} />
      <PartChips
        parts={parts?.sources}
        titleOf={sourceLabelOf}
        onPick={source => choose({ source })}
      />
      <ChipRow>
        {menuChip('age', 'Age')}
        {menuChip('size', 'Size')}
        {menuChip('sort', `${SORT_TITLES[sort]} first`, `Sort: ${sort} first`)}
      </ChipRow>
      {menu === 'age' && <Footnote>Older than</Footnote>}
      <ChipWrap>
        {menu === 'age' && (
          <>
            <RangeChips
              filter={{ ...filter, modifiedBefore: undefined, modifiedFrom: undefined }}
              ranges={ages}
              onPick={age => choose({ age })}
            />
            {(['Before', 'Since'] as const).map(side => (
              <Chip
                key={side}
                title={`${side} a date`}
                icon="calendar-outline"
                onPress={() => {
                  setMenu(null);
                  view.pickDate(side);
                }}
              />
            ))}
          </>
        )}
        {menu === 'size' && (
          <RangeChips filter={filter} ranges={SIZE_LIMITS} onPick={size => choose({ size })} />
        )}
        {menu === 'sort' &&
          SORTS.map(option => (
            <Chip
              key={option}
              title={SORT_TITLES[option]}
              isActive={option === sort}
              onPress={() => choose({ sort: option })}
            />
          ))}
      </ChipWrap>
    </View>
  );
}
