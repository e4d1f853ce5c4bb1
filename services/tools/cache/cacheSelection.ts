import { createStore, type StoreApi } from 'zustand/vanilla';

import { planToDelete, type Plan } from '@/services/operations/plan/plan';
import {
  isFile,
  type Item,
  type Selection,
  type Tick,
} from '@/services/operations/selection/selection';
import { relativeTo } from '@/services/platform/device/paths';
import { eachInSteps, type Steps } from '@/services/platform/steps/steps';
import { bytesOf, sumOf } from '@/services/platform/sums';
import type { Found } from '@/services/tools/finder';
import type { FileEntry } from '@/types/storage';

import type { CacheItem } from './cacheFinder';

/** The files of a ticked cache folder that the user has unticked, by path. */
type Spared = ReadonlyMap<string, FileEntry>;

const FILES_PER_STEP = 2000;

/** The ticked cache folders. A tick goes with its row, so a new search starts with none. */
export class CacheSelection implements Selection {
  readonly state = createStore(() => ({ sparedByFolder: new Map<string, Spared>() }));

  constructor(private readonly found: StoreApi<Found<CacheItem[]>>) {
    found.subscribe(() => this.show(this.state.getState().sparedByFolder));
  }

  get total(): { folderCount: number; bytes: number } {
    const ticked = this.ticked();
    return {
      folderCount: ticked.length,
      bytes: sumOf(ticked, ([folder, spared]) => folder.sizeBytes - bytesOf([...spared.values()])),
    };
  }

  async settled(): Promise<void> {}

  tickOf(item: Item): Tick {
    const spared = this.state.getState().sparedByFolder.get(this.folderOf(item)?.path ?? '');
    if (!spared) return false;
    return isFile(item) ? !spared.has(item.path) : spared.size === 0 || 'mixed';
  }

  set(items: Item[], isTicked: boolean): void {
    const sparedByFolder = new Map(this.state.getState().sparedByFolder);
    for (const item of items) {
      const folder = this.folderOf(item);
      if (!folder) continue;
      if (isFile(item)) {
        const spared = new Map(
          sparedByFolder.get(folder.path) ?? folder.files.map(file => [file.path, file])
        );
        if (isTicked) spared.delete(item.path);
        else spared.set(item.path, item);
        sparedByFolder.set(folder.path, spared);
      } else if (isTicked) sparedByFolder.set(folder.path, new Map());
      else sparedByFolder.delete(folder.path);
    }
    this.show(sparedByFolder);
  }

  *plan(): Steps<Plan> {
    const files: FileEntry[] = [];
    for (const [folder, spared] of this.ticked())
      yield* eachInSteps(
        folder.files,
        FILES_PER_STEP,
        file => spared.has(file.path) || files.push(file)
      );
    return planToDelete('cache', files);
  }

  private folderOf(item: Item): CacheItem | undefined {
    return this.found.getState().result?.find(({ path }) => relativeTo(path, item.path) !== null);
  }

  private ticked(byFolder = this.state.getState().sparedByFolder): [CacheItem, Spared][] {
    return (this.found.getState().result ?? []).flatMap(folder => {
      const spared = byFolder.get(folder.path);
      return spared ? [[folder, spared]] : [];
    });
  }

  /** Keeps the folders that are still listed, and in which something is still ticked. */
  private show(byFolder: Map<string, Spared>): void {
    const sparedByFolder = new Map<string, Spared>();
    for (const [{ path, files }, earlier] of this.ticked(byFolder)) {
      const spared = earlier.size > 0 ? files.filter(file => earlier.has(file.path)) : [];
      if (spared.length < files.length)
        sparedByFolder.set(path, new Map(spared.map(file => [file.path, file])));
    }
    this.state.setState({ sparedByFolder });
  }
}
