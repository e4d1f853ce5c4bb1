import { comparePaths } from '@/services/platform/device/paths';
import { sortInSteps } from '@/services/platform/steps/sortInSteps';
import { inRanges, type Steps } from '@/services/platform/steps/steps';
import type { FolderTable } from '@/services/storage/fileIndex/folderTable';
import { TopValues } from '@/services/storage/fileIndex/topValues';

/** Some files or folders that compete for the first rows. Each is a slot in the columns. */
export interface Contenders {
  /** An entry's id is this plus its slot. */
  firstId: number;
  slots: ArrayLike<number>;
  values: ArrayLike<number>;
  parents: ArrayLike<number>;
  nameAt(slot: number): string;
}

interface Leader {
  id: number;
  key: number;
  path: string;
}

const CONTENDERS_PER_STEP = 1000;
const SPARE_LEADERS = 200;

const inOrder = (a: Leader, b: Leader): number => b.key - a.key || comparePaths(a.path, b.path);

/**
 * Finds the first few entries of a total order: by key, the greatest first, and then by path. Keys
 * are compared first and alone, so that only entries that may still lead have their paths built.
 */
export class Leaders {
  private readonly top: TopValues;
  private readonly shortlists: Contenders[] = [];

  /** An entry's key is its value times `sign`. */
  constructor(
    private readonly folders: FolderTable,
    private readonly count: number,
    private readonly sign: 1 | -1
  ) {
    this.top = new TopValues(count, -Infinity);
  }

  /** An entry with a smaller key cannot lead. */
  get floor(): number {
    return this.top.floor;
  }

  offer(contenders: Contenders): void {
    const { slots, values } = contenders;
    const { top, sign } = this;
    const shortlist: number[] = [];
    let { floor } = top;
    for (let position = 0, end = slots.length, listed = 0; position < end; position++) {
      const slot = slots[position];
      const key = sign * values[slot];
      if (key < floor) continue;
      shortlist[listed++] = slot;
      if (key === floor) continue;
      top.offer(key);
      floor = top.floor;
    }
    this.shortlists.push({ ...contenders, slots: shortlist });
  }

  *ids(): Steps<number[]> {
    const { count } = this;
    let leaders: Leader[] = [];
    let last: Leader | undefined;
    for (const shortlist of this.shortlists) {
      yield* inRanges(shortlist.slots.length, CONTENDERS_PER_STEP, (start, end) =>
        this.collect(shortlist, start, end, last, leaders)
      );
      if (leaders.length < 2 * count + SPARE_LEADERS) continue;
      leaders = (yield* sortInSteps(leaders, inOrder)).slice(0, count);
      last = leaders[count - 1];
    }
    return (yield* sortInSteps(leaders, inOrder)).slice(0, count).map(({ id }) => id);
  }

  /** Adds those that come before `last`. A restore can give every file one time, so ties are hot. */
  private collect(
    { firstId, slots, values, parents, nameAt }: Contenders,
    start: number,
    end: number,
    last: Leader | undefined,
    leaders: Leader[]
  ): void {
    const { floor, sign } = this;
    const tiedKey = last?.key;
    const lastPath = last?.path ?? '';
    let parent = -1;
    let prefix = '';
    /** What a tied name in this folder must come before. Null when the folder's own path does. */
    let bound: string | null = null;
    for (let position = start; position < end; position++) {
      const slot = slots[position];
      const key = sign * values[slot];
      if (key < floor) continue;
      if (parents[slot] !== parent) {
        parent = parents[slot];
        prefix = this.folders.pathOf(parent);
        if (!prefix.endsWith('/')) prefix += '/';
        if (lastPath.startsWith(prefix)) bound = lastPath.slice(prefix.length);
        else bound = prefix < lastPath ? null : '';
      }
      if (key === tiedKey && bound !== null && (bound === '' || nameAt(slot) >= bound)) continue;
      leaders.push({ id: firstId + slot, key, path: prefix + nameAt(slot) });
    }
  }
}
