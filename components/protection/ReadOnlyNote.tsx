import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';

/** For every screen that would offer a removal. */
export function ReadOnlyNote(): ReactElement {
  const t = useWords();
  const { isReadOnly } = useVolume().volume;
  return <Banner message={isReadOnly && t('protection.readOnlyCard')} />;
}
