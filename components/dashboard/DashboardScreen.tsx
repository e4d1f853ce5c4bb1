import type { ReactElement } from 'react';

import { LIMITED_MODE } from '@/components/access/GateScreen';
import { LockedState } from '@/components/access/RequireAccess';
import { ScanStatus } from '@/components/scan/ScanStatus';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Screen } from '@/components/ui/Screen';
import { services } from '@/hooks/appServices';
import { useAccess } from '@/hooks/useAccess';
import { useNow } from '@/hooks/useNow';
import { useScan, useScanResults } from '@/hooks/useScan';
import { useVolume } from '@/hooks/useVolume';
import { formatAge } from '@/services/format/format';

import { CapacityCard } from './CapacityCard';
import { CategoryRows } from './CategoryRows';
import { ChangesSection } from './ChangesSection';
import { NoticeBanners } from './NoticeBanners';
import { SuggestionCards } from './SuggestionCards';
import { ToolTiles } from './ToolTiles';

export function DashboardScreen(): ReactElement {
  const { isGranted } = useAccess();
  const { volume, mounted } = useVolume();
  const { snapshot } = useScanResults();
  const scan = useScan();
  const now = useNow();
  const lastScan = snapshot?.finishedAt
    ? `Last scan ${formatAge(snapshot.finishedAt, now)}`
    : 'Not scanned yet';

  return (
    <Screen
      isTab
      title="Storage"
      eyebrow={isGranted ? lastScan : 'No storage access'}
      action={
        isGranted && (
          <Button
            icon="search"
            title="Scan now"
            disabled={scan.isRunning}
            onPress={() => scan.start('afresh')}
          />
        )
      }
    >
      {mounted.length > 1 && (
        <Choice
          label="Volume"
          options={mounted.map(({ id, label }) => ({ value: id, title: label }))}
          value={volume.id}
          onChange={id => services.volumes.select(id)}
        />
      )}
      <NoticeBanners />
      <CapacityCard />
      <ScanStatus key={volume.id} />
      {isGranted ? (
        <CategoryRows />
      ) : (
        <LockedState title="Storage access is off" body={LIMITED_MODE} />
      )}
      <ToolTiles />
      {isGranted && <SuggestionCards />}
      {isGranted && <ChangesSection />}
    </Screen>
  );
}
