import { isFile, type Item, type Selection } from '@/services/operations/selection/selection';

import type { DuplicateFinder } from './duplicateFinder';
import { planForGroups, type DuplicateGroup } from './groups';

const groupIdOf = (item: Item): string => (isFile(item) && item.twinOf?.sha256) || '';

/**
 * The copies marked Remove in one group or, without an id, in all that are not left out. Unticking
 * one marks it Keep.
 */
export function duplicateSelection(finder: DuplicateFinder, groupId?: string): Selection {
  const { state } = finder;
  const groups = (): DuplicateGroup[] =>
    state
      .getState()
      .result?.groups.filter(({ id, isLeftOut }) => (groupId ? id === groupId : !isLeftOut)) ?? [];
  return {
    state,
    settled: () => finder.settled(),
    tickOf(item) {
      const { result, keepRule } = state.getState();
      const group = result?.groups.find(({ id }) => id === groupIdOf(item));
      return group?.fates[keepRule].spare.some(({ path }) => path === item.path) ?? false;
    },
    set: (items, isTicked) =>
      items.forEach(item => finder.setMark(groupIdOf(item), item.path, !isTicked)),
    plan: () => planForGroups(groups(), state.getState().keepRule),
  };
}
