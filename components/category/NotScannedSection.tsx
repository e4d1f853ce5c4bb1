import type { ReactElement } from 'react';

import { WiderScanButton } from '@/components/scan/WiderScanButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useSystemPage } from '@/hooks/useSystemPage';
import { usePathFormat, useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { joinSentences } from '@/locales/phrases';
import type { ScanSnapshot } from '@/services/platform/records/schemas';

interface Props {
  snapshot: ScanSnapshot;
  refusedFolders: string[];
}

/** Says what Other's unscanned part is, and what this scan left out. */
export function NotScannedSection({ snapshot, refusedFolders }: Props): ReactElement {
  const t = useWords();
  const { skippedCount, hiddenFolderCount, tooDeepCount, depthUsed } = snapshot;
  const { volume } = useVolume();
  const formatPath = usePathFormat();
  const settingsPage = useSystemPage('storage');
  return (
    <>
      <Section label={t('category.notScanned')}>
        <Card>
          <Text>
            {joinSentences([
              t(volume.isPrimary ? 'category.unscannedOnPhone' : 'category.unscannedOnCard'),
              hiddenFolderCount + tooDeepCount > 0 && t('category.alsoLeftOut'),
            ])}
          </Text>
          <Button
            kind="soft"
            icon="open-outline"
            title={t('category.storageSettings')}
            onPress={settingsPage.open}
          />
          <Banner message={settingsPage.isMissing && t('category.noStorageSettings')} />
        </Card>
      </Section>
      {skippedCount + hiddenFolderCount + tooDeepCount > 0 && (
        <Section label={t('category.leftOut')}>
          <RowGroup>
            {skippedCount > 0 && (
              <Row
                icon={{ icon: 'lock-closed-outline', tone: 'grey' }}
                title={t('category.closedPaths', { count: skippedCount })}
                lines={refusedFolders.map(formatPath)}
              />
            )}
            {hiddenFolderCount > 0 && (
              <Row
                icon={{ icon: 'eye-off-outline', tone: 'grey' }}
                title={t('category.hiddenFolders', { count: hiddenFolderCount })}
                lines={[t('category.turnsOnHidden')]}
              >
                <WiderScanButton into="hidden" />
              </Row>
            )}
            {tooDeepCount > 0 && depthUsed !== null && (
              <Row
                icon={{ icon: 'git-branch-outline', tone: 'grey' }}
                title={t('category.tooDeep', { count: tooDeepCount, depth: depthUsed })}
                lines={[t('category.liftsDepth')]}
              >
                <WiderScanButton into="deep" />
              </Row>
            )}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
