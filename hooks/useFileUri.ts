import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { services } from './appServices';

/**
 * Undefined until it is known, and null where there is none. Plain state, so that a screenful of
 * answers is drawn at once. Each query would draw by itself.
 */
export function useFileUri(
  kind: 'pictureUri' | 'playerUri',
  path: string | null
): string | null | undefined {
  const [found, setFound] = useState<{ path: string; uri: string | null }>();
  useEffect(() => {
    if (path === null) return;
    let isWanted = true;
    void services.device[kind](path)
      .catch(() => null)
      .then(uri => isWanted && setFound({ path, uri }));
    return () => void (isWanted = false);
  }, [kind, path]);
  return path === null ? null : found?.path === path ? found.uri : undefined;
}

export function useIsMissing(path: string): boolean {
  const { data: exists } = useQuery({
    queryKey: ['exists', path],
    queryFn: () => services.device.exists(path),
    gcTime: 0,
  });
  return exists === false;
}
