import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow, ChipWrap } from '@/components/ui/Chip';
import type { ListView } from '@/hooks/useList';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { SORTS } from '@/services/storage/query/firstRows';
import type { Part, Parts } from '@/services/storage/query/parts';
import { ownLimitsOf } from '@/services/storage/query/suggestions';

import { DateMenu } from './DateMenu';
import { kindLabelOf, sizeLabelOf, sourceLabelOf } from './filterWords';
import { LimitChips } from './LimitChips';

type Menu = 'age' | 'size' | 'sort';

const SIZE_LIMITS = [1e6, 1e7, 1e8, 1e9];
/** The breakdown has the rest. */
const MOST_CHIPS = 10;

/** A single part would narrow nothing, so it gets no chip. */
function partChipsOf<Value>(
  parts: Part<Value>[] = [],
  titleOf: (value: Value) => string,
  onPick: (value: Value) => void
): ReactElement[] {
  return parts
    .slice(0, parts.length < 2 ? 0 : MOST_CHIPS)
    .map(({ value, bytes }) => (
      <Chip
        key={String(value)}
        title={titleOf(value)}
        note={formatBytes(bytes)}
        onPress={() => onPick(value)}
      />
    ));
}

interface Props {
  view: ListView;
  parts: Parts | undefined;
  /** All in one line, where something else has taken the room for a second. */
  isCompact: boolean;
}

export function FilterChips({ view, parts, isCompact }: Props): ReactElement {
  const t = useWords();
  const [menu, setMenu] = useState<Menu | null>(null);
  const { filter, sort } = view;
  const sizes = SIZE_LIMITS.filter(size => size > (ownLimitsOf(filter).largerThan ?? 0)).map(
    largerThan => ({ choice: { largerThan }, title: sizeLabelOf(largerThan) })
  );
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
  const partChips = [
    partChipsOf(parts?.types, kindLabelOf, type => choose({ type })),
    partChipsOf(parts?.sources, sourceLabelOf, source => choose({ source })),
  ];

  return (
    <View>
      {!isCompact && <ChipRow>{partChips}</ChipRow>}
      <ChipRow>
        {menuChip('age', t('filters.age'))}
        {menuChip('size', t('common.size'))}
        {menuChip('sort', t(`filters.sorts.${sort}.option`), t(`filters.sorts.${sort}.label`))}
        {isCompact && partChips}
      </ChipRow>
      {menu === 'age' && <DateMenu view={view} onClose={() => setMenu(null)} />}
      <ChipWrap>
        {menu === 'size' && <LimitChips filter={filter} limits={sizes} onPick={choose} />}
        {menu === 'sort' &&
          SORTS.map(option => (
            <Chip
              key={option}
              title={t(`filters.sorts.${option}.option`)}
              isActive={option === sort}
              onPress={() => choose({ sort: option })}
            />
          ))}
      </ChipWrap>
    </View>
  );
}
