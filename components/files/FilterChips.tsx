import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Footnote } from '@/components/ui/Card';
import { Chip, ChipRow, ChipWrap } from '@/components/ui/Chip';
import { useTotalsWith } from '@/hooks/useFileList';
import type { ListView } from '@/hooks/useList';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { joinFacts } from '@/locales/phrases';
import type { ListChoices } from '@/services/operations/selection/listChoices';
import { AGE_LIMITS } from '@/services/storage/query/age';
import type { FileFilter } from '@/services/storage/query/fileFilter';
import { SORTS } from '@/services/storage/query/firstRows';
import type { Part, Parts } from '@/services/storage/query/parts';
import { ownLimitsOf } from '@/services/storage/query/suggestions';

import { ageLabelOf, kindLabelOf, momentLabelOf, sizeLabelOf, sourceLabelOf } from './filterWords';

type Menu = 'age' | 'size' | 'sort';

const SIZE_LIMITS = [1e6, 1e7, 1e8, 1e9];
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

interface LimitChipsProps {
  filter: FileFilter;
  /** `label` is for a screen reader, where a heading says the rest of the title. */
  limits: { choice: Partial<ListChoices>; title: string; label?: string }[];
  onPick(choice: Partial<ListChoices>): void;
}

function LimitChips({ filter, limits, onPick }: LimitChipsProps): ReactElement[] {
  const totals = useTotalsWith(
    filter,
    limits.map(({ choice }) => choice)
  );
  return limits.map(({ choice, title, label = title }, position) => (
    <Chip
      key={position}
      title={title}
      label={joinFacts([label, totals && formatBytes(totals[position].bytes)])}
      note={totals && formatBytes(totals[position].bytes)}
      onPress={() => onPick(choice)}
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
  const t = useWords();
  const [menu, setMenu] = useState<Menu | null>(null);
  const { filter, sort } = view;
  const ages = AGE_LIMITS.map(before => ({
    choice: { before },
    title: momentLabelOf(before),
    label: ageLabelOf({ before }),
  }));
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

  return (
    <View>
      <PartChips parts={parts?.types} titleOf={kindLabelOf} onPick={type => choose({ type })} />
      <PartChips
        parts={parts?.sources}
        titleOf={sourceLabelOf}
        onPick={source => choose({ source })}
      />
      <ChipRow>
        {menuChip('age', t('filters.age'))}
        {menuChip('size', t('common.size'))}
        {menuChip('sort', t(`filters.sorts.${sort}.chip`), t(`filters.sorts.${sort}.label`))}
      </ChipRow>
      {menu === 'age' && <Footnote>{t('filters.olderThanHeading')}</Footnote>}
      <ChipWrap>
        {menu === 'age' && (
          <>
            <LimitChips filter={filter} limits={ages} onPick={choose} />
            {(['before', 'since'] as const).map(side => (
              <Chip
                key={side}
                title={t(`filters.pickDate.${side}`)}
                icon="calendar-outline"
                onPress={() => {
                  setMenu(null);
                  view.pickDate(side);
                }}
              />
            ))}
          </>
        )}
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
