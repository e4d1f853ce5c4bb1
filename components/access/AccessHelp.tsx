import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useAccess } from '@/hooks/useAccess';
import { useWords } from '@/hooks/useWords';
import type { AccessStatus } from '@/services/platform/access';

export function manualSteps(t: TFunction, usesAllFilesAccess: boolean): string {
  return t(usesAllFilesAccess ? 'access.manualAllFiles' : 'access.manualPermission');
}

/** What to do when asking again is not enough. */
export function AccessHelp({ status }: { status: AccessStatus }): ReactElement {
  const t = useWords();
  const { usesAllFilesAccess } = useAccess();

  return (
    <Banner
      message={
        status === 'manual'
          ? manualSteps(t, usesAllFilesAccess)
          : status === 'blocked' && t('access.blocked')
      }
    />
  );
}
