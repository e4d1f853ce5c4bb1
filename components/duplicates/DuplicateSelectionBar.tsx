import type { ReactElement } from 'react';

import { SelectionBar } from '@/components/ui/SelectionBar';
import { useDuplicateReview } from '@/hooks/useDuplicates';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { joinFacts } from '@/locales/phrases';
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
  const t = useWords();
  const review = useDuplicateReview(groupId);
  const count = sumOf(groups, ({ fates }) => fates[rule].spare.length);
  const bytes = sumOf(groups, group => reclaimableBytesOf(group, rule));
  return (
    <SelectionBar
      summary={joinFacts([t('duplicates.copies', { count }), formatBytes(bytes)])}
      actionTitle={t('common.removeSelected')}
      isEmpty={count === 0}
      onAction={review}
    />
  );
}
