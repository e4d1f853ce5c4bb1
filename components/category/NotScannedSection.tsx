import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useScan } from '@/hooks/useScan';
import { useSettings } from '@/hooks/useSettings';
import { useSystemPage } from '@/hooks/useSystemPage';
import { usePathFormat, useVolume } from '@/hooks/useVolume';
import { countOf } from '@/locales/format';
import type { ScanSnapshot, Settings } from '@/services/platform/records/schemas';

interface Props {
  snapshot: ScanSnapshot;
  refusedFolders: string[];
}

/** Says what Other's unscanned part is, and what this scan left out. */
export function NotScannedSection({ snapshot, refusedFolders }: Props): ReactElement {
  const { skippedCount, hiddenFolderCount, tooDeepCount, depthUsed } = snapshot;
  const { volume } = useVolume();
  const scan = useScan();
  const formatPath = usePathFormat();
  const settingsPage = useSystemPage('storage');
  const { update } = useSettings();

  function rescanWith(change: Partial<Settings>, title: string): ReactElement {
    const rescan = (): void => {
      update(change);
      scan.start();
    };
    return <Button kind="soft" title={title} disabled={scan.isRunning} onPress={rescan} />;
  }

  return (
    <>
      <Section label="Not scanned">
        <Card>
          <Text>
            {volume.isPrimary
              ? "This is your installed apps, their private data and Android's own files. No scan can see inside them, and they are not for cleaning here."
              : "This is the data that apps keep to themselves here, and the file system's own records. No scan can see inside them."}
            {hiddenFolderCount + tooDeepCount > 0 &&
              ' It also holds the folders below, which this scan left out.'}
          </Text>
          <Button
            kind="soft"
            icon="open-outline"
            title="Android's storage settings"
            onPress={settingsPage.open}
          />
          <Banner
            message={
              settingsPage.isMissing &&
              "This phone would not open the page. Look for Storage in Android's Settings."
            }
          />
        </Card>
      </Section>
      {skippedCount + hiddenFolderCount + tooDeepCount > 0 && (
        <Section label="Left out of this scan">
          <RowGroup>
            {skippedCount > 0 && (
              <Row
                icon={{ icon: 'lock-closed-outline', tone: 'grey' }}
                title={countOf(skippedCount, 'closed path')}
                lines={refusedFolders.map(formatPath)}
              />
            )}
            {hiddenFolderCount > 0 && (
              <Row
                icon={{ icon: 'eye-off-outline', tone: 'grey' }}
                title={countOf(hiddenFolderCount, 'hidden folder')}
                lines={['Scanning them turns on Show hidden files.']}
              >
                {rescanWith({ showHidden: true }, 'Scan with hidden folders')}
              </Row>
            )}
            {tooDeepCount > 0 && (
              <Row
                icon={{ icon: 'git-branch-outline', tone: 'grey' }}
                title={`${countOf(tooDeepCount, 'folder')} past depth ${depthUsed}`}
                lines={['Scanning them sets Scan depth to unlimited.']}
              >
                {rescanWith({ scanDepth: null }, 'Scan at full depth')}
              </Row>
            )}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
