import { useEffect, useState } from 'react';

import type { FileEntry } from '@/types/storage';

import { services } from './appServices';

export interface FileSelection {
  files: FileEntry[];
  has(file: FileEntry): boolean;
  toggle(file: FileEntry): void;
  clear(): void;
}

/** Starts empty. A file leaves it when the app removes that file. */
export function useFileSelection(): FileSelection {
  const [files, setFiles] = useState<FileEntry[]>([]);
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
