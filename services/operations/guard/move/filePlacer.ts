import type { Execution } from '@/services/operations/guard/executor';
import { isUnchanged, renameOne } from '@/services/operations/guard/recheck';
import { FreeNames } from '@/services/operations/plan/freeName';
import { targetVolumeOf } from '@/services/operations/plan/move';
import type { PlannedFile } from '@/services/operations/plan/plan';
import {
  lookAlikesIn,
  TargetFolders,
  type NamedFile,
  type TargetFolder,
} from '@/services/operations/plan/targetFolders';
import { errorCodeOf } from '@/services/platform/device/errors';
import { FAT32_TIME_STEP_MS, isSameCardTime } from '@/services/platform/device/fat32';
import { inspectFile } from '@/services/platform/device/inspectFile';
import { foldCase, joinPath, nameOf, parentOf } from '@/services/platform/device/paths';
import { Refusal } from '@/services/platform/errors/reasons';
import type { FileEntry } from '@/types/storage';

import { FolderMaker } from './folderMaker';
import { NoMediaMarkers } from './noMediaMarkers';
import { PieceCopier } from './pieceCopier';
import { TargetLimits } from './targetLimits';
import { LARGE_BYTES, WriteGate } from './writeGate';

export interface ProvedCopy extends FileEntry {
  wasThere: boolean;
}

const timeOf = (file: PlannedFile): number => (file.origin ?? file).modifiedAt;

/** Sees to it that a move's target holds a proved copy of a file. It never touches the source. */
export class FilePlacer {
  private readonly folderMaker: FolderMaker;
  private readonly markers: NoMediaMarkers;
  private readonly freeNames: FreeNames;
  /** Each stands for one file only, so that two files never become one. */
  private readonly usedTwins = new WeakSet<NamedFile>();
  private readonly folders: TargetFolders;
  private readonly limits: TargetLimits;
  /** Reading is much faster than writing, so each finds its own pace. */
  private readonly writer: PieceCopier;
  private readonly reader: PieceCopier;
  private readonly gate = new WriteGate();

  constructor(
    private readonly execution: Execution,
    targetOf: (file: PlannedFile) => string
  ) {
    this.freeNames = new FreeNames(execution.services.device, execution.plan, targetOf);
    this.markers = new NoMediaMarkers(execution);
    this.folders = new TargetFolders(
      execution.services.device,
      targetVolumeOf(execution.plan).root
    );
    this.folderMaker = new FolderMaker(execution);
    this.limits = new TargetLimits(execution);
    this.writer = new PieceCopier(execution);
    this.reader = new PieceCopier(execution);
  }

  async place(file: PlannedFile, path: string): Promise<ProvedCopy> {
    const { engine } = this.execution.services.device;
    const folder = await this.folders.at(parentOf(path));
    return this.gate.pass(file.sizeBytes, async () => {
      this.execution.throwIfStopped();
      await this.limits.explain(path, 0, async () => {
        await this.folderMaker.ready(folder);
        await this.markers.carry(parentOf(file.path), folder);
      });
      const twin = await this.twinOf(file, folder, nameOf(path));
      const copy =
        twin ??
        (await this.limits.attempt(path, file.sizeBytes, () =>
          this.copy(file, folder, nameOf(path))
        ));
      this.folderMaker.noteFilled(folder);
      // FAT keeps a file's size with its name, so a rename lasts only once both are synced.
      await Promise.all([engine.syncPath(copy.path), engine.syncPath(folder.path)]);
      return { ...copy, wasThere: twin !== null };
    });
  }

  /** So that an empty folder arrives too. */
  async placeFolder(path: string): Promise<void> {
    const folder = await this.folders.at(path);
    await this.folderMaker.ready(folder);
    this.folderMaker.noteFilled(folder);
  }

  private async twinOf(
    file: PlannedFile,
    folder: TargetFolder,
    name: string
  ): Promise<FileEntry | null> {
    const { services, changes } = this.execution;
    for (const other of lookAlikesIn(folder, { name, sizeBytes: file.sizeBytes })) {
      const path = joinPath(folder.path, other.name);
      const [facts] = await services.device.engine.inspectFiles([path]);
      if ('error' in facts || facts.sizeBytes !== file.sizeBytes) continue;
      if (!(await this.reader.isSame(file, path)) || this.usedTwins.has(other)) continue;
      this.usedTwins.add(other);
      const twin = { path, sizeBytes: facts.sizeBytes, modifiedAt: facts.modifiedAt };
      if (twin.modifiedAt <= timeOf(file) + FAT32_TIME_STEP_MS) return twin;
      // Whatever copied it there reset its date, and the true one would go with the source.
      changes.doubtfulFiles.push(twin);
      return this.giveTime(file, path);
    }
    return null;
  }

  private async giveTime(file: PlannedFile, path: string): Promise<FileEntry> {
    const { engine } = this.execution.services.device;
    const { sizeBytes, modifiedAt } = await engine.setModifiedTime(path, timeOf(file));
    if (sizeBytes !== file.sizeBytes) throw new Refusal('COPY_DIFFERS');
    if (!isSameCardTime(timeOf(file), modifiedAt)) throw new Refusal('TIME_NOT_KEPT');
    return { path, sizeBytes, modifiedAt };
  }

  private async copy(file: PlannedFile, folder: TargetFolder, name: string): Promise<FileEntry> {
    const { unfinishedCopies, changes } = this.execution;
    const { device } = this.execution.services;
    const target = {
      path: joinPath(folder.path, name),
      isWorthANote: file.sizeBytes >= LARGE_BYTES,
    };
    return unfinishedCopies.beside(target, changes, async path => {
      const failure = await this.writer
        .copyAndProve(file, path)
        .catch((error: unknown) => ({ error }));
      // First, since a source that was edited meanwhile also makes its copy differ.
      if (!isUnchanged(file, await inspectFile(device, file.path))) throw new Refusal('CHANGED');
      if (failure) throw failure.error;
      const copy = await this.giveTime(file, path);
      const giveName = (free: string): Promise<FileEntry | null> =>
        this.giveName(copy, folder, free);
      const named = (await giveName(name)) ?? (await this.freeNames.tryFor(target.path, giveName));
      if (!named) throw new Refusal('NAME_TAKEN');
      return named;
    });
  }

  /** Null when the name is taken. */
  private async giveName(
    copy: FileEntry,
    folder: TargetFolder,
    name: string
  ): Promise<FileEntry | null> {
    const { changes, services } = this.execution;
    if (folder.taken.has(foldCase(name))) return null;
    folder.taken.set(foldCase(name), []);
    const named = { ...copy, path: joinPath(folder.path, name) };
    try {
      await renameOne(services.device, copy, name);
    } catch (error) {
      if (errorCodeOf(error) === 'NAME_TAKEN') return null;
      changes.doubtfulFiles.push(named);
      throw error;
    }
    changes.writtenFiles.push(named);
    return named;
  }

  /** Takes away what was made for files that did not come. */
  async finish(): Promise<void> {
    await this.markers.removeFrom(folder => !this.folderMaker.isFilled(folder));
    await this.folderMaker.removeUnfilled();
  }
}
