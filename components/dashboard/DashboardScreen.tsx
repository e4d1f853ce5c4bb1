import type { ReactElement } from 'react';

import { LockedState } from '@/components/access/RequireAccess';
import { ProtectionProblem } from '@/components/protection/ProtectionProblem';
import { ReadOnlyNote } from '@/components/protection/ReadOnlyNote';
import { ScanActivity } from '@/components/scan/ScanStatus';
import { ScrollingContent } from '@/components/ui/Screen';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useAccess } from '@/hooks/useAccess';
import { useWords } from '@/hooks/useWords';

import { CapacityCard } from './CapacityCard';
import { CategoryRows } from './CategoryRows';
import { ChangesSection } from './ChangesSection';
import { DashboardHeader } from './DashboardHeader';
import { ToolTiles } from './ToolTiles';
import { WorthALookRow } from './WorthALookRow';

/** Each part subscribes for itself, so that a scan draws only what it changes. */
export function DashboardScreen(): ReactElement {
  const t = useWords();
  const { isGranted } = useAccess();
  return (
    <ScreenFrame isTab title={t('shell.tabs.index')}>
      <ScrollingContent>
        <DashboardHeader />
        <ProtectionProblem />
        <CapacityCard />
        <ScanActivity />
        {isGranted && <ReadOnlyNote />}
        {isGranted && <WorthALookRow />}
        {isGranted ? (
          <CategoryRows />
        ) : (
          <LockedState title={t('access.isOff')} body={t('access.limitedMode')} />
        )}
        <ToolTiles />
        {isGranted && <ChangesSection />}
      </ScrollingContent>
    </ScreenFrame>
  );
}
