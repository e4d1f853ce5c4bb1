import type { ReactElement } from 'react';

import { SelectionBar } from '@/components/ui/SelectionBar';
import type { FileSelection } from '@/hooks/useFileSelection';
import { openReview } from '@/hooks/useReview';
import { planForFiles } from '@/services/cleanup/plan';
import { countOf, formatBytes } from '@/services/format/format';
import { bytesOf } from '@/services/sums';

export function FileSelectionBar({ selection }: { selection: FileSelection }): ReactElement {
  const { files, clear } = selection;
  return (
    <SelectionBar
      summary={`${countOf(files.length, 'file')}, ${formatBytes(bytesOf(files))}`}
      actionTitle="Delete selected"
      isEmpty={files.length === 0}
      onAction={() => openReview(planForFiles('dashboard', files))}
      onClear={clear}
    />
  );
}
