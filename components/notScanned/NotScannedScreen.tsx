import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OtherAppsCaches } from '@/components/cache/OtherAppsCaches';
import { KIND_ICONS, LIST_ICONS, LOCKED_ICON, TOOL_ICONS } from '@/components/icons';
import { RescanButton, ScanStatus } from '@/components/scan/ScanStatus';
import { Banner } from '@/components/ui/Banner';
import { Card, Footnote, RowGroup, Section } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAccess } from '@/hooks/useAccess';
import { useShownScan } from '@/hooks/useScan';
import { useSystemPage } from '@/hooks/useSystemPage';
import { usePathFormat, useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { breakdownOf } from '@/services/storage/categories/breakdown';

import { LeftOutSection } from './LeftOutSection';

const PLACES = [
  ['streaming', KIND_ICONS.video],
  ['maps', KIND_ICONS.map],
  ['messengers', LIST_ICONS.oldChatMedia],
] as const;

export function NotScannedScreen(): ReactElement {
  const t = useWords();
  const { snapshot, index } = useShownScan();
  const { isPrimary } = useVolume().volume;
  const { usesAllFilesAccess } = useAccess();
  const formatPath = usePathFormat();
  const apps = useSystemPage('apps');
  const storage = useSystemPage('storage');
  const leaves = <Icon name="open-outline" size={18} />;
  return (
    <Screen title={t('category.notScanned')} action={<RescanButton />}>
      <ScanStatus />
      {snapshot && (
        <Card>
          <Text variant="title">{formatBytes(breakdownOf(snapshot).unscannedBytes)}</Text>
          <Text>{isPrimary ? t('notScanned.onPhone') : t('notScanned.onCard')}</Text>
          {snapshot.hiddenFolderCount + snapshot.tooDeepCount > 0 && (
            <Text>{t('notScanned.alsoLeftOut')}</Text>
          )}
        </Card>
      )}
      <LeftOutSection />
      <Section label={t('notScanned.inAndroid')}>
        <RowGroup>
          <Row
            icon={LIST_ICONS.apps}
            title={t('notScanned.appsBySize')}
            lines={[t('notScanned.appsBySizeHint')]}
            trailing={leaves}
            onPress={apps.open}
          />
          <Row
            icon={{ icon: 'settings-outline', tone: 'grey' }}
            title={t('notScanned.storageSettings')}
            trailing={leaves}
            onPress={storage.open}
          />
          {!usesAllFilesAccess && (
            <Row
              icon={TOOL_ICONS.cache}
              title={t('shell.tools.cache')}
              onPress={() => router.push('/cache')}
            />
          )}
        </RowGroup>
        <Banner message={(apps.isMissing || storage.isMissing) && t('notScanned.noPage')} />
        {usesAllFilesAccess && <OtherAppsCaches />}
      </Section>
      <Section label={t('notScanned.inApps')}>
        <RowGroup>
          {PLACES.map(([place, icon]) => (
            <Row
              key={place}
              icon={icon}
              title={t(`notScanned.places.${place}.title`)}
              lines={[t(`notScanned.places.${place}.where`)]}
            />
          ))}
        </RowGroup>
        <Footnote>{t('notScanned.examples')}</Footnote>
      </Section>
      {index && index.skippedCount > 0 && (
        <RowGroup>
          <Row
            icon={LOCKED_ICON}
            title={t('notScanned.closedPaths', { count: index.skippedCount })}
            lines={index.refusedFolders.map(id => formatPath(index.folders.pathOf(id)))}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
