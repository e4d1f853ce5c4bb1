import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useWords } from '@/hooks/useWords';
import { nameOf } from '@/services/platform/device/paths';
import { mimeTypeOf } from '@/services/storage/categories/fileKinds';
import { hasCheapThumbnail } from '@/services/storage/categories/previews';
import type { FileEntry } from '@/types/storage';

import { services } from './appServices';

/** Plain state, so that a screenful of answers is drawn at once. Each query would draw by itself. */
export function useThumbnail(file: FileEntry): string | null {
  const path = hasCheapThumbnail(file) ? file.path : null;
  const [found, setFound] = useState<{ path: string; uri: string | null }>();
  useEffect(() => {
    if (path === null) return;
    let isWanted = true;
    // Without a picture the type's icon shows.
    services.device.thumbnailUri(path).then(
      uri => isWanted && setFound({ path, uri }),
      () => {}
    );
    return () => void (isWanted = false);
  }, [path]);
  return found?.path === path ? found.uri : null;
}

export interface FileViewer {
  open(path: string): void;
  /** By path, because a row may be drawn again for another file. */
  problemWith(path: string): string | null;
}

export function useFileViewer(): FileViewer {
  const t = useWords();
  const { mutate, data, variables } = useMutation({
    mutationFn: (path: string) => services.device.openInViewer(path, mimeTypeOf(nameOf(path))),
  });
  return {
    open: mutate,
    problemWith: path => (data === false && variables === path ? t('files.noViewer') : null),
  };
}
