import type { ReactElement } from 'react';

import { Chip, ChipRow, ChipWrap } from '@/components/ui/Chip';
import type { ListView } from '@/hooks/useList';
import { useTextRoom } from '@/hooks/useTextRoom';
import { useWords } from '@/hooks/useWords';
import type { ListChoices } from '@/services/operations/selection/listChoices';
import { ownLimitsOf } from '@/services/storage/query/suggestions';

import { ageLabelOf, kindLabelOf, sizeLabelOf, sourceLabelOf } from './filterWords';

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
  const { type, source, since, before, largerThan } = view;
  const own = ownLimitsOf(view.filter);
  const fixed = [
    ...rules,
    ...(own.before && !before ? [ageLabelOf({ before: own.before })] : []),
    ...(own.largerThan ? [sizeLabelOf(own.largerThan)] : []),
  ];
  const chips: [title: string | false | undefined, without: Partial<ListChoices>][] = [
    [type && kindLabelOf(type), { type: undefined }],
    [source !== undefined && sourceLabelOf(source), { source: undefined }],
    [since && ageLabelOf({ since }), { since: undefined }],
    [before && ageLabelOf({ before }), { before: undefined }],
    [largerThan !== undefined && sizeLabelOf(largerThan), { largerThan: undefined }],
  ];
  if (fixed.length === 0 && !chips.some(([title]) => title)) return null;
  // With large text, lines of chips would leave no room for the files.
  const Frame = isCramped ? ChipRow : ChipWrap;
  return (
    <Frame>
      {fixed.map(rule => (
        <Chip key={rule} title={rule} />
      ))}
      {chips.map(([title, without], position) =>
        title ? (
          <Chip
            key={position}
            isActive
            title={title}
            icon="close"
            label={t('filters.remove', { filter: title })}
            onPress={() => view.change(without)}
          />
        ) : null
      )}
    </Frame>
  );
}
