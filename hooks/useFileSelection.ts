import { useEffect, useState } from 'react';

import type { FileEntry } from '@/types/storage';

import { services } from './appServices';
import { useProtectorOf } from './useProtection';

export interface FileSelection {
  files: FileEntry[];
  has(file: FileEntry): boolean;
  toggle(file: FileEntry): void;
  clear(): void;
}

/** Starts empty. A file leaves it when the app removes that file, or its folder is protected. */
export function useFileSelection(): FileSelection {
  const [ticked, setFiles] = useState<FileEntry[]>([]);
  const protectorOf = useProtectorOf();
  const files = ticked.filter(({ path }) => !protectorOf(path));
  const has = (file: FileEntry): boolean => files.some(({ path }) => path === file.path);

  useEffect(
    () =>
      services.lastRemoval.subscribe(({ paths }) =>
        setFiles(selected => selected.filter(({ path }) => !paths.has(path)))
      ),
    []
  );

  return {
    files,
    has,
    toggle: file =>
      setFiles(has(file) ? files.filter(({ path }) => path !== file.path) : [...files, file]),
    clear: () => setFiles([]),
  };
}
