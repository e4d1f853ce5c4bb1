import type { ReactElement } from 'react';

import { CheckRow } from '@/components/ui/CheckRow';
import { Text } from '@/components/ui/Text';
import { usePeriod, type FileSelection } from '@/hooks/useList';
import { useTextRoom } from '@/hooks/useTextRoom';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatMonth } from '@/locales/format';
import { formatTotal } from '@/locales/phrases';
import { UNKNOWN_DATE } from '@/services/storage/dates/fileDate';
import type { Period } from '@/services/storage/query/age';
import { space } from '@/theme/layout';

interface Props {
  period: Period;
  selection: FileSelection;
  isOverTiles: boolean;
}

/** Its tick takes the whole month, drawn or not. */
export function MonthHeader({ period, selection, isOverTiles }: Props): ReactElement {
  const t = useWords();
  const { isReadOnly } = useVolume().volume;
  const { isCramped } = useTextRoom();
  const month = usePeriod(selection, period);
  const title = period.from === UNKNOWN_DATE ? t('files.dateUnknown') : formatMonth(period.from);
  const total = month && (month.fileCount > 0 ? formatTotal(month) : t('files.allProtected'));
  return (
    <CheckRow
      title={title}
      lines={isCramped ? [total ?? ' '] : []}
      trailing={!isCramped && <Text variant="caption">{total}</Text>}
      isLocked={isReadOnly}
      isTicked={month?.tick ?? false}
      control={{ label: t('files.selectMonth', { month: title }) }}
      onPress={() => selection.setPeriod(period, month?.tick !== true)}
      style={{
        paddingVertical: space.small,
        paddingHorizontal: isOverTiles ? space.snug : space.screen - 1,
      }}
    />
  );
}
