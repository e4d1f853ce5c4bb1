import type { ReactElement } from 'react';

import { SelectionBar } from '@/components/ui/SelectionBar';
import { useDuplicateReview } from '@/hooks/useDuplicates';
import { countOf, formatBytes } from '@/locales/format';
import { sumOf } from '@/services/platform/sums';
import {
  reclaimableBytesOf,
  type DuplicateGroup,
  type KeepRule,
} from '@/services/tools/duplicates/groups';

interface Props {
  groups: DuplicateGroup[];
  rule: KeepRule;
  /** For a group's own screen. */
  groupId?: string;
}

/** Leads to the removal of every copy in these groups that is not marked Keep. */
export function DuplicateSelectionBar({ groups, rule, groupId }: Props): ReactElement {
  const review = useDuplicateReview(groupId);
  const count = sumOf(groups, ({ fates }) => fates[rule].spare.length);
  const bytes = sumOf(groups, group => reclaimableBytesOf(group, rule));
  return (
    <SelectionBar
      summary={`${countOf(count, 'copy', 'copies')}, ${formatBytes(bytes)}`}
      actionTitle="Remove selected"
      isEmpty={count === 0}
      onAction={review}
    />
  );
}
