import { useMemo } from 'react';
import { useStore } from 'zustand';

import { ClearOut } from '@/services/operations/selection/clearOut';
import { offersOf } from '@/services/operations/selection/offers';
import type { Total } from '@/types/storage';

import { services } from './appServices';
import { identityKeyOf, useIndexQuery } from './useIndexQuery';
import { useSavedLists } from './useSavedLists';
import { useVolume } from './useVolume';

/** Draws again whenever a tick changes. `ticked` counts no file twice. */
export function useClearOut(): { clearOut: ClearOut; isReady: boolean; ticked: Total | null } {
  const { lists } = useVolume();
  const saved = useSavedLists().lists;
  const { data: offers } = useIndexQuery(['offers', saved], (index, context) =>
    offersOf(index, context, saved)
  );
  const clearOut = useMemo(() => new ClearOut(services, lists, offers ?? []), [lists, offers]);
  const state = useStore(clearOut.state);
  const { data: ticked = null } = useIndexQuery(['clearOut', identityKeyOf(state)], () =>
    clearOut.files()
  );
  return { clearOut, isReady: offers !== undefined, ticked };
}
