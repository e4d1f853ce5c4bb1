import type { ReactElement } from 'react';

import { Chip, ChipRow, ChipWrap } from '@/components/ui/Chip';
import { usePeriodStart } from '@/hooks/useGrowth';
import type { ListView } from '@/hooks/useList';
import { useTextRoom } from '@/hooks/useTextRoom';
import { useWords } from '@/hooks/useWords';
import { ownLimitsOf } from '@/services/storage/query/suggestions';

import { narrowingLabelsOf } from './filterWords';

/** `rules` are the list's own filters, which cannot be taken off. */
export function ActiveFilters({
  view,
  rules,
}: {
  view: ListView;
  rules: string[];
}): ReactElement | null {
  const t = useWords();
  const { isCramped } = useTextRoom();
  const periodStart = usePeriodStart();
  const chips = narrowingLabelsOf(view, periodStart);
  const own = narrowingLabelsOf({ ...ownLimitsOf(view.filter), ...view.filter }, periodStart)
    .map(({ title }) => title)
    .filter(title => !chips.some(chip => chip.title === title));
  const fixed = [...new Set([...rules, ...own])];
  if (fixed.length + chips.length === 0) return null;
  // With large text, lines of chips would leave no room for the files.
  const Frame = isCramped ? ChipRow : ChipWrap;
  return (
    <Frame>
      {fixed.map(rule => (
        <Chip key={rule} title={rule} />
      ))}
      {chips.map(({ title, without }, position) => (
        <Chip
          key={position}
          isActive
          title={title}
          icon="close"
          label={t('filters.remove', { filter: title })}
          onPress={() => view.change(without)}
        />
      ))}
    </Frame>
  );
}
