import type { ReactElement } from 'react';

import { SelectionBar } from '@/components/ui/SelectionBar';
import { openReview } from '@/hooks/useReview';
import { sumOf } from '@/services/categories/breakdown';
import {
  planForGroups,
  reclaimableBytesOf,
  unkeptCountOf,
  type DuplicateGroup,
} from '@/services/duplicates/groups';
import { countOf, formatBytes } from '@/services/format/format';

/** Leads to the removal of every copy in these groups that is not marked Keep. */
export function DuplicateSelectionBar({ groups }: { groups: DuplicateGroup[] }): ReactElement {
  const count = sumOf(groups, unkeptCountOf);
  return (
    <SelectionBar
      summary={`${countOf(count, 'copy', 'copies')}, ${formatBytes(sumOf(groups, reclaimableBytesOf))}`}
      actionTitle="Remove selected"
      isEmpty={count === 0}
      onAction={() => openReview(planForGroups(groups))}
    />
  );
}
