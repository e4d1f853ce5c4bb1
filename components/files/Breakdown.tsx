import { useState, type ReactElement } from 'react';

import { useRangeTotals } from '@/hooks/useFileList';
import type { ListChoices } from '@/hooks/useListView';
import { labelOf } from '@/services/categories/fileClass';
import type { FileFilter } from '@/services/query/fileFilter';
import type { Parts } from '@/services/query/parts';
import { ageBands } from '@/services/query/ranges';
import type { Tone } from '@/theme/colors';

import { sourceLabelOf } from './ActiveFilters';
import { PartBars } from './PartBars';

interface Props {
  filter: FileFilter;
  parts: Parts | undefined;
  tone: Tone;
  onPick(choices: Partial<ListChoices>): void;
}

/** What a list is made of: by type, by source and by age. */
export function Breakdown({ filter, parts, tone, onPick }: Props): ReactElement {
  const [bands] = useState(() => ageBands(Date.now()));
  const ages = useRangeTotals(filter, bands)?.filter(({ fileCount }) => fileCount > 0) ?? [];
  const { types = [], sources = [] } = parts ?? {};
  return (
    <>
      <PartBars
        label="What it is made of"
        tone={tone}
        bars={types.map(part => ({
          ...part,
          label: labelOf(part.value),
          onPress: () => onPick({ type: part.value }),
        }))}
      />
      {sources.some(({ value }) => value !== null) && (
        <PartBars
          label="Where it came from"
          tone={tone}
          bars={sources.map(part => ({
            ...part,
            label: sourceLabelOf(part.value),
            onPress: () => onPick({ source: part.value }),
          }))}
        />
      )}
      <PartBars
        label="How old it is"
        tone={tone}
        bars={ages.map(age => ({ ...age, onPress: () => onPick({ age }) }))}
      />
    </>
  );
}
