import { useState, type ReactElement } from 'react';

import { useTotalsWith } from '@/hooks/useFileList';
import { useWords } from '@/hooks/useWords';
import type { ListChoices } from '@/services/operations/selection/listChoices';
import { ageBands } from '@/services/storage/query/age';
import type { FileFilter } from '@/services/storage/query/fileFilter';
import type { Parts } from '@/services/storage/query/parts';
import { ownLimitsOf } from '@/services/storage/query/suggestions';
import type { Tone } from '@/theme/colors';

import { ageLabelOf, kindLabelOf, sourceLabelOf } from './filterWords';
import { PartBars } from './PartBars';

interface Props {
  filter: FileFilter;
  parts: Parts | undefined;
  tone: Tone;
  onPick(choices: ListChoices): void;
}

/** What a list is made of: by type, by source and by age. */
export function Breakdown({ filter, parts, tone, onPick }: Props): ReactElement {
  const t = useWords();
  const [bands] = useState(() => ageBands(ownLimitsOf(filter).before, Date.now()));
  const ages = (useTotalsWith(filter, bands) ?? []).map((total, position) => ({
    ...total,
    label: ageLabelOf(bands[position]),
    onPress: () => onPick(bands[position]),
  }));
  const { types = [], sources = [] } = parts ?? {};
  return (
    <>
      <PartBars
        label={t('filters.byKind')}
        tone={tone}
        bars={types.map(part => ({
          ...part,
          label: kindLabelOf(part.value),
          onPress: () => onPick({ type: part.value }),
        }))}
      />
      {sources.some(({ value }) => value !== null) && (
        <PartBars
          label={t('filters.bySource')}
          tone={tone}
          bars={sources.map(part => ({
            ...part,
            label: sourceLabelOf(part.value),
            onPress: () => onPick({ source: part.value }),
          }))}
        />
      )}
      <PartBars
        label={t('filters.byAge')}
        tone={tone}
        bars={ages.filter(({ fileCount }) => fileCount > 0)}
      />
    </>
  );
}
