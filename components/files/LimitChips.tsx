import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useTotalsWith } from '@/hooks/useFileList';
import { formatBytes } from '@/locales/format';
import { joinFacts } from '@/locales/phrases';
import type { FileFilter } from '@/services/storage/query/fileFilter';
import type { Narrowing } from '@/services/storage/query/narrowing';

interface Props {
  filter: FileFilter;
  /** `label` is for a screen reader, where a heading says the rest of the title. */
  limits: { choice: Narrowing; title: string; label?: string }[];
  onPick(choice: Narrowing): void;
}

/** Each says what the list would hold with it. */
export function LimitChips({ filter, limits, onPick }: Props): ReactElement[] {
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
