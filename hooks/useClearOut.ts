import { useMemo } from 'react';
import { useStore } from 'zustand';

import { ClearOut, type Standing } from '@/services/operations/selection/clearOut';
import { offersOf } from '@/services/operations/selection/offers';
import type { Total } from '@/types/storage';

import { services } from './appServices';
import { identityKeyOf, useIndexQuery } from './useIndexQuery';
import { useSavedLists } from './useSavedLists';
import { useVolume } from './useVolume';

export interface ClearOutPage {
  clearOut: ClearOut;
  isReady: boolean;
  /** It counts no file twice. */
  ticked?: Total | null;
  standings?: Map<string, Standing>;
}

/** Draws again whenever a tick changes. */
export function useClearOut(): ClearOutPage {
  const { lists } = useVolume();
  const saved = useSavedLists().lists;
  const { data: offers } = useIndexQuery(['offers', saved], (index, context) =>
    offersOf(index, context, saved)
  );
  const clearOut = useMemo(() => new ClearOut(services, lists, offers ?? []), [lists, offers]);
  const state = useStore(clearOut.state);
  const { data } = useIndexQuery(['clearOut', identityKeyOf(state)], function* () {
    return { ticked: yield* clearOut.files(), standings: yield* clearOut.standings() };
  });
  return { clearOut, isReady: offers !== undefined, ...data };
}
