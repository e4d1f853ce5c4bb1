import { reasonsToKeep, type Copy, type KeepRule } from '@/services/tools/duplicates/groups';
import type { KeepReason } from '@/services/tools/duplicates/plainlySpare';

const WORDS: Record<KeepReason, string> = {
  protected: 'in a protected folder',
  camera: "the camera's copy",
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
  backup: 'part of a backup',
  pair: 'one of a pair with the same name',
  album: 'part of an album or a set of recordings',
  filed: 'put away in a folder of yours',
  noTwin: 'no other copy is sure to take its place',
  keptBefore: 'kept before another copy went',
};

export function wordsForKeeping(copy: Copy, rule: KeepRule): string[] {
  const words = reasonsToKeep(copy, rule).map(reason => WORDS[reason]);
  return words.length === 0 && copy.chosenKeep ? ['your choice'] : words;
}

export function listOf(words: string[]): string {
  return [...new Set(words)].join(', ').replace(/^./, first => first.toUpperCase());
}
