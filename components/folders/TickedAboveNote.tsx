import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useTicksOf } from '@/hooks/useReview';
import { usePathFormat } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { quoteName } from '@/locales/format';
import type { ListStore } from '@/services/operations/selection/listStore';
import { nameOf } from '@/services/platform/device/paths';

/** Each folder's list has ticks of its own, so a file that is ticked further up would look kept here. */
export function TickedAboveNote({ path, above }: { path: string; above: ListStore }): ReactElement {
  const t = useWords();
  const name = quoteName(nameOf(usePathFormat()(above.scope.folder ?? '')));
  useTicksOf(above);
  return (
    <Banner
      message={above.tickOf({ path }) && t('files.tickedAbove', { name })}
      action={{ title: t('files.untick'), onPress: () => above.set([{ path }], false) }}
    />
  );
}
