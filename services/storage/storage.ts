import type { PlatformServices } from '@/services/platform/platform';

import { ChangeFeed } from './changes/changeFeed';
import { ProtectedFolders } from './protection/protectedFolders';
import { IndexStore } from './savedIndex/indexStore';
import { SavedLists } from './savedLists';
import { ScanHistory } from './scan/scanHistory';

/** What the app knows of the files. Nothing here changes one. */
export interface StorageServices extends PlatformServices {
  protectedFolders: ProtectedFolders;
  scans: ScanHistory;
  indexStore: IndexStore;
  changes: ChangeFeed;
  savedLists: SavedLists;
}

export function createStorage(platform: PlatformServices): StorageServices {
  const { device, records, volumes, access, notices } = platform;
  const protectedFolders = new ProtectedFolders(device, records, volumes, access);
  const changes = new ChangeFeed(platform);
  changes.subscribe({ apply: () => protectedFolders.saveIfUnsaved() });
  changes.subscribe(protectedFolders.tracker);
  return {
    ...platform,
    protectedFolders,
    scans: new ScanHistory(records, notices),
    indexStore: new IndexStore(device, records),
    changes,
    savedLists: new SavedLists(platform),
  };
}
