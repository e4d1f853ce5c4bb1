import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, ButtonRow, IconButton } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { LargeTitle } from '@/components/ui/ScreenFrame';
import { useAccess } from '@/hooks/useAccess';
import { useNow } from '@/hooks/useNow';
import { useRefreshWhenStale, useScan, useShownScan } from '@/hooks/useScan';
import { useTrashTotal } from '@/hooks/useTrash';
import { selectVolume, useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatAge, formatTotal, joinFacts, volumeNameOf } from '@/locales/phrases';

export function DashboardHeader(): ReactElement {
  const t = useWords();
  const { isGranted } = useAccess();
  const { volume, mounted } = useVolume();
  const { snapshot, index } = useShownScan();
  const finishedAt = snapshot?.finishedAt;
  const scan = useScan();
  useRefreshWhenStale();
  const trash = useTrashTotal();
  const hasTrash = trash.fileCount > 0;
  const now = useNow();
  const lastScan = finishedAt
    ? t('dashboard.lastScan', { age: formatAge(finishedAt, now) })
    : t('dashboard.neverScanned');

  return (
    <>
      <LargeTitle
        title={t('shell.tabs.index')}
        eyebrow={isGranted ? lastScan : t('dashboard.noAccess')}
        action={
          isGranted && (
            <ButtonRow>
              {hasTrash && (
                <IconButton
                  icon="trash-outline"
                  label={joinFacts([t('trash.title'), formatTotal(trash)])}
                  onPress={() => router.push('/trash')}
                />
              )}
              {index && (
                <IconButton
                  icon="search"
                  label={t('dashboard.search')}
                  onPress={() => router.push('/files')}
                />
              )}
              <Button
                kind={snapshot ? 'soft' : 'primary'}
                title={t('dashboard.scanNow')}
                disabled={scan.isRunning}
                onPress={scan.start}
              />
            </ButtonRow>
          )
        }
      />
      {mounted.length > 1 && (
        <Choice
          label={t('dashboard.volume')}
          options={mounted.map(each => ({ value: each.id, title: volumeNameOf(each) }))}
          value={volume.id}
          onChange={selectVolume}
        />
      )}
    </>
  );
}
