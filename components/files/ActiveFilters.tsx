import type { ReactElement } from 'react';

import { Chip, ChipRow, ChipWrap } from '@/components/ui/Chip';
import type { ListView } from '@/hooks/useList';
import { useTextRoom } from '@/hooks/useTextRoom';
import { useWords } from '@/hooks/useWords';
import { ownLimitsOf } from '@/services/storage/query/suggestions';

import { ageLabelOf, narrowingLabelsOf, sizeLabelOf } from './filterWords';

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
  const own = ownLimitsOf(view.filter);
  const fixed = [
    ...rules,
    ...(own.before && !view.before ? [ageLabelOf({ before: own.before })] : []),
    ...(own.largerThan ? [sizeLabelOf(own.largerThan)] : []),
  ];
  const chips = narrowingLabelsOf(view);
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
