import type { ReactElement } from 'react';

import { useOverview } from '@/hooks/useOverview';
import type { FileEntry } from '@/types/storage';

import { Pictures, Places } from './ReviewOverview';

/** What an operation gave a new place, so that a mistake is seen while it can be undone. */
export function PlacedFiles({ label, files }: { label: string; files: FileEntry[] }): ReactElement {
  const overview = useOverview(files);
  return (
    <>
      <Pictures files={files} />
      <Places label={label} folders={overview?.folders ?? []} />
    </>
  );
}
