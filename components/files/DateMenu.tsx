import { useState, type ReactElement } from 'react';

import { Footnote } from '@/components/ui/Card';
import { Chip, ChipRow, ChipWrap } from '@/components/ui/Chip';
import { useMonths } from '@/hooks/useFileList';
import { usePeriodStart } from '@/hooks/useGrowth';
import type { ListView } from '@/hooks/useList';
import { useWords } from '@/hooks/useWords';
import { formatMonth, formatShortMonth, formatYear } from '@/locales/format';
import { AGE_LIMITS, type Period } from '@/services/storage/query/age';
import { rangeThrough, wholeMonthsOf, yearOf } from '@/services/storage/query/months';

import { ageLabelOf, momentLabelOf, newLabelOf } from './filterWords';
import { LimitChips } from './LimitChips';

interface Props {
  view: ListView;
  onClose(): void;
}

/** It stays open after a year or a first month, since the next tap may narrow or widen that. */
function Calendar({ view, onClose }: Props): ReactElement | null {
  const t = useWords();
  const months = useMonths(view.filter);
  const [year, setYear] = useState<number>();
  const [firstMonth, setFirstMonth] = useState<Period>();
  if (months.length === 0) return null;
  const years = [...new Set(months.map(({ from }) => yearOf(from).from))].reverse();
  const shown = year ? months.filter(({ from }) => yearOf(from).from === year) : months.slice(-12);

  function pickYear(start: number): void {
    setYear(start);
    setFirstMonth(undefined);
    view.change(rangeThrough(yearOf(start)));
  }

  function pickMonth(month: Period): void {
    view.change(rangeThrough(firstMonth ?? month, month));
    if (firstMonth) onClose();
    else setFirstMonth(month);
  }

  return (
    <>
      <Footnote>{firstMonth ? t('filters.pickLastMonth') : t('filters.pickMonth')}</Footnote>
      <ChipRow>
        {years.map(start => (
          <Chip
            key={start}
            title={formatYear(start)}
            isActive={start === year}
            onPress={() => pickYear(start)}
          />
        ))}
      </ChipRow>
      <ChipWrap>
        {shown.map(month => (
          <Chip
            key={month.from}
            title={formatShortMonth(month.from)}
            label={formatMonth(month.from)}
            isActive={month.from === firstMonth?.from}
            onPress={() => pickMonth(month)}
          />
        ))}
        {(firstMonth ?? year) !== undefined && (
          <Chip title={t('review.result.done')} icon="checkmark" onPress={onClose} />
        )}
      </ChipWrap>
    </>
  );
}

export function DateMenu({ view, onClose }: Props): ReactElement {
  const t = useWords();
  const periodStart = usePeriodStart();
  // Months are one choice with two ends, so an age replaces both.
  const since = wholeMonthsOf(view) ? undefined : view.since;
  const ages = AGE_LIMITS.map(before => ({
    choice: { since, before },
    title: momentLabelOf(before),
    label: ageLabelOf({ before }),
  }));
  return (
    <>
      <Footnote>{t('filters.olderThanHeading')}</Footnote>
      <ChipWrap>
        <LimitChips
          filter={view.filter}
          limits={ages}
          onPick={choice => {
            onClose();
            view.change(choice);
          }}
        />
      </ChipWrap>
      <Calendar view={view} onClose={onClose} />
      <ChipWrap>
        {periodStart !== null && !view.filter.isNew && (
          <Chip
            title={newLabelOf(periodStart)}
            onPress={() => {
              onClose();
              view.change({ isNew: true });
            }}
          />
        )}
        {(['since', 'before'] as const).map(side => (
          <Chip
            key={side}
            title={t(`filters.pickDate.${side}`)}
            icon="calendar-outline"
            onPress={() => {
              onClose();
              view.pickDate(side);
            }}
          />
        ))}
      </ChipWrap>
    </>
  );
}
