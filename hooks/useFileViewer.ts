import { useMutation, useQuery } from '@tanstack/react-query';

import { kindOf, mimeTypeOf, PICTURE_KINDS } from '@/services/categories/fileKinds';
import { nameOf } from '@/services/device/paths';
import type { FileEntry } from '@/types/storage';

import { services } from './appServices';

export function useThumbnail({ path, modifiedAt }: FileEntry): string | null {
  const { data } = useQuery({
    queryKey: ['thumbnail', path, modifiedAt],
    queryFn: () => services.device.thumbnailUri(path),
    enabled: PICTURE_KINDS.includes(kindOf(nameOf(path))),
    gcTime: 0,
  });
  return data ?? null;
}

export function useFileViewer(path: string): { open(): void; problem: string | null } {
  const { mutate, data, variables } = useMutation({
    mutationFn: (opened: string) =>
      services.device.openInViewer(opened, mimeTypeOf(nameOf(opened))),
  });
  const hasFailed = data === false && variables === path;
  return {
    open: () => mutate(path),
    problem: hasFailed ? 'No app on this phone can open this file.' : null,
  };
}
