import type { Execution } from '@/services/operations/guard/executor';
import { unlinkOne } from '@/services/operations/guard/recheck';
import type { TargetFolder } from '@/services/operations/plan/targetFolders';
import { inspectFile } from '@/services/platform/device/inspectFile';
import { foldCase, joinPath, parentOf, relativeTo } from '@/services/platform/device/paths';
import { LargeMap } from '@/services/platform/steps/largeMap';
import { volumeHolding } from '@/services/platform/volumes';
import { isStandardFolder } from '@/services/storage/categories/standardFolders';
import type { FileEntry } from '@/types/storage';

const NO_MEDIA = '.nomedia';

const isHidden = (folder: TargetFolder | null): boolean =>
  folder !== null && (folder.hiddenNames.includes(NO_MEDIA) || isHidden(folder.parent));

/** Pictures that a marker kept out of the gallery must not turn up in it by being moved. */
export class NoMediaMarkers {
  private readonly bySource = new LargeMap<Promise<string | null>>();
  private readonly marking = new WeakMap<TargetFolder, Promise<void>>();
  private readonly made: { folder: TargetFolder; marker: FileEntry }[] = [];

  constructor(private readonly execution: Execution) {}

  /** A folder with content of its own gets none, since that would vanish from the gallery. */
  async carry(source: string, folder: TargetFolder): Promise<void> {
    const marker =
      folder.hasOtherContent || isHidden(folder) ? null : await this.markerOver(source);
    if (marker === null) return;
    if (!this.marking.has(folder)) this.marking.set(folder, this.copy(marker, folder));
    await this.marking.get(folder);
  }

  async removeFrom(isUnwanted: (folder: TargetFolder) => boolean): Promise<void> {
    const { device } = this.execution.services;
    for (const { folder, marker } of this.made) {
      if (isUnwanted(folder)) await unlinkOne(device, device.newId(), marker).catch(() => {});
    }
  }

  private markerOver(folder: string): Promise<string | null> {
    const found = this.bySource.get(folder) ?? this.findMarkerOver(folder);
    this.bySource.set(folder, found);
    return found;
  }

  /** Android heeds no marker in the root or a standard folder. */
  private async findMarkerOver(folder: string): Promise<string | null> {
    const { device, volumes } = this.execution.services;
    const relative = relativeTo(volumeHolding(volumes.mounted, folder)?.root ?? folder, folder);
    if (isStandardFolder(relative ?? '')) return null;
    const path = joinPath(folder, NO_MEDIA);
    const [facts] = await device.engine.inspectFiles([path]);
    return 'error' in facts ? this.markerOver(parentOf(folder)) : path;
  }

  private async copy(from: string, folder: TargetFolder): Promise<void> {
    const { id, services, changes } = this.execution;
    const path = joinPath(folder.path, NO_MEDIA);
    changes.doubtfulFiles.push({ path });
    await services.device.engine.copyRange(id, from, path, 0, 0);
    folder.taken.set(foldCase(NO_MEDIA), [{ name: NO_MEDIA, sizeBytes: 0 }]);
    this.made.push({ folder, marker: { ...(await inspectFile(services.device, path)), path } });
  }
}
