import type { ReactElement } from 'react';

import { WiderScanButton } from '@/components/scan/WiderScanButton';
import { RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useShownScan } from '@/hooks/useScan';
import { usePathFormat } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { quoteName } from '@/locales/format';

const NAMED_PARENTS = 5;

/** The folders that the user's own settings kept the scan out of. */
export function LeftOutSection(): ReactElement | null {
  const t = useWords();
  const { snapshot, index } = useShownScan();
  const formatPath = usePathFormat();
  if (!snapshot) return null;
  const { hiddenFolderCount, tooDeepCount, depthUsed } = snapshot;
  if (hiddenFolderCount + tooDeepCount === 0) return null;
  const parents = new Set(
    index?.hiddenFolders.map(id => index.folders.pathOf(index.folders.parents[id]))
  );
  return (
    <Section label={t('notScanned.leftOut')}>
      <RowGroup>
        {hiddenFolderCount > 0 && (
          <Row
            icon={{ icon: 'eye-off-outline', tone: 'grey' }}
            title={t('notScanned.hiddenFolders', { count: hiddenFolderCount })}
            lines={[
              ...[...parents]
                .slice(0, NAMED_PARENTS)
                .map(path => t('common.inFolder', { folder: quoteName(formatPath(path)) })),
              t('notScanned.turnsOnHidden'),
            ]}
          >
            <WiderScanButton into="hidden" />
          </Row>
        )}
        {tooDeepCount > 0 && depthUsed !== null && (
          <Row
            icon={{ icon: 'git-branch-outline', tone: 'grey' }}
            title={t('notScanned.tooDeep', { count: tooDeepCount, depth: depthUsed })}
            lines={[t('notScanned.liftsDepth')]}
          >
            <WiderScanButton into="deep" />
          </Row>
        )}
      </RowGroup>
    </Section>
  );
}
