import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { LargeTitle } from '@/components/ui/ScreenFrame';
import { useAccess } from '@/hooks/useAccess';
import { useNow } from '@/hooks/useNow';
import { useRefreshWhenStale, useScan, useShownScan } from '@/hooks/useScan';
import { selectVolume, useVolume } from '@/hooks/useVolume';
import { formatAge } from '@/services/format/format';

export function DashboardHeader(): ReactElement {
  const { isGranted } = useAccess();
  const { volume, mounted } = useVolume();
  const finishedAt = useShownScan().snapshot?.finishedAt;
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
            <Button
              icon="search"
              title="Scan now"
              disabled={scan.isRunning}
              onPress={() => scan.start()}
            />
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
