import type { ReactElement } from 'react';

import { GROWTH_ICON } from '@/components/icons';
import { Footnote, RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { openNewFiles, useGrowth, usePeriodStart } from '@/hooks/useGrowth';
import { usePathFormat } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatChange, formatDateTime, shortenFolderPath } from '@/locales/format';
import { nameOf, parentOf } from '@/services/platform/device/paths';

import { hiddenPartOf, leftOutOf } from './growthWords';
import { UsageChart } from './UsageChart';

export function ChangesSection(): ReactElement {
  const t = useWords();
  const start = usePeriodStart();
  const folders = useGrowth()?.folders;
  const formatPath = usePathFormat();
  if (start === null || !folders) return <UsageChart />;
  const since = { time: formatDateTime(start) };

  return (
    <Section label={t('changes.title')}>
      {folders.length > 0 && (
        <RowGroup>
          {folders.map(grown => (
            <Row
              key={grown.path}
              clamp
              icon={GROWTH_ICON}
              title={nameOf(formatPath(grown.path))}
              lines={[
                shortenFolderPath(parentOf(formatPath(grown.path))) || null,
                leftOutOf(grown),
                hiddenPartOf(grown),
              ]}
              value={formatChange(grown.bytes)}
              onPress={() => openNewFiles(grown.path)}
            />
          ))}
        </RowGroup>
      )}
      <Footnote>
        {folders.length > 0 ? t('changes.grewMost', since) : t('changes.noneGrew', since)}
      </Footnote>
      <UsageChart />
    </Section>
  );
}
