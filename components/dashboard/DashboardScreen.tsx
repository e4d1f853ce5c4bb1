import type { ReactElement } from 'react';

import { LIMITED_MODE } from '@/components/access/AccessHelp';
import { LockedState } from '@/components/access/RequireAccess';
import { ProtectionProblem } from '@/components/protection/ProtectionProblem';
import { ScanActivity } from '@/components/scan/ScanStatus';
import { ScrollingContent } from '@/components/ui/Screen';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useAccess } from '@/hooks/useAccess';

import { CapacityCard } from './CapacityCard';
import { CategoryRows } from './CategoryRows';
import { ChangesSection } from './ChangesSection';
import { DashboardHeader } from './DashboardHeader';
import { ToolTiles } from './ToolTiles';
import { WorthALookRow } from './WorthALookRow';

/** Each part subscribes for itself, so that a scan draws only what it changes. */
export function DashboardScreen(): ReactElement {
  const { isGranted } = useAccess();
  return (
    <ScreenFrame isTab title="Storage">
      <ScrollingContent>
        <DashboardHeader />
        <ProtectionProblem />
        <CapacityCard />
        <ScanActivity />
        {isGranted && <WorthALookRow />}
        {isGranted ? (
          <CategoryRows />
        ) : (
          <LockedState title="Storage access is off" body={LIMITED_MODE} />
        )}
        <ToolTiles />
        {isGranted && <ChangesSection />}
      </ScrollingContent>
    </ScreenFrame>
  );
}
