import type { ReactElement } from 'react';

import { SelectionBar } from '@/components/ui/SelectionBar';
import { openReview } from '@/hooks/useReview';
import {
  planForGroups,
  spareCopiesOf,
  type DuplicateGroup,
  type KeepRule,
} from '@/services/duplicates/groups';
import { countOf, formatBytes } from '@/services/format/format';
import { bytesOf } from '@/services/sums';

/** Leads to the removal of every copy in these groups that is not marked Keep. */
export function DuplicateSelectionBar({
  groups,
  rule,
}: {
  groups: DuplicateGroup[];
  rule: KeepRule;
}): ReactElement {
  const spare = groups.flatMap(group => spareCopiesOf(group, rule));
  return (
    <SelectionBar
      summary={`${countOf(spare.length, 'copy', 'copies')}, ${formatBytes(bytesOf(spare))}`}
      actionTitle="Remove selected"
      isEmpty={spare.length === 0}
      onAction={() => openReview(planForGroups(groups, rule))}
    />
  );
}
