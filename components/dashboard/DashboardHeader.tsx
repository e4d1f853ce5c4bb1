import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, ButtonRow, IconButton } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { LargeTitle } from '@/components/ui/ScreenFrame';
import { useAccess } from '@/hooks/useAccess';
import { useNow } from '@/hooks/useNow';
import { useRefreshWhenStale, useScan, useShownScan } from '@/hooks/useScan';
import { selectVolume, useVolume } from '@/hooks/useVolume';
import { formatAge } from '@/locales/format';

export function DashboardHeader(): ReactElement {
  const { isGranted } = useAccess();
  const { volume, mounted } = useVolume();
  const { snapshot, index } = useShownScan();
  const finishedAt = snapshot?.finishedAt;
  const scan = useScan();
  useRefreshWhenStale();
  const now = useNow();
  const lastScan = finishedAt ? `Last scan ${formatAge(finishedAt, now)}` : 'Not scanned yet';

  return (
    <>
      <LargeTitle
        title="Storage"
        eyebrow={isGranted ? lastScan : 'No storage access'}
        action={
          isGranted && (
            <ButtonRow>
              {index && (
                <IconButton
                  icon="search"
                  label="Search all files"
                  onPress={() => router.push('/files')}
                />
              )}
              <Button
                icon="refresh"
                title="Scan now"
                disabled={scan.isRunning}
                onPress={scan.start}
              />
            </ButtonRow>
          )
        }
      />
      {mounted.length > 1 && (
        <Choice
          label="Volume"
          options={mounted.map(({ id, label }) => ({ value: id, title: label }))}
          value={volume.id}
          onChange={selectVolume}
        />
      )}
    </>
  );
}
