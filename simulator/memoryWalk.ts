import { FolderMark, type WalkBatch } from '@/modules/storage-bridge/src/types';
import { writeBatch } from '@/services/platform/device/walkBatch';

import type { MemoryFile, MemoryFolder } from './memoryTree';

const BATCH_WEIGHT = 1024;

/** Writes the layout that the engine's BatchBuilder writes. */
export class BatchWriter {
  weight = 0;
  private fileNames = '';
  private readonly folderNames: string[] = [];
  private readonly sizes: number[] = [];
  private readonly times: number[] = [];
  private readonly spans: number[] = [];
  private readonly parents: number[] = [];
  private readonly marks: number[] = [];

  addFile(folder: number, name: string, file: Pick<MemoryFile, 'sizeBytes' | 'modifiedAt'>): void {
    if (this.spans[this.spans.length - 2] !== folder) this.spans.push(folder, 0);
    this.spans[this.spans.length - 1]++;
    this.fileNames += `/${name}`;
    this.sizes.push(file.sizeBytes);
    this.times.push(file.modifiedAt);
    this.weight++;
  }

  addFolder(parent: number, name: string): void {
    this.folderNames.push(name);
    this.parents.push(parent);
    this.weight++;
  }

  addMark(folder: number, mark: number): void {
    this.marks.push(folder, mark);
    this.weight++;
  }

  build(): WalkBatch {
    return writeBatch({
      joinedFileNames: this.fileNames,
      folderNames: this.folderNames,
      sizes: Float64Array.from(this.sizes),
      modifiedTimes: Float64Array.from(this.times),
      spans: Float64Array.from(this.spans),
      folderParents: Float64Array.from(this.parents),
      marks: Float64Array.from(this.marks),
    });
  }
}

export function* walkMemory(
  root: MemoryFolder,
  maxDepth: number,
  hiddenWords: string[]
): Generator<WalkBatch, null> {
  const waiting = [{ folder: root, id: 0, depth: 0, words: hiddenWords }];
  let folderCount = 0;
  let batch = new BatchWriter();

  function markOf(name: string, folder: MemoryFolder, depth: number, words: string[]): number {
    if (name.startsWith('.') && !words.some(word => name.toLowerCase().includes(word)))
      return FolderMark.hidden;
    if (depth === maxDepth) return FolderMark.tooDeep;
    return folder.refuses === 'reading' ? FolderMark.refused : 0;
  }

  for (const { folder, id, depth, words } of waiting) {
    for (const [name, node] of folder.children) {
      if (node.kind === 'file') batch.addFile(id, name, node);
      else if (node.kind === 'link') batch.addMark(id, FolderMark.holdsSpecial);
      else {
        batch.addFolder(id, name);
        folderCount++;
        const mark = markOf(name, node, depth + 1, words);
        if (mark) batch.addMark(folderCount, mark);
        else
          waiting.push({
            folder: node,
            id: folderCount,
            depth: depth + 1,
            words: name.startsWith('.') ? [''] : words,
          });
      }
      if (batch.weight >= BATCH_WEIGHT) {
        yield batch.build();
        batch = new BatchWriter();
      }
    }
  }
  if (batch.weight > 0) yield batch.build();
  return null;
}
