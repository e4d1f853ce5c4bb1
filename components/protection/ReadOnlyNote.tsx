import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useVolume } from '@/hooks/useVolume';
import { REASONS } from '@/services/platform/errors/reasons';

/** For every screen that would offer a removal. */
export function ReadOnlyNote(): ReactElement {
  const { isReadOnly } = useVolume().volume;
  return <Banner message={isReadOnly && `${REASONS.READ_ONLY}. Android’s Files app can do it.`} />;
}
