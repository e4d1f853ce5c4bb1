import { useMutation } from '@tanstack/react-query';

import { useWords } from '@/hooks/useWords';
import { nameOf } from '@/services/platform/device/paths';
import { mimeTypeOf } from '@/services/storage/categories/fileKinds';

import { services } from './appServices';

export interface OtherApp {
  open(path: string): void;
  /** By path, because a row may be drawn again for another file. */
  problemWith(path: string): string | null;
}

export function useOpenElsewhere(): OtherApp {
  const t = useWords();
  const { mutate, data, variables } = useMutation({
    mutationFn: (path: string) => services.device.openInViewer(path, mimeTypeOf(nameOf(path))),
  });
  return {
    open: mutate,
    problemWith: path => (data === false && variables === path ? t('files.noViewer') : null),
  };
}
