import type { PlanGroup } from '@/services/operations/plan/plan';
import type { Review } from '@/services/operations/selection/review';
import type { Item } from '@/services/operations/selection/selection';

export type ReviewItem = Item | { heading: PlanGroup };

/** The first `count` rows. Groups share them evenly, so that each shows its largest files. */
export function reviewItemsOf({ offered, groupSizes }: Review, count: number): ReviewItem[] {
  const { files, folders } = offered;
  if (groupSizes.length === 0) {
    const shownFolders = folders.slice(0, Math.max(0, count - files.length));
    return [...files.slice(0, count), ...shownFolders.map(path => ({ path }))];
  }
  const shares = [...groupSizes];
  let left = count;
  [...groupSizes.keys()]
    .sort((a, b) => groupSizes[a] - groupSizes[b])
    .forEach((group, served) => {
      shares[group] = Math.min(groupSizes[group], Math.ceil(left / (groupSizes.length - served)));
      left -= shares[group];
    });
  let end = 0;
  return groupSizes.flatMap((size, position) => {
    const start = (end += size) - size;
    return [{ heading: files[start].group ?? {} }, ...files.slice(start, start + shares[position])];
  });
}
