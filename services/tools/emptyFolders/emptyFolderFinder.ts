import { parentOf } from '@/services/platform/device/paths';
import { LargeMap } from '@/services/platform/steps/largeMap';
import {
  eachInSteps,
  filterInSteps,
  mapInSteps,
  type Steps,
} from '@/services/platform/steps/steps';
import type { TaskContext } from '@/services/platform/task';
import { stalePathsOf, type StorageChanges } from '@/services/storage/changes/changeFeed';
import type { Scanner } from '@/services/storage/scan/scanner';
import type { StorageServices } from '@/services/storage/storage';
import { Finder } from '@/services/tools/finder';

import { EmptyFolderSelection } from './emptyFolderSelection';
import { findEmptyFolders, type EmptyFolder } from './findEmptyFolders';

const ROWS_PER_STEP = 500;

export class EmptyFolderFinder extends Finder<'scan' | 'search', EmptyFolder[]> {
  readonly selection = new EmptyFolderSelection(this.state);

  constructor(
    services: StorageServices,
    private readonly scanner: Scanner
  ) {
    super(services, `emptyFolders:${scanner.volume.id}`, 'scan', {});
  }

  protected async search(context: TaskContext<'scan' | 'search'>): Promise<EmptyFolder[]> {
    const { index } = await this.scanner.freshIndex('emptyFolders', context);
    context.report(() => 'search', true);
    const protectedPaths = this.services.protectedFolders.pathsOn(this.scanner.volume.id);
    return context.runSteps(findEmptyFolders(index, protectedPaths));
  }

  /** A protected folder stays, and so do those above it. What is left may be the top of its tree. */
  protected *afterProtection(rows: EmptyFolder[]): Steps<EmptyFolder[]> {
    const staying = new LargeMap<true>();
    yield* eachInSteps(rows, ROWS_PER_STEP, row => {
      if (!this.services.protectedFolders.covers(row.path, [this.scanner.volume])) return;
      for (let { path, depth } = row; depth >= 0; depth--, path = parentOf(path))
        staying.set(path, true);
    });
    const left = yield* filterInSteps(rows, ROWS_PER_STEP, ({ path }) => !staying.has(path));
    const depths = new LargeMap<number>();
    return yield* mapInSteps(left, ROWS_PER_STEP, ({ path }) => {
      const depth = (depths.get(parentOf(path)) ?? -1) + 1;
      depths.set(path, depth);
      return { path, depth };
    });
  }

  protected *afterChanges(rows: EmptyFolder[], changes: StorageChanges): Steps<EmptyFolder[]> {
    if (changes.removedFolders.length + changes.filledFolders.length === 0) return rows;
    const stale = yield* stalePathsOf(changes);
    return yield* filterInSteps(rows, ROWS_PER_STEP, ({ path }) => !stale.has(path));
  }
}
