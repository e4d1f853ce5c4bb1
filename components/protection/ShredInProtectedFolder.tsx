import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useProtectorOf } from '@/hooks/useProtection';
import { useShreddedPath } from '@/hooks/useShredder';
import { useWords } from '@/hooks/useWords';
import { quoteName } from '@/locales/format';
import { nameOf } from '@/services/platform/device/paths';

/** A shred is checked before its first write, so a protection that comes later does not stop it. */
export function ShredInProtectedFolder(): ReactElement | null {
  const t = useWords();
  const path = useShreddedPath();
  const protectorOf = useProtectorOf();
  if (!path || !protectorOf(path)) return null;
  return (
    <Banner
      kind="error"
      message={t('protection.tooLateForShred', { name: quoteName(nameOf(path)) })}
    />
  );
}
