import type { AndroidGlue } from '@/modules/storage-bridge/src/types';
import type { PickerResult } from '@/services/platform/device/natives';
import { nameOf, relativeTo } from '@/services/platform/device/paths';

import type { Disk } from './disk';

/** Where in Android's picker a file was found. Each has its own provider and kind of id. */
export type Shelf = 'storage' | 'recent' | 'images' | 'downloads' | 'cloud';

export interface PickedFile {
  path: string;
  /** The volume's own folders, unless given. */
  shelf?: Shelf;
}

type Documents = Pick<AndroidGlue, 'pathOfMediaId' | 'pathOfDescriptor'> & {
  documentFor(picked: PickedFile): Promise<PickerResult>;
};

const uriOf = (authority: string, id: string): string =>
  `content://${authority}/document/${encodeURIComponent(id)}`;

/** Android's document providers, and the two ways from their ids back to a path. */
export function simulateDocuments(disk: Disk, apiLevel: number): Documents {
  const mediaPaths: string[] = [];
  const downloadPaths: string[] = [];
  // The two tables count alike, so an id that is looked up in the wrong one finds another file.
  const idIn = (table: string[], path: string): number => table.push(path);

  async function uriFor({ path, shelf = 'storage' }: PickedFile): Promise<string> {
    if (shelf === 'cloud') return uriOf('com.google.android.apps.docs.storage', 'acc=1;doc=7');
    if (shelf === 'downloads')
      return uriOf('com.android.providers.downloads.documents', `${idIn(downloadPaths, path)}`);
    if (shelf !== 'storage') {
      const kind = shelf === 'images' ? 'image' : 'document';
      return uriOf('com.android.providers.media.documents', `${kind}:${idIn(mediaPaths, path)}`);
    }
    const volume = (await disk.listVolumes()).find(({ root }) => relativeTo(root, path) !== null);
    const id = volume && `${volume.uuid ?? 'primary'}:${relativeTo(volume.root, path)}`;
    return uriOf('com.android.externalstorage.documents', id ?? path);
  }

  return {
    async documentFor(picked) {
      const size = await disk.sizeOf(picked.path);
      return { assets: [{ uri: await uriFor(picked), name: nameOf(picked.path), size }] };
    },

    pathOfMediaId: async mediaId => mediaPaths[Number(mediaId) - 1] ?? null,

    async pathOfDescriptor(uri) {
      const path = downloadPaths[Number(nameOf(uri)) - 1] ?? 'pipe:[1]';
      // From Android 11 a provider opens the file through its own mount.
      return apiLevel >= 30 ? path.replace(/^\/storage\//, '/mnt/user/0/') : path;
    },
  };
}
