import { createStore, type StoreApi } from 'zustand/vanilla';

import { planToDelete, type Plan } from '@/services/operations/plan/plan';
import type { Item, Selection } from '@/services/operations/selection/selection';
import { parentOf, relativeTo } from '@/services/platform/device/paths';
import type { Steps } from '@/services/platform/steps/steps';
import type { Found } from '@/services/tools/finder';

import type { EmptyFolder } from './findEmptyFolders';

/** The ticked empty folders. A tick goes with its row, so a new search starts with none. */
export class EmptyFolderSelection implements Selection {
  readonly state = createStore(() => ({ paths: new Set<string>() }));

  constructor(private readonly found: StoreApi<Found<EmptyFolder[]>>) {
    found.subscribe(() => this.keep(path => this.tickOf({ path })));
  }

  async settled(): Promise<void> {}

  tickOf({ path }: Item): boolean {
    return this.state.getState().paths.has(path);
  }

  /** Unticking also unticks the folders above, which could not be removed while this one stays. */
  set(items: Item[], isTicked: boolean): void {
    const isTied = (path: string): boolean =>
      items.some(
        item =>
          relativeTo(item.path, path) !== null ||
          (!isTicked && relativeTo(path, parentOf(item.path)) !== null)
      );
    this.keep(path => (isTied(path) ? isTicked : this.tickOf({ path })));
  }

  setAll(isTicked: boolean): void {
    this.keep(() => isTicked);
  }

  *plan(): Steps<Plan> {
    return planToDelete('emptyFolders', [], [...this.state.getState().paths]);
  }

  private keep(isTicked: (path: string) => boolean): void {
    const paths = this.found.getState().result?.map(({ path }) => path);
    this.state.setState({ paths: new Set(paths?.filter(isTicked)) });
  }
}
