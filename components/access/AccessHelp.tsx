import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useAccess } from '@/hooks/useAccess';
import type { AccessStatus } from '@/services/platform/access';

export const LIMITED_MODE =
  'Limited mode: without storage access, scans and all five tools stay locked.';

export function manualSteps(usesAllFilesAccess: boolean): string {
  return usesAllFilesAccess
    ? "This phone would not open the page. In Android's Settings, go to Apps, Special app access, All files access, and turn on Storage Cleaner."
    : "This phone would not open the page. In Android's Settings, go to Apps, Storage Cleaner, Permissions, and turn on Storage.";
}

/** What to do when asking again is not enough. */
export function AccessHelp({ status }: { status: AccessStatus }): ReactElement {
  const { usesAllFilesAccess } = useAccess();
  const blocked =
    "Android no longer shows its prompt. Trying again opens this app's settings: choose Permissions, then Storage.";
  return (
    <Banner
      message={
        status === 'manual' ? manualSteps(usesAllFilesAccess) : status === 'blocked' && blocked
      }
    />
  );
}
