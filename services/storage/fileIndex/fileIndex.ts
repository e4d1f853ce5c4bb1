import { joinPath } from '@/services/platform/device/paths';
import { FolderMark, type BatchColumns } from '@/services/platform/device/walkBatch';
import { emptyTotals, type CategoryTotals } from '@/services/storage/categories/breakdown';
import { categoryOf, type FileClass } from '@/services/storage/categories/fileClass';
import type { FileEntry, ScanScope } from '@/types/storage';

import { Arrivals } from './arrivals';
import { ClassTable } from './classTable';
import { buildPage, nameAt, REMOVED_SIZE, type FilePage } from './filePage';
import { FolderTable, NONE, REMOVED_MARK, ROOT } from './folderTable';

/** A file's id is its page times this, plus its slot. No batch comes near this size. */
const IDS_PER_PAGE = 65_536;
const NAMED_FOLDERS = 20;

/** All that one walk found. The dashboard and every tool read it. */
export class FileIndex {
  readonly classes = new ClassTable();
  readonly folders: FolderTable;
  readonly pages: FilePage[] = [];
  readonly arrivals = new Arrivals();

  fileCount = 0;
  skippedCount = 0;
  hiddenFolderCount = 0;
  tooDeepCount = 0;
  /** The first few folders that refused a listing. */
  readonly refusedFolders: number[] = [];
  /** The first few hidden folders that were left out. */
  readonly hiddenFolders: number[] = [];
  /** By folder, how many of all those lie beneath it. */
  readonly hiddenCounts = new Map<number, number>();
  readonly removedFolders: number[] = [];
  /** The folder whose files came last. */
  latestFolder = ROOT;
  /** False when the walk was stopped early, so that a folder may hold more than is known. */
  isComplete = false;

  // A span is some neighbouring files of one folder. Each folder's spans form a linked list.
  private readonly nextSpans: number[] = [];
  private readonly spanStarts: number[] = [];
  private readonly spanLengths: number[] = [];

  constructor(
    readonly root: string,
    readonly scope: ScanScope
  ) {
    this.folders = new FolderTable(root, this.classes);
  }

  /** Without the root, and without hidden folders that were left out. */
  get folderCount(): number {
    return this.folders.length - 1 - this.hiddenFolderCount - this.removedFolders.length;
  }

  get entryCount(): number {
    return this.fileCount + this.folders.length - 1;
  }

  add(batch: BatchColumns): void {
    const { folderNames, folderParents, marks, spans } = batch;
    this.folders.add(folderNames, folderParents);
    for (let i = 0; i < marks.length; i += 2) this.mark(marks[i], marks[i + 1]);

    let fileId = this.pages.length * IDS_PER_PAGE;
    this.pages.push(buildPage(batch, fileId, this.folders, this.classes));
    const { nextSpans, spanStarts, spanLengths } = this;
    const { firstSpans } = this.folders;
    for (let i = 0, span = nextSpans.length; i < spans.length; i += 2, span++) {
      nextSpans[span] = firstSpans[spans[i]];
      firstSpans[spans[i]] = span;
      spanStarts[span] = fileId;
      fileId += spanLengths[span] = spans[i + 1];
    }
    this.fileCount += batch.sizes.length;
    this.latestFolder = spans[spans.length - 2] ?? this.latestFolder;
  }

  private mark(folder: number, mark: number): void {
    this.folders.marks[folder] |= mark;
    if (mark === FolderMark.hidden) this.countHidden(folder);
    if (mark === FolderMark.tooDeep) this.tooDeepCount++;
    if (mark === FolderMark.refused || mark === FolderMark.entryRefused) this.skippedCount++;
    if (mark === FolderMark.refused && this.refusedFolders.length < NAMED_FOLDERS) {
      this.refusedFolders.push(folder);
    }
  }

  private countHidden(folder: number): void {
    const { hiddenCounts, folders } = this;
    if (this.hiddenFolderCount++ < NAMED_FOLDERS) this.hiddenFolders.push(folder);
    for (let id = folders.parents[folder]; id !== NONE; id = folders.parents[id])
      hiddenCounts.set(id, (hiddenCounts.get(id) ?? 0) + 1);
  }

  /** As `add`, after `rollUp`. */
  addLater(batch: BatchColumns): void {
    this.add(batch);
    const { folders } = this;
    const { spans, sizes, folderParents } = batch;
    folderParents.forEach(parent => folders.grow(parent, 0, 0, 1));
    for (let span = 0, start = 0; span < spans.length; span += 2) {
      const own = sizes.subarray(start, (start += spans[span + 1]));
      folders.grow(
        folders.parents[spans[span]],
        own.reduce((sum, size) => sum + size),
        own.length,
        0
      );
    }
  }

  /**
   * After `rollUp`. An id is never used again, so it always means one version of a file. One that
   * the index does not hold is passed over.
   */
  removeFiles(fileIds: ArrayLike<number>): void {
    const { classes, folders } = this;
    // Neighbours mostly share their folder, so the folders above them shrink once for all.
    let [folder, bytes, count] = [NONE, 0, 0];
    for (let i = 0; i < fileIds.length; i++) {
      const found = this.locate(fileIds[i]);
      if (!found) continue;
      const { page, slot } = found;
      if (page.folders[slot] !== folder) {
        folders.grow(folder, -bytes, -count, 0);
        folder = page.folders[slot];
        bytes = count = 0;
      }
      const total = classes.totalOf(page.classIds[slot]);
      total.bytes -= page.sizes[slot];
      total.fileCount--;
      this.fileCount--;
      bytes += page.sizes[slot];
      count++;
      page.sizes[slot] = REMOVED_SIZE;
      page.isUnsaved = true;
    }
    folders.grow(folder, -bytes, -count, 0);
  }

  /** After `rollUp`, for a folder that holds nothing. */
  removeFolder(folder: number): void {
    const { folders } = this;
    if (folder === ROOT || folders.marks[folder] & REMOVED_MARK) return;
    folders.marks[folder] |= REMOVED_MARK;
    folders.grow(folders.parents[folder], 0, 0, -1);
    this.removedFolders.push(folder);
  }

  totals(): CategoryTotals {
    const totals = emptyTotals();
    for (const { fileClass, bytes, fileCount } of this.classes.totals) {
      const total = totals[categoryOf(fileClass)];
      total.bytes += bytes;
      total.fileCount += fileCount;
    }
    return totals;
  }

  /** Undefined for an id that is not of this index, or whose file was removed. */
  locate(fileId: number): { page: FilePage; slot: number } | undefined {
    const page = this.pages[Math.floor(fileId / IDS_PER_PAGE)];
    const slot = fileId % IDS_PER_PAGE;
    return page?.sizes[slot] >= 0 ? { page, slot } : undefined;
  }

  classOf(fileId: number): FileClass {
    const page = this.pages[Math.floor(fileId / IDS_PER_PAGE)];
    return this.classes.totalOf(page.classIds[fileId % IDS_PER_PAGE]).fileClass;
  }

  folderOf(fileId: number): number {
    return this.pages[Math.floor(fileId / IDS_PER_PAGE)].folders[fileId % IDS_PER_PAGE];
  }

  sizeOf(fileId: number): number {
    return this.pages[Math.floor(fileId / IDS_PER_PAGE)].sizes[fileId % IDS_PER_PAGE];
  }

  entryOf(fileId: number): FileEntry {
    const page = this.pages[Math.floor(fileId / IDS_PER_PAGE)];
    const slot = fileId - page.firstId;
    return {
      path: joinPath(this.folders.pathOf(page.folders[slot]), nameAt(page, slot)),
      sizeBytes: page.sizes[slot],
      modifiedAt: page.modifiedTimes[slot],
      indexId: fileId,
    };
  }

  /** Visits the folder's own files as ranges of slots, removed files included. */
  forEachSpan(folder: number, visit: (page: FilePage, start: number, end: number) => void): void {
    for (let span = this.folders.firstSpans[folder]; span !== NONE; span = this.nextSpans[span]) {
      const page = this.pages[Math.floor(this.spanStarts[span] / IDS_PER_PAGE)];
      const start = this.spanStarts[span] - page.firstId;
      visit(page, start, start + this.spanLengths[span]);
    }
  }
}
