import { useRef, useState } from 'react';

import { decide, type Decision, type Reel } from '@/services/operations/selection/decisions';
import type { FileEntry } from '@/types/storage';

export interface ReelControls {
  position: number;
  /** The last file has been decided on. */
  isAtEnd: boolean;
  goTo(position: number): void;
  decideAt(position: number, decision: Decision): void;
  /** Takes back the decision that led here, if one did. */
  stepBack(): void;
}

/** The viewer's way through its files. It holds on to a file, since a scan can change the positions. */
export function useReel<File extends FileEntry>(reel: Reel<File>, first: FileEntry): ReelControls {
  const { files } = reel;
  const [spot, setSpot] = useState({ path: first.path, near: 0, isAtEnd: false });
  const steps = useRef<{ from: string; to: string; undo(): void }[]>([]);

  function positionOf(path: string): number {
    const found =
      files[spot.near]?.path === path ? spot.near : files.findIndex(file => file.path === path);
    return found < 0 ? Math.min(spot.near, files.length - 1) : found;
  }
  const position = positionOf(spot.path);

  /** Past the end it stays at `last`. */
  function goTo(wanted: number, last = files.length - 1): string {
    const near = wanted < files.length ? Math.max(0, wanted) : last;
    setSpot({ path: files[near].path, near, isAtEnd: wanted >= files.length });
    return files[near].path;
  }

  return {
    position,
    isAtEnd: spot.isAtEnd,
    goTo(wanted) {
      steps.current = [];
      goTo(wanted);
    },
    decideAt(at, decision) {
      const { next, undo } = decide(reel, at, decision);
      steps.current.push({ from: files[at].path, to: goTo(next, at), undo });
    },
    stepBack() {
      const step = steps.current.at(-1)?.to === spot.path ? steps.current.pop() : undefined;
      step?.undo();
      goTo(step ? positionOf(step.from) : position - 1);
    },
  };
}
