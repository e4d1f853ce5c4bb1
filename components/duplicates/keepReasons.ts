import {
  reasonsToKeep,
  type Copy,
  type KeepReason,
  type KeepRule,
} from '@/services/duplicates/groups';
import { Standing } from '@/services/duplicates/originals';

const WORDS: Record<KeepReason, string> = {
  protected: 'in a protected folder',
  original: 'the original',
  newest: 'the newest',
  hiddenFolder: 'in a hidden folder',
  appData: "in an app's own folder",
  synced: 'in a synced folder',
  repository: 'in a repository',
  gameSave: 'in a saved game',
  website: 'part of a saved web page',
  albumArt: 'album art',
  sidecar: 'beside a file that belongs with it',
  appFile: 'a file that an app may need',
};

export function wordsForKeeping(copy: Copy, rule: KeepRule): string[] {
  const isCameras = copy.standing === Standing.camera || copy.standing === Standing.otherCamera;
  const words = reasonsToKeep(copy, rule).map(reason =>
    reason === 'original' && isCameras ? "the camera's copy" : WORDS[reason]
  );
  return words.length === 0 && copy.chosenKeep ? ['your choice'] : words;
}

export function listOf(words: string[]): string {
  return [...new Set(words)].join(', ').replace(/^./, first => first.toUpperCase());
}
