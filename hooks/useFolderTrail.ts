import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { folderScopeOf } from '@/services/operations/selection/listChoices';
import { parentOf } from '@/services/platform/device/paths';
import type { FileEntry } from '@/types/storage';

import { useVolume } from './useVolume';

export interface FolderTrail {
  path: string;
  open(path: string): void;
  /** Undefined in the first folder, where back leaves the screen. */
  back: (() => void) | undefined;
}

/** The folders visited on one screen. Android's back button retraces them. */
export function useFolderTrail(first: string): FolderTrail {
  const [trail, setTrail] = useState([first]);
  const canGoBack = trail.length > 1;
  const back = useCallback(
    () => setTrail(visited => visited.slice(0, Math.max(1, visited.length - 1))),
    []
  );

  useFocusEffect(
    useCallback(() => {
      if (!canGoBack || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        back();
        return true;
      });
      return () => subscription.remove();
    }, [canGoBack, back])
  );

  return {
    path: trail[trail.length - 1],
    open: path =>
      setTrail(trail.includes(path) ? trail.slice(0, trail.indexOf(path) + 1) : [...trail, path]),
    back: canGoBack ? back : undefined,
  };
}

// A router decodes its parameters more than once, so a path travels with no `%` in it.

export function folderParamOf(path: string): string {
  return encodeURIComponent(path).replace(/~/g, '%7E').replace(/%/g, '~');
}

export function openFolderList(path: string): void {
  router.push({ pathname: '/folder', params: { at: folderParamOf(path) } });
}

/** Returns a way to open a file's folder with that file in view. */
export function useShowInFolder(): (file: FileEntry) => void {
  const { lists } = useVolume();
  return file => {
    lists.open(folderScopeOf(parentOf(file.path))).reveal(file);
    openFolderList(parentOf(file.path));
  };
}

/** Null for a parameter that `folderParamOf` did not write. */
export function pathOfFolderParam(at: unknown): string | null {
  try {
    return typeof at === 'string' ? decodeURIComponent(at.replace(/~/g, '%')) : null;
  } catch {
    return null;
  }
}
