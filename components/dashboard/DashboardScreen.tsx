import type { ReactElement } from 'react';

import { LockedState } from '@/components/access/RequireAccess';
import { ChangesSection } from '@/components/changes/ChangesSection';
import { ProtectionProblem } from '@/components/protection/ProtectionProblem';
import { ReadOnlyNote } from '@/components/protection/ReadOnlyNote';
import { ScanActivity } from '@/components/scan/ScanStatus';
import { ScrollingContent } from '@/components/ui/Screen';
import { useAccess } from '@/hooks/useAccess';
import { useTextRoom } from '@/hooks/useTextRoom';
import { useWords } from '@/hooks/useWords';

import { CapacityCard } from './CapacityCard';
import { CategoryRows } from './CategoryRows';
import { DashboardFrame } from './DashboardFrame';
import { DashboardHeader } from './DashboardHeader';
import { ToolTiles } from './ToolTiles';
import { WorthALookRow } from './WorthALookRow';

/** Each part subscribes for itself, so that a scan draws only what it changes. */
export function DashboardScreen(): ReactElement {
  const t = useWords();

  const { isGranted } = useAccess();
  const { isShort, isCramped } = useTextRoom();
  const pinsScan = isShort || isCramped;
  return (
    <DashboardFrame pinsScan={pinsScan}>
      <ScrollingContent>
        <DashboardHeader />
        <ProtectionProblem />
        <CapacityCard />
        {!pinsScan && <ScanActivity />}
        {isGranted && <ReadOnlyNote />}
        {isGranted && <WorthALookRow />}
        {isGranted ? (
          <CategoryRows />
        ) : (
          <LockedState title={t('access.isOff')} body={t('access.limitedMode')} />
        )}
        {isGranted && <ChangesSection />}
        <ToolTiles />
      </ScrollingContent>
    </DashboardFrame>
  );
}
