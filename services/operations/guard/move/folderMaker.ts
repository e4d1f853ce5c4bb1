import type { Execution } from '@/services/operations/guard/executor';
import type { TargetFolder } from '@/services/operations/plan/targetFolders';
import { foldCase, joinPath, nameOf, parentOf } from '@/services/platform/device/paths';

/** Gets the folders of a move's target ready, each once. */
export class FolderMaker {
  private readonly readied = new WeakMap<TargetFolder, Promise<void>>();
  /** Each after its parent. */
  private readonly made: TargetFolder[] = [];
  private readonly filled = new WeakSet<TargetFolder>();

  constructor(private readonly execution: Execution) {}

  ready(folder: TargetFolder): Promise<void> {
    const work =
      this.readied.get(folder) ?? (folder.exists ? this.clearLeftovers(folder) : this.make(folder));
    this.readied.set(folder, work);
    return work;
  }

  noteFilled(folder: TargetFolder | null): void {
    for (let above = folder; above && !this.filled.has(above); above = above.parent)
      this.filled.add(above);
  }

  isFilled(folder: TargetFolder): boolean {
    return this.filled.has(folder);
  }

  async removeUnfilled(): Promise<void> {
    const { services, changes } = this.execution;
    for (const { path } of this.made.filter(folder => !this.filled.has(folder)).reverse()) {
      await services.device.engine.removeEmptyFolder(path).then(
        () => changes.removedFolders.push(path),
        () => {}
      );
    }
  }

  private async clearLeftovers({ path, hiddenNames }: TargetFolder): Promise<void> {
    const { unfinishedCopies, changes } = this.execution;
    for (const name of hiddenNames.filter(hidden => unfinishedCopies.isLeftOver(hidden)))
      await unfinishedCopies.discard(joinPath(path, name), changes);
  }

  private async make(folder: TargetFolder): Promise<void> {
    const { engine } = this.execution.services.device;
    const { path, parent } = folder;
    if (parent) await this.ready(parent);
    const key = foldCase(nameOf(path));
    parent?.taken.set(key, parent.taken.get(key) ?? []);
    try {
      await engine.makeFolder(path);
      this.made.push(folder);
    } catch (error) {
      // Another app may have made it just now.
      if ('error' in (await engine.inspectFolders([path]))[0]) throw error;
    }
    this.execution.changes.madeFolders.push(path);
    await engine.syncPath(parentOf(path));
  }
}
