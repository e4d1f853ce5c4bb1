import { nameOf } from '@/services/platform/device/paths';
import { shotNameOf } from '@/services/storage/bursts/shots';
import type { ListedBurst } from '@/services/storage/query/listBursts';
import type { FileEntry } from '@/types/storage';

/** The files that the viewer goes through, and their marks in the one selection. */
export interface Reel<File extends FileEntry = FileEntry> {
  files: File[];
  bursts?: ListedBurst[] | null;
  isMarked(file: File): boolean;
  mark(files: File[], isMarked: boolean): void;
}

/** `keepOnly` marks the rest of the file's burst. */
export type Decision = 'mark' | 'keep' | 'keepOnly';

export interface Step {
  /** The position to go on to. After the last file it lies past the end. */
  next: number;
  undo(): void;
}

export function burstAt(
  { bursts }: Pick<Reel, 'bursts'>,
  position: number
): ListedBurst | undefined {
  return bursts?.find(({ start, fileCount }) => position < start + fileCount);
}

export function decide<File extends FileEntry>(
  reel: Reel<File>,
  position: number,
  decision: Decision
): Step {
  const burst = decision === 'keepOnly' ? burstAt(reel, position) : undefined;
  const { start = position, fileCount = 1 } = burst ?? {};
  const files = reel.files.slice(start, start + fileCount);
  const shotOf = ({ path }: File): string => shotNameOf(nameOf(path));
  const kept = decision === 'mark' ? null : shotOf(reel.files[position]);
  const markedBefore = new Set(files.filter(file => reel.isMarked(file)));

  function markOnly(isMarked: (file: File) => boolean): void {
    for (const wanted of [false, true]) {
      const part = files.filter(file => isMarked(file) === wanted);
      if (part.length > 0) reel.mark(part, wanted);
    }
  }
  markOnly(file => shotOf(file) !== kept);
  return { next: start + fileCount, undo: () => markOnly(file => markedBefore.has(file)) };
}
